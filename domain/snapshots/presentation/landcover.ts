import { formatShare } from '../../format/numbers';
import { computeCoverShare, NATURAL_COVER } from '../coverShare';
import type { CoverClass, PayloadByKind } from '../payloads';
import type { SnapshotSummary } from './snapshotSummary';

export const COVER_CLASS_LABELS: Record<CoverClass, string> = {
  crop: 'Crops',
  pasture: 'Pasture',
  grassland: 'Grassland',
  shrub: 'Shrubland',
  tree: 'Woodland',
  wetland: 'Wetland',
  garden: 'Lawn and garden',
  built: 'Developed',
  bare: 'Bare ground',
  water: 'Open water',
  snow: 'Snow and ice',
};

export function summarizeLandcover({ classes }: PayloadByKind['landcover']): SnapshotSummary {
  const [mainClass] = classes;
  const naturalShare = computeCoverShare(classes, NATURAL_COVER);
  return {
    figure: mainClass ? COVER_CLASS_LABELS[mainClass.coverClass] : 'Unclassified',
    qualifier: null,
    sentence: `${naturalShare === 0 ? 'None' : formatShare(naturalShare)} of this field is mapped as natural cover.`,
    facts: classes.map(({ coverClass, share }) => ({
      label: COVER_CLASS_LABELS[coverClass],
      value: formatShare(share),
    })),
  };
}
