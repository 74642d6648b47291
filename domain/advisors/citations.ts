import type { UnitSystem } from '../format/units';
import type { Fact } from '../snapshots/presentation/snapshotSummary';
import type { Snapshot } from '../snapshots/snapshot';
import { formatHeadline, formatSnapshotDate, summarizePayload } from '../snapshots/summary';
import { CONSERVATION_STATUS_LABELS } from '../species/species';
import { getDisplayName } from '../species/speciesNames';
import type { Citation } from './chat';

const MAX_NAMED_SPECIES_COUNT = 6;
const SOURCE_TAG_PATTERN = / ?\[sources?:([^\]\n]{0,200})\]/gi;

export function formatSourceTag({ kind }: Pick<Citation, 'kind'>): string {
  return `[source:${kind}]`;
}

function listAtRiskSpecies(snapshot: Snapshot): Fact[] {
  if (snapshot.kind !== 'occurrences' || !snapshot.payload) return [];
  return snapshot.payload.atRiskSpecies.slice(0, MAX_NAMED_SPECIES_COUNT).map(species => ({
    label: getDisplayName(species),
    value: CONSERVATION_STATUS_LABELS[species.conservationStatus ?? 'DD'],
  }));
}

/** Summarizes each `ok` snapshot. A failed one is left out, even if it keeps an older payload. */
export function buildCitations(snapshots: readonly Snapshot[], unitSystem: UnitSystem): Citation[] {
  return snapshots.flatMap(snapshot => {
    if (snapshot.status !== 'ok' || !snapshot.payload) return [];
    const summary = summarizePayload(snapshot.kind, snapshot.payload, unitSystem);
    return {
      snapshotId: snapshot.id,
      kind: snapshot.kind,
      source: snapshot.source,
      date: formatSnapshotDate(snapshot),
      value: formatHeadline(summary),
      meaning: summary.sentence,
      facts: [...summary.facts, ...listAtRiskSpecies(snapshot)],
    };
  });
}

/** Removes the source tags from `modelText`, and returns those of `promptCitations` that it named. */
export function extractCitations(modelText: string, promptCitations: readonly Citation[]) {
  // Models also join several names in one tag.
  const names = [...modelText.matchAll(SOURCE_TAG_PATTERN)].flatMap(([, content = '']) =>
    content.toLowerCase().split(/\W+/),
  );
  return {
    text: modelText.replace(SOURCE_TAG_PATTERN, '').trim(),
    citations: [...new Set(names)].flatMap(name =>
      promptCitations.filter(citation => citation.kind === name),
    ),
  };
}
