import { randomBytes } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { HistoryList } from '@/features/journal/components/history/HistoryList';
import { saveRecords, uploadRecordPhoto } from '@dev/functions/saveRecords';

import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { buildNote, buildPhoto } from '../fixtures/records';
import { addNote, openEditor, saveEntry } from '../support/journalActions';
import {
  closeApp,
  pressButton,
  pressTab,
  renderApp,
  setOnline,
  typeText,
} from '../support/renderApp';
import { buildEdit, createRecord, readRecords, syncMutations } from '../support/testRecords';
import { createTestUser, type TestUser } from '../support/testUsers';

let user: TestUser;
let device: FakeDevice;

beforeEach(async () => {
  user = await createTestUser();
  device = createFakeDevice();
});

async function restartOffline() {
  await closeApp();
  device.network.setOnline(false);
  device.files.simulateAppUpdate();
  await renderApp({ device });
  await pressTab('Journal');
}

function expectServerRecords(expected: object[]) {
  return waitFor(async () => expect(await readRecords(user)).toMatchObject(expected));
}

function countCachedPhotos() {
  return [...device.files.bytesByUri.keys()].filter(uri => uri.includes('photoCache')).length;
}

describe('editor', () => {
  test('restores a draft with its photo after the app is killed', async () => {
    await renderApp({ user, device });
    await openEditor('Photo');
    await pressButton('Take photo');
    await typeText('Note (optional)', 'Unsaved text');

    await restartOffline();
    await pressButton(/Continue your draft/);
    await saveEntry();
    setOnline(device, true);

    await expectServerRecords([{ text: 'Unsaved text', media: { sizeBytes: 64 } }]);
    expect(screen.queryByText('Continue your draft')).not.toBeOnTheScreen();
  });
});

describe('history', () => {
  test('a cold start offline opens signed in, with cached and pending entries', async () => {
    await createRecord(user, buildNote({ text: 'Synced earlier' }));
    await renderApp({ user, device });
    await pressTab('Journal');
    await screen.findByText('Synced earlier');
    setOnline(device, false);
    await addNote('Written offline');

    await restartOffline();

    expect(await screen.findByText('Written offline')).toBeOnTheScreen();
    expect(screen.getByText('Synced earlier')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline · updated/)).toBeOnTheScreen();
  });

  test('filters by the date at the place of capture', async () => {
    const year = new Date().getFullYear();
    await saveRecords(user, [
      buildNote({ text: 'Late in Hawaii', takenAt: `${year - 1}-12-31T23:30:00-10:00` }),
      buildNote({ text: 'Early in Fiji', takenAt: `${year}-01-01T00:30:00+12:00` }),
    ]);
    await renderApp({ user, device });
    await pressTab('Journal');

    await pressButton('Any date');
    await pressButton('Last year');

    await screen.findByText('Late in Hawaii');
    await waitFor(() => expect(screen.queryAllByText('Load older entries').length).toBe(0));
    expect(screen.getByText('23:30')).toBeOnTheScreen();
    expect(screen.queryByText('Early in Fiji')).not.toBeOnTheScreen();
  });

  test('loads the entries after the first page', async () => {
    const notes = Array.from({ length: 25 }, () => buildNote());
    await saveRecords(user, [
      ...notes,
      buildNote({ text: 'Oldest', takenAt: '2020-01-01T08:00:00Z' }),
    ]);
    await renderApp({ user, device });
    await pressTab('Journal');

    await pressButton('Load older entries');

    // The list is virtualized, so its last row is not rendered.
    await waitFor(() =>
      expect(screen.UNSAFE_getByType(HistoryList).props).toHaveProperty(
        'history.items.25.record.text',
        'Oldest',
      ),
    );
  });

  test('refuses an export offline, because it would be partial', async () => {
    await renderApp({ user, device });
    setOnline(device, false);
    await pressTab('Journal');

    await pressButton('Export to a spreadsheet');

    expect(await screen.findByText(/Reconnect to export/)).toBeOnTheScreen();
    expect(device.outputs.sharedFiles).toEqual([]);
  });

  test('deletes only the confirmed entry', async () => {
    await saveRecords(user, [buildNote({ text: 'Obsolete' }), buildNote({ text: 'Still true' })]);
    await renderApp({ user, device });
    await pressTab('Journal');

    await pressButton(/Obsolete/);
    await pressButton('Delete entry');
    await pressButton('Delete');

    await expectServerRecords([{ text: 'Still true' }]);
  });

  test('recovers the edit of an entry that another device deleted', async () => {
    const record = await createRecord(user, buildNote({ text: 'Original' }));
    await renderApp({ user, device });
    await pressTab('Journal');
    await pressButton(/Original/);
    await pressButton('Edit entry');
    await typeText('Note', 'Edited here');
    await syncMutations(user, buildEdit(record, null));

    await saveEntry();
    await pressButton('Save as a new entry');

    await expectServerRecords([{ text: 'Edited here' }]);
  });
});

describe('photo points', () => {
  async function renderWithCachedPhotoPoint() {
    const media = await uploadRecordPhoto(user, randomBytes(64));
    const photo = buildPhoto({ text: 'From the gate', media });
    await createRecord(user, photo);
    const { backend } = await renderApp({ user, device });
    await waitFor(() => expect(countCachedPhotos()).toBe(1));
    return { backend, seriesId: photo.seriesId };
  }

  test('shows the distance and the earlier photo after a cold start offline', async () => {
    await renderWithCachedPhotoPoint();
    device.location.setFix({ position: [-93.52, 42.099] });
    await restartOffline();

    await pressButton(/From the gate/);
    await pressButton('Repeat this photo');

    expect(await screen.findByText('Go 111 m north')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Earlier photo')).toBeOnTheScreen();
  });

  test('adds a repeated photo to the series', async () => {
    const { seriesId } = await renderWithCachedPhotoPoint();
    await pressTab('Journal');
    await pressButton(/From the gate/);

    await pressButton('Repeat this photo');
    await pressButton('Take photo');
    await saveEntry();

    expect(await screen.findByText('Before and after')).toBeOnTheScreen();
    await expectServerRecords([{ seriesId }, { seriesId }]);
  });

  test('deletes cached photos at sign-out', async () => {
    const { backend } = await renderWithCachedPhotoPoint();

    await act(() => signOut(backend.auth));

    await waitFor(() => expect(countCachedPhotos()).toBe(0));
  });
});
