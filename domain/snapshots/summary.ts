import { formatUtcDate } from '../format/dates';
import type { UnitSystem } from '../format/units';
import type { PayloadByKind, SnapshotKind } from './payloads';
import { summarizeAir } from './presentation/air';
import { summarizeDrought } from './presentation/drought';
import { summarizeEcoregion } from './presentation/ecoregion';
import { summarizeFire } from './presentation/fire';
import { summarizeLandcover } from './presentation/landcover';
import { summarizeOccurrences } from './presentation/occurrences';
import type { SnapshotSummary } from './presentation/snapshotSummary';
import { summarizeSoil } from './presentation/soil';
import { summarizeSolar } from './presentation/solar';
import { summarizeTerrain } from './presentation/terrain';
import { summarizeVegetation } from './presentation/vegetation';
import { summarizeWater } from './presentation/water';
import type { Snapshot } from './snapshot';

const SUMMARIZERS: {
  [Kind in SnapshotKind]: (payload: PayloadByKind[Kind], unitSystem: UnitSystem) => SnapshotSummary;
} = {
  vegetation: summarizeVegetation,
  drought: summarizeDrought,
  fire: summarizeFire,
  occurrences: summarizeOccurrences,
  landcover: summarizeLandcover,
  solar: summarizeSolar,
  air: summarizeAir,
  soil: summarizeSoil,
  water: summarizeWater,
  terrain: summarizeTerrain,
  ecoregion: summarizeEcoregion,
};

export function summarizePayload<Kind extends SnapshotKind>(
  kind: Kind,
  payload: PayloadByKind[Kind],
  unitSystem: UnitSystem,
): SnapshotSummary {
  return SUMMARIZERS[kind](payload, unitSystem);
}

/** Joins the figure and its qualifier: "88% plant cover". */
export function formatHeadline({ figure, qualifier }: SnapshotSummary): string {
  return qualifier === null ? figure : `${figure} ${qualifier}`;
}

/** Formats the day, year or period that `snapshot` describes; for an undated survey, its retrieval. */
export function formatSnapshotDate(snapshot: Snapshot): string {
  const { kind, payload } = snapshot;
  if ((kind === 'vegetation' || kind === 'landcover') && payload) return String(payload.year);
  if (kind === 'solar' && payload) return `${payload.startYear}–${payload.endYear} average`;
  if (snapshot.observedAtMs !== null) return formatUtcDate(snapshot.observedAtMs);
  return `Retrieved ${formatUtcDate(snapshot.payloadFetchedAtMs ?? snapshot.fetchedAtMs)}`;
}
