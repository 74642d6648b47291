import type { Field } from '../fields/field';
import { formatAreaInBothUnits, type UnitSystem } from '../format/units';
import { LAND_USE_LABELS } from '../scores/landUse';
import { SNAPSHOT_KIND_LABELS, SNAPSHOT_KINDS } from '../snapshots/kinds';
import type { Snapshot } from '../snapshots/snapshot';
import { formatHeadline, formatSnapshotDate, summarizePayload } from '../snapshots/summary';

/** The text about a field that accompanies a consultation. It holds no boundary or coordinates. */
export function buildFieldSummary(
  field: Field,
  snapshots: readonly Snapshot[],
  unitSystem: UnitSystem,
): string {
  const lines = [`${field.name}, ${formatAreaInBothUnits(field.areaHa, unitSystem)}`];
  if (field.bestUse) lines.push(`Best-scoring use: ${LAND_USE_LABELS[field.bestUse]}`);
  for (const kind of SNAPSHOT_KINDS) {
    const snapshot = snapshots.find(
      candidate => candidate.kind === kind && candidate.boundaryVersion === field.boundaryVersion,
    );
    if (snapshot?.status !== 'ok' || !snapshot.payload) continue;
    const headline = formatHeadline(summarizePayload(kind, snapshot.payload, unitSystem));
    lines.push(`${SNAPSHOT_KIND_LABELS[kind]}: ${headline} (${formatSnapshotDate(snapshot)})`);
  }
  return lines.join('\n');
}
