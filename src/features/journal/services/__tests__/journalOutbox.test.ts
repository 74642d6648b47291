import { focusManager, onlineManager } from '@tanstack/react-query';

import { ConnectionError, getUserMessage } from '@/api/errors';
import { countUnsyncedItems } from '@/offline/outboxStore';
import { createDeviceMediaStore } from '@dev/createDeviceMediaStore';
import { JOURNAL_REFUSALS } from '@domain/journal/sync';
import { COMMON_REFUSALS } from '@domain/refusal';
import { createFakeFileStore, type FakeFileStore } from '@test/fakes/fakeFiles';
import { createFakeStorage, type FakeStorage } from '@test/fakes/fakeStorage';
import { buildNote, buildPhoto, buildPhotoMedia } from '@test/fixtures/records';

import {
  createJournalOutbox,
  type JournalOutbox,
  type JournalOutboxDependencies,
} from '../journalOutbox';

type SyncJournal = JournalOutboxDependencies['syncJournal'];

const PHOTO_BYTES = Uint8Array.of(1, 2, 3);

let storage: FakeStorage;
let files: FakeFileStore;
let syncJournal: jest.MockedFunction<SyncJournal>;
let stopOutbox: (() => void) | undefined;

const acceptUnlessConflicting: SyncJournal = ({ mutations }) =>
  Promise.resolve({
    results: mutations.map(({ recordId }) => ({
      recordId,
      record: null,
      rejection: recordId === 'conflicting' ? JOURNAL_REFUSALS.conflict : null,
    })),
    reward: { points: 0, badges: [] },
  });

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(false);
  storage = createFakeStorage();
  files = createFakeFileStore();
  syncJournal = jest.fn(acceptUnlessConflicting);
});

afterEach(() => {
  stopOutbox?.();
  jest.useRealTimers();
});

function startOutbox(overrides: Partial<JournalOutboxDependencies> = {}): JournalOutbox {
  stopOutbox?.();
  const outbox = createJournalOutbox({
    userId: 'author',
    storage,
    files,
    syncJournal,
    mediaStore: createDeviceMediaStore(files),
    crashReporter: { captureError: jest.fn() },
    ...overrides,
  });
  stopOutbox = outbox.start();
  return outbox;
}

async function reconnect() {
  await jest.advanceTimersByTimeAsync(0);
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
}

function saveNote(outbox: JournalOutbox, recordId: string) {
  return outbox.saveRecord({ recordId, content: buildNote({ text: `Text of ${recordId}` }) });
}

function savePhoto(outbox: JournalOutbox, sizeBytes = PHOTO_BYTES.length) {
  const content = buildPhoto({ media: buildPhotoMedia({ id: 'media', sizeBytes }) });
  return outbox.saveRecord({
    recordId: 'photo',
    content,
    mediaUri: files.writeTemporaryFile(PHOTO_BYTES),
  });
}

const listItemIds = (outbox: JournalOutbox) => outbox.getItems().map(({ id }) => id);
const listPendingFiles = () =>
  [...files.bytesByUri.keys()].filter(uri => uri.includes('pendingMedia'));

test('confirms a save while the sync request never settles', async () => {
  syncJournal.mockReturnValue(new Promise(() => undefined));
  const outbox = startOutbox();
  await reconnect();

  await saveNote(outbox, 'first');
  await saveNote(outbox, 'second');

  expect(await countUnsyncedItems(storage, 'author')).toBe(2);
});

test('stores one key per record, however often it is edited', async () => {
  const outbox = startOutbox();

  for (const recordId of ['first', 'second', 'first']) await saveNote(outbox, recordId);

  expect([...storage.values.keys()]).toEqual([
    'users/author/outbox/v1/journal/first',
    'users/author/outbox/v1/journal/second',
  ]);
});

test('uploads a photo after an app update has moved the documents directory', async () => {
  await savePhoto(startOutbox());
  files.simulateAppUpdate();

  startOutbox();
  await reconnect();

  expect(await files.readBytes(await createDeviceMediaStore(files).getUrl('media'))).toEqual(
    PHOTO_BYTES,
  );
});

test('keeps the local file until the server acknowledges the record', async () => {
  syncJournal.mockRejectedValueOnce(new ConnectionError());
  const outbox = startOutbox();
  await savePhoto(outbox);

  await reconnect();
  expect(listPendingFiles()).toHaveLength(1);

  await outbox.flush();
  expect(listPendingFiles()).toEqual([]);
});

test('sends a deletion that is made during the upload', async () => {
  const outbox = startOutbox({
    mediaStore: {
      ...createDeviceMediaStore(files),
      put: () => outbox.deleteRecord('photo').then(() => ({ objectKey: 'key' })),
    },
  });
  await savePhoto(outbox);

  await reconnect();

  expect(syncJournal.mock.lastCall?.[0].mutations).toMatchObject([
    { recordId: 'photo', content: null },
  ]);
  expect(listItemIds(outbox)).toEqual([]);
});

