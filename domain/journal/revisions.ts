import type { JournalRecord, RecordContent, RecordVersion } from './record';
import { MAX_TRACKED_MUTATION_COUNT, type EditBase, type RecordMutation } from './sync';

export const INITIAL_VERSION: RecordVersion = { revision: 0, mutationIds: [] };

export function getStoredEditBase({ revision }: RecordVersion): EditBase {
  return { baseRevision: revision, supersededMutationIds: [] };
}

export const NEW_RECORD_BASE = getStoredEditBase(INITIAL_VERSION);

function appendMutationId(mutationIds: string[], mutationId: string): string[] {
  return [...mutationIds, mutationId].slice(-MAX_TRACKED_MUTATION_COUNT);
}

/** Returns the base of an edit that continues from the unacknowledged `mutation`. */
export function getPendingEditBase(mutation: RecordMutation): EditBase {
  return {
    baseRevision: mutation.baseRevision,
    supersededMutationIds: appendMutationId(mutation.supersededMutationIds, mutation.mutationId),
  };
}

/** Returns true when an edit from `base` would overwrite a change that its author has not seen. */
export function hasConflict(version: RecordVersion, base: EditBase): boolean {
  if (base.baseRevision === version.revision) return false;
  return !base.supersededMutationIds.some(mutationId => mutationId === version.mutationIds.at(-1));
}

export function incrementVersion(version: RecordVersion, mutationId: string): RecordVersion {
  return {
    revision: version.revision + 1,
    mutationIds: appendMutationId(version.mutationIds, mutationId),
  };
}

export function buildRecord(
  identity: Pick<JournalRecord, 'id' | 'userId'>,
  content: RecordContent,
  version: RecordVersion,
): JournalRecord {
  return { ...content, ...identity, ...version, takenAtMs: Date.parse(content.takenAt) };
}
