import { randomBytes, randomUUID } from 'node:crypto';

import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable, type Caller } from '@dev/functions/invokeCallable';
import { saveRecords, uploadRecordPhoto } from '@dev/functions/saveRecords';
import type { Identification } from '@domain/identification/identification';
import {
  journalRecordSchema,
  type JournalRecord,
  type SubmittedSighting,
} from '@domain/journal/record';
import { getStoredEditBase, NEW_RECORD_BASE } from '@domain/journal/revisions';
import {
  syncJournalContract,
  type RecordMutation,
  type SubmittedContent,
} from '@domain/journal/sync';

import { buildNote } from '../fixtures/records';

export function buildCreation(content: SubmittedContent): RecordMutation {
  return { ...NEW_RECORD_BASE, mutationId: randomUUID(), recordId: randomUUID(), content };
}

/** Returns an edit of the stored `record`; null `changes` delete it. */
export function buildEdit(
  record: JournalRecord,
  changes: Partial<Pick<JournalRecord, 'text' | 'takenAt'>> | SubmittedContent | null,
): RecordMutation {
  const content = changes && ({ ...record, ...changes } as SubmittedContent);
  return { ...getStoredEditBase(record), mutationId: randomUUID(), recordId: record.id, content };
}

export function syncMutations(caller: Caller, ...mutations: RecordMutation[]) {
  return invokeCallable(caller, syncJournalContract, { userId: caller.userId, mutations });
}

export async function createRecord(
  caller: Caller,
  content: SubmittedContent,
): Promise<JournalRecord> {
  const [record] = (await saveRecords(caller, [content])).records;
  if (!record) throw new Error('saveRecords returned no record');
  return record;
}

export async function readRecords({ userId }: Caller): Promise<JournalRecord[]> {
  const records = createDevDependencies().firestore.collection('journalRecords');
  const snapshot = await records.where('userId', '==', userId).get();
  return snapshot.docs.map(document => journalRecordSchema.parse(document.data()));
}

/** Uploads a photo and stores an identification of it, without a model. Returns its sighting. */
export async function prepareSighting(
  caller: Caller,
  scientificName: string,
  overrides: Partial<Identification> = {},
): Promise<SubmittedSighting> {
  const media = await uploadRecordPhoto(caller, randomBytes(64));
  const identification: Identification = {
    id: randomUUID(),
    userId: caller.userId,
    kind: 'photo',
    mediaId: media.id,
    mediaHash: randomUUID(),
    outcome: 'identified',
    candidates: [
      {
        species: {
          id: randomUUID(),
          scientificName,
          commonName: null,
          group: 'plants',
          conservationStatus: 'LC',
        },
        confidence: 0.9,
        regionalStatus: { nativeStatus: 'native', regionName: 'Iowa' },
      },
    ],
    health: 'healthy',
    healthNote: null,
    nameHint: null,
    correctedFrom: null,
    createdAtMs: Date.now(),
    ...overrides,
  };
  const path = `users/${caller.userId}/identifications/${identification.id}`;
  await createDevDependencies().firestore.doc(path).set(identification);
  return {
    ...buildNote({ text: '' }),
    type: 'sighting',
    media,
    identificationId: identification.id,
    species: { scientificName },
  };
}
