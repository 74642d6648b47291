import { scaleLinear } from 'd3-scale';

import { ArcGauge, BarList } from '@/components/charts';
import { AppText, Column, Row } from '@/components/ui';
import { chartColors, colors } from '@/theme';
import { formatNumber } from '@domain/format/numbers';
import {
  AQI_CATEGORIES,
  getAqiCategory,
  POLLUTANT_LABELS,
} from '@domain/snapshots/presentation/air';

import { DetailSection } from '../components/DetailSection';
import { ScaleSection } from '../components/ScaleSection';
import type { KindViews, PayloadProps } from './kindViews';

/** In the order of `AQI_CATEGORIES`. */
const CATEGORY_COLORS = [
  chartColors.leaf,
  chartColors.yellow,
  colors.amber,
  colors.red,
  colors.violet,
  chartColors.maroon,
];

// The categories span unequal index ranges but equal parts of the gauge.
const CATEGORY_BOUNDS = [0, ...AQI_CATEGORIES.map(category => category.maxAqi)];
const computeGaugeFraction = scaleLinear(
  CATEGORY_BOUNDS,
  CATEGORY_BOUNDS.map((_, index) => index / AQI_CATEGORIES.length),
);

const HEALTH_STANDARD_AQI = 100;

function formatAqiRange(categoryIndex: number): string {
  const minAqi = (AQI_CATEGORIES[categoryIndex - 1]?.maxAqi ?? -1) + 1;
  const isLast = categoryIndex === AQI_CATEGORIES.length - 1;
  return isLast ? `${minAqi} and up` : `${minAqi}–${AQI_CATEGORIES[categoryIndex]?.maxAqi}`;
}

function AirGauge({ payload: { usAqi, mainPollutant } }: PayloadProps<'air'>) {
  return (
    <Row gap="lg">
      <ArcGauge
        bandColors={CATEGORY_COLORS}
        fraction={computeGaugeFraction(usAqi)}
        summary={`US air quality index ${formatNumber(usAqi)}`}
      >
        <AppText variant="title" maxFontSizeMultiplier={1}>
          {formatNumber(usAqi)}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
          US AQI
        </AppText>
      </ArcGauge>
      <Column accessible flex={1}>
        <AppText variant="caption" color="textSecondary">
          Main pollutant
        </AppText>
        <AppText variant="smallStrong">{POLLUTANT_LABELS[mainPollutant]}</AppText>
      </Column>
    </Row>
  );
}

function AirSections({ payload }: PayloadProps<'air'>) {
  const bars = payload.subIndexes.map(({ pollutant, usAqi }) => ({
    label: POLLUTANT_LABELS[pollutant],
    value: usAqi,
    valueLabel: formatNumber(usAqi),
  }));
  const steps = AQI_CATEGORIES.map((category, index) => ({
    label: `${category.label} (${formatAqiRange(index)})`,
    guidance: category.guidance,
    color: CATEGORY_COLORS[index] ?? chartColors.maroon,
    isCurrent: category === getAqiCategory(payload.usAqi),
  }));
  return (
    <>
      <DetailSection title="Each pollutant" caption="US AQI">
        <BarList bars={bars} fullValue={HEALTH_STANDARD_AQI} />
      </DetailSection>
      <ScaleSection steps={steps} />
    </>
  );
}

export const AIR_VIEWS: KindViews<'air'> = {
  CardGraphic: AirGauge,
  DetailGraphic: AirGauge,
  Sections: AirSections,
};
