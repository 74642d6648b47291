import { formatNumber } from '../../format/numbers';
import type { DrainageClass, PayloadByKind, TextureClass } from '../payloads';
import { buildFacts, type SnapshotSummary } from './snapshotSummary';

type Soil = PayloadByKind['soil'];

export const TEXTURE_CLASS_LABELS: Record<TextureClass, string> = {
  sand: 'Sand',
  loamy_sand: 'Loamy sand',
  sandy_loam: 'Sandy loam',
  loam: 'Loam',
  silt_loam: 'Silt loam',
  silt: 'Silt',
  sandy_clay_loam: 'Sandy clay loam',
  clay_loam: 'Clay loam',
  silty_clay_loam: 'Silty clay loam',
  sandy_clay: 'Sandy clay',
  silty_clay: 'Silty clay',
  clay: 'Clay',
};

export const DRAINAGE_CLASS_LABELS: Record<DrainageClass, string> = {
  excessive: 'Drains very fast',
  somewhat_excessive: 'Drains fast',
  well: 'Drains well',
  moderately_well: 'Drains fairly well',
  somewhat_poor: 'Drains rather slowly',
  poor: 'Drains slowly',
  very_poor: 'Stays waterlogged',
};

/** The USDA reaction classes, with those at each end merged. */
export function describePh(ph: number): string {
  if (ph < 5.55) return 'Strongly acidic';
  if (ph < 6.05) return 'Moderately acidic';
  if (ph < 6.55) return 'Slightly acidic';
  if (ph < 7.35) return 'Neutral';
  return ph < 7.85 ? 'Slightly alkaline' : 'Alkaline';
}

function describeFertility(organicMatterPercent: number | null): string {
  if (organicMatterPercent === null) return 'Soil';
  if (organicMatterPercent < 2) return 'Lean soil';
  return organicMatterPercent < 4 ? 'Fairly rich soil' : 'Rich soil';
}

export function summarizeSoil(soil: Soil): SnapshotSummary {
  const { texture, ph, organicMatterPercent, drainageClass } = soil;
  const drainage = drainageClass && DRAINAGE_CLASS_LABELS[drainageClass];
  return {
    figure: texture ? TEXTURE_CLASS_LABELS[texture.textureClass] : 'Texture not surveyed',
    qualifier: null,
    sentence: `${describeFertility(organicMatterPercent)} that ${drainage?.toLowerCase() ?? 'has no drainage rating'}.`,
    facts: buildFacts({
      pH: ph === null ? null : `${formatNumber(ph, 1)}, ${describePh(ph).toLowerCase()}`,
      'Organic matter':
        organicMatterPercent === null ? null : `${formatNumber(organicMatterPercent, 1)}%`,
      Drainage: drainage,
    }),
  };
}
