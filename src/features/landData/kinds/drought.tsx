import { BarList, StepScale } from '@/components/charts';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { chartColors, colors } from '@/theme';
import { formatPrecipitation } from '@domain/format/units';
import { droughtLevelSchema, type DroughtLevel } from '@domain/snapshots/payloads';
import {
  DROUGHT_LEVEL_GUIDANCE,
  DROUGHT_LEVEL_LABELS,
} from '@domain/snapshots/presentation/drought';

import { ScaleSection } from '../components/ScaleSection';
import type { KindViews, PayloadProps } from './kindViews';

const LEVELS = droughtLevelSchema.options;

const LEVEL_COLORS: Record<DroughtLevel, string> = {
  none: colors.primaryMuted,
  abnormally_dry: chartColors.yellow,
  moderate: chartColors.lightAmber,
  severe: colors.amber,
  extreme: colors.red,
  exceptional: chartColors.maroon,
};

const AXIS_LABELS: Partial<Record<DroughtLevel, string>> = {
  none: 'None',
  abnormally_dry: 'Dry',
  severe: 'Severe',
  exceptional: 'Exceptional',
};

function DroughtGraphic({ payload }: PayloadProps<'drought'>) {
  const unitSystem = useUnitSystem();
  if (payload.method === 'rainfall') {
    const bars = [
      { label: 'Last 90 days', value: payload.rainfallMm },
      { label: 'Usual', value: payload.usualRainfallMm },
    ].map(bar => ({ ...bar, valueLabel: formatPrecipitation(bar.value, unitSystem) }));
    return <BarList bars={bars} color="blue" />;
  }
  const levelIndex = LEVELS.indexOf(payload.level);
  return (
    <StepScale
      steps={LEVELS.map(level => ({ color: LEVEL_COLORS[level], label: AXIS_LABELS[level] }))}
      activeIndex={levelIndex}
      summary={`Step ${levelIndex + 1} of ${LEVELS.length} on the drought scale`}
    />
  );
}

function DroughtSections({ payload }: PayloadProps<'drought'>) {
  if (payload.method === 'rainfall') return null;
  return (
    <ScaleSection
      steps={LEVELS.map(level => ({
        label: DROUGHT_LEVEL_LABELS[level],
        guidance: DROUGHT_LEVEL_GUIDANCE[level],
        color: LEVEL_COLORS[level],
        isCurrent: level === payload.level,
      }))}
    />
  );
}

export const DROUGHT_VIEWS: KindViews<'drought'> = {
  CardGraphic: DroughtGraphic,
  DetailGraphic: DroughtGraphic,
  Sections: DroughtSections,
};
