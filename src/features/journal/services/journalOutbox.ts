import { v7 as createUuid } from 'uuid';

import { UserFacingError } from '@/api/errors';
import { createOutbox, type Delivery } from '@/offline/outbox';
import type { KeyValueStorage } from '@/platform/storage';
import type { CrashReporter } from '@/platform/system';
import { recordContentSchema, type RecordContent, type RecordMedia } from '@domain/journal/record';
import { getPendingEditBase, NEW_RECORD_BASE } from '@domain/journal/revisions';
import type { EditBase } from '@domain/journal/sync';
import { MAX_MEDIA_BYTES } from '@domain/media/media';

import {
  getPendingMediaPath,
  pendingMutationSchema,
  type PendingMutation,
} from './pendingMutation';
import { sendMutations, type SyncDependencies } from './sendMutations';
import { throwStorageError } from './storageError';

export interface JournalOutboxDependencies extends SyncDependencies {
  storage: KeyValueStorage;
  crashReporter: CrashReporter;
  /** Called with the local file of acknowledged media, before that file is deleted. */
  onMediaSynced?: (media: RecordMedia, uri: string) => Promise<void>;
}

interface RecordSave {
  recordId: string;
  content: RecordContent;
  /** Defaults to that of a new record. */
  base?: EditBase;
  /** The file of `content.media`, when the record does not have that media yet. */
  mediaUri?: string;
}

function requireMediaWithinLimit({ media }: RecordContent): void {
  if (!media || media.sizeBytes <= MAX_MEDIA_BYTES) return;
  throw new UserFacingError(
    'This file is larger than 10 MB. Use a shorter recording or another photo.',
    `sizeBytes must be at most ${MAX_MEDIA_BYTES}, got ${media.sizeBytes}`,
  );
}

/** The queue of a user's unsynced journal changes, with the files that they need. */
export function createJournalOutbox(dependencies: JournalOutboxDependencies) {
  const { userId, files, crashReporter, onMediaSynced } = dependencies;
  const outbox = createOutbox({
    ...dependencies,
    name: 'journal',
    payloadSchema: pendingMutationSchema,
    send: (deliveries, signal) =>
      sendMutations(dependencies, deliveries.map(addMediaCleanup), signal),
  });

  async function deleteUnusedMedia(
    recordId: string,
    mediaId: string | null | undefined,
  ): Promise<void> {
    if (!mediaId || outbox.getItem(recordId)?.payload.localMediaId === mediaId) return;
    await files
      .deleteDocument(getPendingMediaPath(userId, mediaId))
      .catch(crashReporter.captureError);
  }

  function addMediaCleanup(delivery: Delivery<PendingMutation>): Delivery<PendingMutation> {
    const { recordId, content, localMediaId } = delivery.payload;
    const media = content?.media;
    if (!media || localMediaId === null) return delivery;
    return {
      ...delivery,
      async acknowledge() {
        await onMediaSynced?.(media, files.getDocumentUri(getPendingMediaPath(userId, media.id)));
        await delivery.acknowledge();
        await deleteUnusedMedia(recordId, media.id);
      },
    };
  }

  async function enqueueMutation(
    recordId: string,
    content: RecordContent | null,
    base: EditBase,
    hasNewFile = false,
  ): Promise<void> {
    const mediaId = content?.media?.id ?? null;
    const previousMediaId = outbox.getItem(recordId)?.payload.localMediaId;
    await outbox
      .enqueue(recordId, previous => ({
        ...(previous ? getPendingEditBase(previous) : base),
        mutationId: createUuid(),
        recordId,
        content,
        localMediaId: hasNewFile || previous?.localMediaId === mediaId ? mediaId : null,
      }))
      .catch(throwStorageError);
    await deleteUnusedMedia(recordId, previousMediaId);
  }

  /** Resolves once the record and its media are durable on this device. */
  async function saveRecord({ recordId, content, base = NEW_RECORD_BASE, mediaUri }: RecordSave) {
    requireMediaWithinLimit(content);
    const validContent = recordContentSchema.parse(content);
    if (content.media && mediaUri) {
      const path = getPendingMediaPath(userId, content.media.id);
      await files.copyToDocuments(mediaUri, path).catch(throwStorageError);
    }
    await enqueueMutation(recordId, validContent, base, mediaUri !== undefined);
  }

  function deleteRecord(recordId: string): Promise<void> {
    return enqueueMutation(recordId, null, NEW_RECORD_BASE);
  }

  /** Sends a rejected change again, as an edit of the version in `base`. */
  async function rebaseChange(recordId: string, base: EditBase): Promise<void> {
    await outbox.updateItem(
      recordId,
      item => item && { ...item, payload: { ...item.payload, ...base }, rejection: null },
    );
    void outbox.flush();
  }

  async function discardChange(recordId: string): Promise<void> {
    const mediaId = outbox.getItem(recordId)?.payload.localMediaId;
    await outbox.updateItem(recordId, () => null);
    await deleteUnusedMedia(recordId, mediaId);
  }

  const { start, load, flush, subscribe, getItems } = outbox;
  return {
    start,
    load,
    flush,
    subscribe,
    getItems,
    saveRecord,
    deleteRecord,
    rebaseChange,
    discardChange,
  };
}
export type JournalOutbox = ReturnType<typeof createJournalOutbox>;
