import { snapshotKindSchema, type SnapshotKind } from './payloads';

/** In the display order of the data cards. */
export const SNAPSHOT_KINDS = snapshotKindSchema.options;

export const SNAPSHOT_KIND_LABELS: Record<SnapshotKind, string> = {
  vegetation: 'Vegetation',
  drought: 'Drought',
  fire: 'Fire',
  occurrences: 'Species',
  landcover: 'Land cover',
  solar: 'Solar',
  air: 'Air quality',
  soil: 'Soil',
  water: 'Water',
  terrain: 'Terrain',
  ecoregion: 'Ecoregion',
};

/** Headings of the data cards. `SNAPSHOT_KIND_LABELS` has the short forms for chips and lists. */
export const SNAPSHOT_KIND_TITLES: Record<SnapshotKind, string> = {
  ...SNAPSHOT_KIND_LABELS,
  vegetation: 'Vegetation and forage',
  solar: 'Solar potential',
};

/** Lists `kinds` for use within a sentence: "soil, water and terrain". */
export function formatKindList(kinds: readonly SnapshotKind[]): string {
  const labels = kinds.map(kind => SNAPSHOT_KIND_LABELS[kind].toLowerCase());
  return labels.length > 1
    ? `${labels.slice(0, -1).join(', ')} and ${labels.at(-1)}`
    : labels.join();
}
