import { BarList, ColumnChart } from '@/components/charts';
import { chartColors, colors } from '@/theme';
import { formatNumber } from '@domain/format/numbers';
import {
  getMonthName,
  IRRADIANCE_UNIT,
  summarizeSolar,
} from '@domain/snapshots/presentation/solar';

import { DetailSection, FactSection } from '../components/DetailSection';
import type { KindViews, PayloadProps } from './kindViews';

/** A month with at least this share of the sunniest month's irradiance is highlighted. */
const PEAK_SEASON_SHARE = 0.85;

function MonthlyColumns({ payload: { monthlyKwhPerM2PerDay: values } }: PayloadProps<'solar'>) {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const labeledIndexes = [values.indexOf(minValue), values.indexOf(maxValue)];
  return (
    <ColumnChart
      summary={`Monthly sunlight ranges from ${formatNumber(minValue, 1)} to ${formatNumber(maxValue, 1)} ${IRRADIANCE_UNIT}`}
      columns={values.map((value, monthIndex) => ({
        label: getMonthName(monthIndex).charAt(0),
        value,
        valueLabel: labeledIndexes.includes(monthIndex) ? formatNumber(value, 1) : null,
        color: value >= PEAK_SEASON_SHARE * maxValue ? colors.amber : chartColors.paleAmber,
      }))}
    />
  );
}

function SolarSections({ payload }: PayloadProps<'solar'>) {
  const bars = payload.monthlyKwhPerM2PerDay.map((value, monthIndex) => ({
    label: getMonthName(monthIndex),
    value,
    valueLabel: formatNumber(value, 1),
  }));
  return (
    <>
      <FactSection facts={summarizeSolar(payload).facts} />
      <DetailSection title="Month by month" caption={IRRADIANCE_UNIT}>
        <BarList bars={bars} color="amber" />
      </DetailSection>
    </>
  );
}

export const SOLAR_VIEWS: KindViews<'solar'> = {
  CardGraphic: MonthlyColumns,
  DetailGraphic: MonthlyColumns,
  Sections: SolarSections,
};