test('a failed upload stays pending and blocks no other record', async () => {
  const put = () => Promise.reject(new ConnectionError());
  const outbox = startOutbox({ mediaStore: { ...createDeviceMediaStore(files), put } });
  await savePhoto(outbox);
  await saveNote(outbox, 'note');

  await reconnect();

  expect(outbox.getItems()).toMatchObject([{ id: 'photo', rejection: null }]);
});

test('a rejected record keeps its text and reason, and is not sent again', async () => {
  const outbox = startOutbox();
  await saveNote(outbox, 'conflicting');

  await reconnect();
  await outbox.flush();

  expect(outbox.getItems()).toMatchObject([
    {
      payload: { content: { text: 'Text of conflicting' } },
      rejection: { reason: 'record_conflict' },
    },
  ]);
  expect(syncJournal).toHaveBeenCalledTimes(1);
});

test('isolates a mutation that makes its whole request invalid', async () => {
  const refusal = Object.assign(new Error(), { details: COMMON_REFUSALS.invalidInput });
  syncJournal.mockImplementation(input =>
    input.mutations.some(({ recordId }) => recordId === 'invalid')
      ? Promise.reject(refusal)
      : acceptUnlessConflicting(input),
  );
  const outbox = startOutbox();
  await saveNote(outbox, 'invalid');
  await saveNote(outbox, 'valid');

  await reconnect();

  expect(outbox.getItems()).toMatchObject([
    { id: 'invalid', rejection: { reason: 'invalid_input' } },
  ]);
});

test('sends 250 notes in three requests', async () => {
  const outbox = startOutbox();
  for (let index = 0; index < 250; index++) await saveNote(outbox, `note-${index}`);

  await reconnect();

  expect(syncJournal.mock.calls.map(([{ mutations }]) => mutations.length)).toEqual([100, 100, 50]);
});

test('retries within two seconds of the first failure', async () => {
  syncJournal.mockRejectedValueOnce(new ConnectionError());
  const outbox = startOutbox();
  await saveNote(outbox, 'note');
  await reconnect();
  expect(listItemIds(outbox)).toEqual(['note']);

  await jest.advanceTimersByTimeAsync(2000);

  expect(listItemIds(outbox)).toEqual([]);
});

test('retries at once when the app returns to the foreground', async () => {
  syncJournal.mockRejectedValueOnce(new ConnectionError());
  focusManager.setFocused(false);
  const outbox = startOutbox();
  await saveNote(outbox, 'note');
  await reconnect();
  expect(listItemIds(outbox)).toEqual(['note']);

  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listItemIds(outbox)).toEqual([]);
});

test('keeps the records of a signed-out user and sends none for the next one', async () => {
  await saveNote(startOutbox(), 'note');

  startOutbox({ userId: 'otherUser' });
  await reconnect();

  expect(syncJournal).not.toHaveBeenCalled();
  expect(await countUnsyncedItems(storage, 'author')).toBe(1);
});

test('an unreadable item stays stored and blocks no other record', async () => {
  storage.values.set('users/author/outbox/v1/journal/corrupt', '{');
  await saveNote(startOutbox(), 'note');

  await reconnect();

  expect([...storage.values.values()]).toEqual(['{']);
});

test('does not confirm a photo that the disk cannot hold', async () => {
  files.isFull = true;
  const outbox = startOutbox();

  expect(await savePhoto(outbox).catch(getUserMessage)).toMatch(/storage may be full/);
  expect(listItemIds(outbox)).toEqual([]);
});

test('deletes the copied file when its record cannot be stored', async () => {
  storage.isFull = true;

  await expect(savePhoto(startOutbox())).rejects.toThrow('disk is full');

  expect(listPendingFiles()).toEqual([]);
});

test('does not overwrite the file of a pending record that is saved again', async () => {
  await savePhoto(startOutbox());
  const copyToDocuments = jest.spyOn(files, 'copyToDocuments');

  await savePhoto(startOutbox());

  expect(copyToDocuments).not.toHaveBeenCalled();
});

test('does not cache a photo whose response arrives after sign-out', async () => {
  const onMediaSynced = jest.fn(() => Promise.resolve());
  syncJournal.mockImplementation(input => {
    stopOutbox?.();
    return acceptUnlessConflicting(input);
  });
  await savePhoto(startOutbox({ onMediaSynced }));

  await reconnect();

  expect(syncJournal).toHaveBeenCalledTimes(1);
  expect(onMediaSynced).not.toHaveBeenCalled();
});

test('refuses a file above 10 MB', async () => {
  expect(await savePhoto(startOutbox(), 10 * 1024 * 1024 + 1).catch(getUserMessage)).toMatch(
    /larger than 10 MB/,
  );
});
