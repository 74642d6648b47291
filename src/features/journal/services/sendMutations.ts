import { isRefusal } from '@/api/errors';
import type { MediaStore } from '@/api/mediaStore';
import type { Delivery } from '@/offline/outbox';
import type { FileStore } from '@/platform/files';
import type { CallableInput, CallableOutput } from '@domain/callable';
import { MAX_SYNC_BATCH_SIZE, type syncJournalContract } from '@domain/journal/sync';
import { COMMON_REFUSALS } from '@domain/refusal';

import type { PendingMutation } from './pendingMutation';

const UPLOAD_BATCH_SIZE = 3;

type MutationDelivery = Delivery<PendingMutation>;

export interface SyncDependencies {
  userId: string;
  files: FileStore;
  mediaStore: MediaStore;
  syncJournal: (
    input: CallableInput<typeof syncJournalContract>,
  ) => Promise<CallableOutput<typeof syncJournalContract>>;
}

function splitIntoBatches(deliveries: MutationDelivery[], batchSize: number): MutationDelivery[][] {
  return Array.from({ length: Math.ceil(deliveries.length / batchSize) }, (_, index) =>
    deliveries.slice(index * batchSize, (index + 1) * batchSize),
  );
}

async function uploadMedia(
  { files, mediaStore }: SyncDependencies,
  { content, mediaPath }: PendingMutation,
) {
  if (content?.media && mediaPath)
    await mediaStore.put(content.media, files.getDocumentUri(mediaPath));
}

async function syncBatch(dependencies: SyncDependencies, batch: MutationDelivery[]): Promise<void> {
  const mutations = batch.map(delivery => delivery.payload);
  try {
    const { results } = await dependencies.syncJournal({ userId: dependencies.userId, mutations });
    for (const [index, { rejection }] of results.entries()) {
      await (rejection ? batch[index]?.reject(rejection) : batch[index]?.acknowledge());
    }
  } catch (error) {
    if (!isRefusal(error, COMMON_REFUSALS.invalidInput)) throw error;
    // One invalid mutation fails the whole request, so each is sent alone to find it.
    for (const delivery of batch) {
      if (batch.length === 1) await delivery.reject(COMMON_REFUSALS.invalidInput);
      else await syncBatch(dependencies, [delivery]);
    }
  }
}

/** Sends text before media, because uploads can time out on a connection that still carries text. */
export async function sendMutations(
  dependencies: SyncDependencies,
  deliveries: MutationDelivery[],
  signal: AbortSignal,
): Promise<void> {
  const textDeliveries = deliveries.filter(({ payload }) => payload.mediaPath === null);
  const mediaDeliveries = deliveries.filter(({ payload }) => payload.mediaPath !== null);

  for (const batch of splitIntoBatches(textDeliveries, MAX_SYNC_BATCH_SIZE)) {
    if (signal.aborted) return;
    await syncBatch(dependencies, batch);
  }
  for (const batch of splitIntoBatches(mediaDeliveries, UPLOAD_BATCH_SIZE)) {
    if (signal.aborted) return;
    const uploads = await Promise.allSettled(
      batch.map(({ payload }) => uploadMedia(dependencies, payload)),
    );
    const uploadedBatch = batch.filter((_, index) => uploads[index]?.status === 'fulfilled');
    if (uploadedBatch.length > 0) await syncBatch(dependencies, uploadedBatch);
  }
}
