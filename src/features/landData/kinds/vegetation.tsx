import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { ShareBar, TrendChart } from '@/components/charts';
import { AppText, Column, Row, Tag } from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { chartColors, colors } from '@/theme';
import { formatNumber } from '@domain/format/numbers';
import { FORAGE_UNITS, formatForage, KG_PER_HA_PER_LB_PER_ACRE } from '@domain/format/units';
import type { PayloadByKind } from '@domain/snapshots/payloads';
import { summarizeVegetation } from '@domain/snapshots/presentation/vegetation';

import { FactSection } from '../components/DetailSection';
import type { KindViews, PayloadProps } from './kindViews';
import { YearlyTrendSection } from './YearlyTrendSection';

type Props = PayloadProps<'vegetation'>;

const CARD_YEAR_COUNT = 7;

const formatPercent = (percent: number) => `${formatNumber(percent)}%`;

function listYearlyValues(
  { history }: PayloadByKind['vegetation'],
  measure: 'totalCoverPercent' | 'forageKgPerHa',
) {
  return history.flatMap(({ year, [measure]: value }) => (value === null ? [] : [{ year, value }]));
}

function CoverChangeTag({ payload }: Props) {
  const previous = listYearlyValues(payload, 'totalCoverPercent').find(
    ({ year }) => year === payload.year - 1,
  );
  if (!previous || Math.round(previous.value) === Math.round(payload.totalCoverPercent))
    return null;
  return payload.totalCoverPercent > previous.value ? (
    <Tag icon={TrendingUp} label={`Up from ${formatPercent(previous.value)}`} />
  ) : (
    <Tag tone="amber" icon={TrendingDown} label={`Down from ${formatPercent(previous.value)}`} />
  );
}

function CoverBar({ payload: { coverPercent } }: Props) {
  return (
    <ShareBar
      segments={[
        { label: 'Perennial', share: coverPercent.perennial / 100, color: colors.primary },
        { label: 'Annual', share: coverPercent.annual / 100, color: colors.primaryMuted },
        { label: 'Shrub', share: coverPercent.shrub / 100, color: chartColors.shrub },
        { label: 'Tree', share: coverPercent.tree / 100, color: colors.primaryStrong },
        { label: 'Bare', share: coverPercent.bare / 100, color: chartColors.sand },
      ]}
    />
  );
}

function CoverAndForage({ payload, field }: Props) {
  const unitSystem = useUnitSystem();
  const points = listYearlyValues(payload, 'forageKgPerHa').slice(-CARD_YEAR_COUNT);
  return (
    <>
      <CoverBar payload={payload} field={field} />
      {payload.forageKgPerHa !== null && (
        <Column gap="xs">
          <Row justify="space-between">
            <AppText color="textSecondary">Forage per year</AppText>
            <AppText variant="smallStrong">
              {formatForage(payload.forageKgPerHa, unitSystem)}
            </AppText>
          </Row>
          {points.length > 1 && (
            <TrendChart
              points={points}
              height={84}
              formatValue={value => formatForage(value, unitSystem)}
            />
          )}
        </Column>
      )}
    </>
  );
}

function VegetationSections({ payload }: Props) {
  const unitSystem = useUnitSystem();
  // The chart plots the displayed unit, so that its ticks are round numbers.
  const kgPerHaPerUnit = unitSystem === 'metric' ? 1 : KG_PER_HA_PER_LB_PER_ACRE;
  const foragePoints = listYearlyValues(payload, 'forageKgPerHa').map(({ year, value }) => ({
    year,
    value: value / kgPerHaPerUnit,
  }));
  return (
    <>
      <YearlyTrendSection
        title="Plant cover by year"
        points={listYearlyValues(payload, 'totalCoverPercent')}
        formatValue={formatPercent}
        formatTick={formatPercent}
      />
      <YearlyTrendSection
        title="Forage by year"
        caption={FORAGE_UNITS[unitSystem]}
        points={foragePoints}
        formatValue={value => formatForage(value * kgPerHaPerUnit, unitSystem)}
        formatTick={formatNumber}
      />
      <FactSection facts={summarizeVegetation(payload, unitSystem).facts} />
    </>
  );
}

export const VEGETATION_VIEWS: KindViews<'vegetation'> = {
  HeadlineTag: CoverChangeTag,
  CardGraphic: CoverAndForage,
  DetailGraphic: CoverBar,
  Sections: VegetationSections,
};
