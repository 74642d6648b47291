import { v7 as createUuid } from 'uuid';

import { UserFacingError } from '@/api/errors';
import { createOutbox, type Delivery } from '@/offline/outbox';
import type { KeyValueStorage } from '@/platform/storage';
import type { CrashReporter } from '@/platform/system';
import { OVERSIZED_MEDIA_MESSAGE } from '@domain/journal/draftContent';
import { recordContentSchema, type RecordContent, type RecordMedia } from '@domain/journal/record';
import { getPendingEditBase, NEW_RECORD_BASE } from '@domain/journal/revisions';
import type { EditBase } from '@domain/journal/sync';
import { MAX_MEDIA_BYTES } from '@domain/media/media';

import { getPendingMediaPath } from './localPaths';
import { pendingMutationSchema, type PendingMutation } from './pendingMutation';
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
    OVERSIZED_MEDIA_MESSAGE,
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
      sendMutations(
        dependencies,
        deliveries.map(delivery => addMediaCleanup(delivery, signal)),
        signal,
      ),
  });

  function isFileInUse(recordId: string, mediaPath: string): boolean {
    return outbox.getItem(recordId)?.payload.mediaPath === mediaPath;
  }

  async function deleteUnusedFile(recordId: string, mediaPath: string | null | undefined) {
    if (!mediaPath || isFileInUse(recordId, mediaPath)) return;
    await files.deleteDocument(mediaPath).catch(crashReporter.captureError);
  }

  function addMediaCleanup(
    delivery: Delivery<PendingMutation>,
    signal: AbortSignal,
  ): Delivery<PendingMutation> {
    const { recordId, content, mediaPath } = delivery.payload;
    const media = content?.media;
    if (!media || mediaPath === null) return delivery;
    return {
      ...delivery,
      async acknowledge() {
        // Sign-out has cleared the photo cache, and the next session sends the mutation again.
        if (signal.aborted) return;
        await onMediaSynced?.(media, files.getDocumentUri(mediaPath));
        await delivery.acknowledge();
        await deleteUnusedFile(recordId, mediaPath);
      },
    };
  }

  async function enqueueMutation(
    recordId: string,
    content: RecordContent | null,
    base: EditBase,
    { hasNewFile = false } = {},
  ): Promise<void> {
    const mediaPath = content?.media ? getPendingMediaPath(userId, recordId, content.media) : null;
    const previousMediaPath = outbox.getItem(recordId)?.payload.mediaPath;
    await outbox
      .enqueue(recordId, previous => ({
        ...(previous ? getPendingEditBase(previous) : base),
        mutationId: createUuid(),
        recordId,
        content,
        mediaPath: hasNewFile || previous?.mediaPath === mediaPath ? mediaPath : null,
      }))
      .catch(throwStorageError);
    await deleteUnusedFile(recordId, previousMediaPath);
  }

  /** Resolves once the record and its media are durable on this device. */
  async function saveRecord({ recordId, content, base = NEW_RECORD_BASE, mediaUri }: RecordSave) {
    requireMediaWithinLimit(content);
    const validContent = recordContentSchema.parse(content);
    if (!content.media || !mediaUri) return enqueueMutation(recordId, validContent, base);

    const mediaPath = getPendingMediaPath(userId, recordId, content.media);
    await outbox.load().catch(throwStorageError);
    try {
      // A failed copy would truncate the file that a pending mutation has yet to upload.
      if (!isFileInUse(recordId, mediaPath)) {
        await files.copyToDocuments(mediaUri, mediaPath).catch(throwStorageError);
      }
      await enqueueMutation(recordId, validContent, base, { hasNewFile: true });
    } catch (error) {
      await deleteUnusedFile(recordId, mediaPath);
      throw error;
    }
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
    const mediaPath = outbox.getItem(recordId)?.payload.mediaPath;
    await outbox.updateItem(recordId, () => null);
    await deleteUnusedFile(recordId, mediaPath);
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
