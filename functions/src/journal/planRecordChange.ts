import type { Transaction } from 'firebase-admin/firestore';

import type { JournalRecord, RecordVersion } from '@domain/journal/record';
import {
  buildRecord,
  hasConflict,
  incrementVersion,
  INITIAL_VERSION,
} from '@domain/journal/revisions';
import { JOURNAL_REFUSALS, type RecordMutation } from '@domain/journal/sync';
import { MEDIA_REFUSALS, type Media } from '@domain/media/media';

import type { AccountContext } from '../core/context';
import { RefusalError } from '../core/RefusalError';
import { requireUploadedMedia } from '../media/mediaObjects';
import type { Award } from '../points/grantReward';
import type { StoredState } from './recordStore';
import { resolveContent } from './resolveContent';

/** The state that the mutations of one transaction share. */
export interface SyncBatch {
  transaction: Transaction;
  context: AccountContext;
  memberFieldIds: ReadonlySet<string | null>;
  claimedMediaIds: Set<string>;
}

export interface RecordChange {
  recordId: string;
  version: RecordVersion;
  previous: JournalRecord | null;
  /** Null for a deletion. */
  next: JournalRecord | null;
  addedMedia: Media | null;
  awards: Award[];
}

async function claimMedia(batch: SyncBatch, mediaId: string): Promise<Media> {
  const media = await requireUploadedMedia(batch.context, mediaId, batch.transaction);
  if (media.attachment || batch.claimedMediaIds.has(mediaId)) {
    throw new RefusalError(MEDIA_REFUSALS.alreadyAttached, `media/${mediaId} is attached`);
  }
  batch.claimedMediaIds.add(mediaId);
  return media;
}

/**
 * Returns the change that `mutation` makes, or null when it is already applied. Only reads.
 * Throws a `RefusalError` for a mutation that must be rejected.
 */
export async function planRecordChange(
  batch: SyncBatch,
  mutation: RecordMutation,
  { record: previous, tombstone }: StoredState,
): Promise<RecordChange | null> {
  const { transaction, context } = batch;
  const { recordId, mutationId } = mutation;
  if (previous && previous.userId !== context.userId) {
    throw new RefusalError(JOURNAL_REFUSALS.notAuthor, `Caller did not write ${recordId}`);
  }
  const storedVersion = previous ?? tombstone ?? INITIAL_VERSION;
  if (storedVersion.mutationIds.includes(mutationId)) return null;

  const version = incrementVersion(storedVersion, mutationId);
  if (mutation.content === null) {
    return { recordId, version, previous, next: null, addedMedia: null, awards: [] };
  }
  if (tombstone) throw new RefusalError(JOURNAL_REFUSALS.deleted, `${recordId} is deleted`);
  if (hasConflict(storedVersion, mutation)) {
    throw new RefusalError(
      JOURNAL_REFUSALS.conflict,
      `${recordId} has revision ${storedVersion.revision}, got baseRevision ${mutation.baseRevision}`,
    );
  }

  const { content, awards } = await resolveContent(
    transaction,
    context,
    mutation.content,
    previous,
  );
  const mediaId = content.media?.id;
  const addedMedia =
    mediaId && mediaId !== previous?.media?.id ? await claimMedia(batch, mediaId) : null;
  const fieldId = batch.memberFieldIds.has(content.fieldId) ? content.fieldId : null;
  const next = buildRecord(
    { id: recordId, userId: context.userId },
    { ...content, fieldId },
    version,
  );
  return { recordId, version, previous, next, addedMedia, awards };
}
