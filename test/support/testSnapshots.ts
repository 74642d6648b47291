import { invokeCallable, type Caller } from '@dev/functions/invokeCallable';
import { REFRESH_SNAPSHOT_CONTRACTS } from '@domain/snapshots/contracts';
import { snapshotKindSchema, type SnapshotKind } from '@domain/snapshots/payloads';

/**
 * Stores the snapshots of `kinds` from the fake providers, and the scores that follow from
 * them.
 */
export async function ingestTestField(
  user: Caller,
  fieldId: string,
  kinds: readonly SnapshotKind[] = snapshotKindSchema.options,
): Promise<void> {
  // In sequence, which is faster here than retrying contending score writes.
  for (const kind of kinds) {
    await invokeCallable(user, REFRESH_SNAPSHOT_CONTRACTS[kind], { fieldId });
  }
}
