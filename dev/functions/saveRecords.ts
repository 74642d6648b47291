import { randomUUID } from 'node:crypto';

import type { RecordMedia } from '@domain/journal/record';
import { NEW_RECORD_BASE } from '@domain/journal/revisions';
import { syncJournalContract, type SubmittedContent } from '@domain/journal/sync';

import { invokeCallable, type Caller } from './invokeCallable';
import { uploadMedia } from './uploadMedia';

export async function uploadRecordPhoto(caller: Caller, bytes: Uint8Array): Promise<RecordMedia> {
  return { ...(await uploadMedia(caller, bytes, 'image/jpeg')), waveform: [] };
}

/** Creates up to `MAX_SYNC_BATCH_SIZE` records as `caller`. Throws if one of them is rejected. */
export async function saveRecords(
  caller: Caller,
  contents: (SubmittedContent & { id?: string })[],
) {
  const mutations = contents.map(content => ({
    ...NEW_RECORD_BASE,
    mutationId: randomUUID(),
    recordId: content.id ?? randomUUID(),
    content,
  }));
  const input = { userId: caller.userId, mutations };
  const { results, reward } = await invokeCallable(caller, syncJournalContract, input);
  const records = results.map(({ recordId, record, rejection }) => {
    if (rejection || !record)
      throw new Error(`Record ${recordId} was rejected: ${rejection?.reason}`);
    return record;
  });
  return { records, reward };
}
