import { formatShare } from '../../format/numbers';
import { formatForage, type UnitSystem } from '../../format/units';
import type { PayloadByKind } from '../payloads';
import { buildFacts, type SnapshotSummary } from './snapshotSummary';

type Vegetation = PayloadByKind['vegetation'];

function describeCover({ totalCoverPercent, coverPercent }: Vegetation): string {
  if (totalCoverPercent < 5) return 'Almost no plant cover.';
  const dominantType = [
    { label: 'perennial grasses', percent: coverPercent.perennial },
    { label: 'annual plants', percent: coverPercent.annual },
    { label: 'shrubs', percent: coverPercent.shrub },
    { label: 'trees', percent: coverPercent.tree },
  ].find(({ percent }) => percent > totalCoverPercent / 2);
  const composition = dominantType ? `mostly ${dominantType.label}` : 'with a mix of plant types';
  if (totalCoverPercent < 40) return `Sparse cover, ${composition}.`;
  return `${totalCoverPercent < 70 ? 'Partial' : 'Thick'} cover, ${composition}.`;
}

export function summarizeVegetation(
  vegetation: Vegetation,
  unitSystem: UnitSystem,
): SnapshotSummary {
  const { coverPercent, forageKgPerHa } = vegetation;
  return {
    figure: formatShare(vegetation.totalCoverPercent / 100),
    qualifier: 'plant cover',
    sentence: describeCover(vegetation),
    facts: buildFacts({
      'Forage per year': forageKgPerHa === null ? null : formatForage(forageKgPerHa, unitSystem),
      'Perennial grasses and forbs': formatShare(coverPercent.perennial / 100),
      'Annual grasses and forbs': formatShare(coverPercent.annual / 100),
      Shrubs: formatShare(coverPercent.shrub / 100),
      Trees: formatShare(coverPercent.tree / 100),
      'Plant litter': formatShare(coverPercent.litter / 100),
      'Bare ground': formatShare(coverPercent.bare / 100),
    }),
  };
}
