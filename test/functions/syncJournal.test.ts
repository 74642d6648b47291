import { randomBytes } from 'node:crypto';

import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { saveRecords, uploadRecordPhoto } from '@dev/functions/saveRecords';
import { getPendingEditBase } from '@domain/journal/revisions';
import { syncJournalContract } from '@domain/journal/sync';
import { COMMON_REFUSALS } from '@domain/refusal';
import { deleteMedia, findMedia } from '@functions/media/mediaObjects';

import { buildNote, buildPhoto } from '../fixtures/records';
import { expectRefusal } from '../support/refusals';
import { createTestField } from '../support/testFields';
import {
  buildCreation,
  buildEdit,
  createRecord,
  readRecords,
  syncMutations,
} from '../support/testRecords';
import { createTestUser, readUser, type TestUser } from '../support/testUsers';

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

test('a repeated request leaves one record and one award', async () => {
  const creation = buildCreation(buildNote());
  await syncMutations(user, creation);

  const { results } = await syncMutations(user, creation);

  expect(results).toMatchObject([{ rejection: null, record: { revision: 1 } }]);
  expect(await readRecords(user)).toHaveLength(1);
  expect((await readUser(user)).points).toBe(2);
});

test('accepts an edit that follows a creation whose response was lost', async () => {
  const creation = buildCreation(buildNote());
  await syncMutations(user, creation);

  await syncMutations(user, {
    ...creation,
    ...getPendingEditBase(creation),
    mutationId: 'edit',
    content: buildNote({ text: 'Edited' }),
  });

  expect(await readRecords(user)).toMatchObject([{ text: 'Edited', revision: 2 }]);
});

test('rejects the second of two edits of one revision, and applies the rest of its batch', async () => {
  const record = await createRecord(user, buildNote());
  await syncMutations(user, buildEdit(record, { text: 'First phone' }));

  const { results } = await syncMutations(
    user,
    buildEdit(record, { text: 'Second phone' }),
    buildCreation(buildNote()),
  );

  expect(results).toMatchObject([
    { rejection: { reason: 'record_conflict' }, record: { text: 'First phone' } },
    { rejection: null },
  ]);
});

test('a creation that arrives after its deletion restores nothing', async () => {
  const creation = buildCreation(buildNote());
  await syncMutations(user, { ...creation, mutationId: 'deletion', content: null });

  await syncMutations(user, creation);

  expect(await readRecords(user)).toEqual([]);
});

test('a tombstone holds no content', async () => {
  const record = await createRecord(user, buildNote());

  await syncMutations(user, buildEdit(record, null));

  const { firestore } = createDevDependencies();
  const tombstone = await firestore.doc(`users/${user.userId}/recordTombstones/${record.id}`).get();
  expect(Object.keys(tombstone.data() ?? {}).sort()).toEqual(['mutationIds', 'revision']);
});

test('deleting a record deletes its media', async () => {
  const media = await uploadRecordPhoto(user, randomBytes(64));
  const record = await createRecord(user, buildPhoto({ media }));

  await syncMutations(user, buildEdit(record, null));

  expect(await findMedia(createDevDependencies(), media.id)).toBeNull();
});

test('deletes a record whose media document is missing', async () => {
  const media = await uploadRecordPhoto(user, randomBytes(64));
  const record = await createRecord(user, buildPhoto({ media }));
  await deleteMedia(createDevDependencies(), media.id);

  await syncMutations(user, buildEdit(record, null));

  expect(await readRecords(user)).toEqual([]);
});

test('stores an unpaired surrogate as a replacement character', async () => {
  await createRecord(user, buildNote({ text: 'Seedlings \ud83c' }));

  expect(await readRecords(user)).toMatchObject([{ text: 'Seedlings \ufffd' }]);
});

test.each([
  ['edit', { text: 'Changed' }],
  ['delete', null],
])('another user can neither %s a record nor read its content', async (_action, changes) => {
  const record = await createRecord(user, buildNote());

  const { results } = await syncMutations(await createTestUser(), buildEdit(record, changes));

  expect(results).toMatchObject([{ rejection: { reason: 'not_record_author' }, record: null }]);
  expect(await readRecords(user)).toEqual([record]);
});

test('refuses the outbox of another account', async () => {
  const input = { userId: 'previous-account', mutations: [buildCreation(buildNote())] };

  await expectRefusal(
    invokeCallable(user, syncJournalContract, input),
    COMMON_REFUSALS.signInRequired,
  );
});

test('stores a record without its field when the author is not a member', async () => {
  const field = await createTestField(await createTestUser());

  const record = await createRecord(user, buildNote({ fieldId: field.id }));

  expect(record.fieldId).toBeNull();
});

test('rejects a photo that is not uploaded', async () => {
  const { results } = await syncMutations(user, buildCreation(buildPhoto()));

  expect(results[0]?.rejection?.reason).toBe('media_not_uploaded');
});

test('attaches one upload to only one record of a batch', async () => {
  const photo = buildPhoto({ media: await uploadRecordPhoto(user, randomBytes(64)) });

  const { results } = await syncMutations(user, buildCreation(photo), buildCreation(photo));

  expect(results.map(({ rejection }) => rejection?.reason)).toEqual([
    undefined,
    'media_already_attached',
  ]);
});

test('refuses a note of more than 10,000 characters', async () => {
  const creation = buildCreation(buildNote({ text: 'a'.repeat(10_001) }));

  await expectRefusal(syncMutations(user, creation), COMMON_REFUSALS.invalidInput);
});

test('refuses a batch of more than 100 mutations', async () => {
  const creations = Array.from({ length: 101 }, () => buildCreation(buildNote()));

  await expectRefusal(syncMutations(user, ...creations), COMMON_REFUSALS.invalidInput);
});

test('caps journal points at 10 a day and stores every entry', async () => {
  const notes = Array.from({ length: 7 }, (_, index) => buildNote({ text: `Note ${index}` }));

  const { records, reward } = await saveRecords(user, notes);

  expect(records).toHaveLength(7);
  expect(reward.points).toBe(10);
});

test('deleting an entry and saving it again earns nothing more', async () => {
  await syncMutations(user, buildEdit(await createRecord(user, buildNote()), null));

  await createRecord(user, buildNote());

  expect((await readUser(user)).points).toBe(2);
});
