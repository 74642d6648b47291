import { formatPrecipitation, type UnitSystem } from '../../format/units';
import type { DroughtLevel, PayloadByKind } from '../payloads';
import { buildFacts, type SnapshotSummary } from './snapshotSummary';

type Drought = PayloadByKind['drought'];

export const DROUGHT_LEVEL_LABELS: Record<DroughtLevel, string> = {
  none: 'No drought',
  abnormally_dry: 'Abnormally dry',
  moderate: 'Moderate drought',
  severe: 'Severe drought',
  extreme: 'Extreme drought',
  exceptional: 'Exceptional drought',
};

export const DROUGHT_LEVEL_GUIDANCE: Record<DroughtLevel, string> = {
  none: 'No unusual dryness is mapped here.',
  abnormally_dry: 'Not a drought yet. Water new plantings.',
  moderate: 'Growth slows. Water seedlings and ease grazing.',
  severe: 'Crop and pasture losses are likely. Delay planting.',
  extreme: 'Expect major losses and water shortages.',
  exceptional: 'A water emergency. Keep the soil covered.',
};

/** Rainfall at or below this percentile is dry, as in the first US Drought Monitor class. */
export const DRY_RAINFALL_PERCENTILE = 30;

export function getDroughtLabel(drought: Drought): string {
  if (drought.method === 'drought_monitor') return DROUGHT_LEVEL_LABELS[drought.level];
  if (drought.isDrySeason) return 'Dry season';
  if (drought.percentile <= 10) return 'Much drier than usual';
  if (drought.percentile <= DRY_RAINFALL_PERCENTILE) return 'Drier than usual';
  return drought.percentile < 70 ? 'Usual rainfall' : 'Wetter than usual';
}

export function summarizeDrought(drought: Drought, unitSystem: UnitSystem): SnapshotSummary {
  const figure = getDroughtLabel(drought);
  if (drought.method === 'drought_monitor') {
    return { figure, qualifier: null, sentence: DROUGHT_LEVEL_GUIDANCE[drought.level], facts: [] };
  }
  const rainfall = formatPrecipitation(drought.rainfallMm, unitSystem);
  const usualRainfall = formatPrecipitation(drought.usualRainfallMm, unitSystem);
  return {
    figure,
    qualifier: null,
    sentence: `${rainfall} of rain in the last 90 days, against a usual ${usualRainfall}.`,
    facts: buildFacts({ 'Last 90 days': rainfall, 'Usual for the season': usualRainfall }),
  };
}
