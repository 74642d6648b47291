import { randomBytes } from 'node:crypto';

import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { HistoryList } from '@/features/journal/components/history/HistoryList';
import { saveRecords, uploadRecordPhoto } from '@dev/functions/saveRecords';

import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { pressMap } from '../fakes/FakeMapView';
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
import { createTestField } from '../support/testFields';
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
  test('stores the GPS accuracy and suggests the field that contains the position', async () => {
    const field = await createTestField(user);
    await renderApp({ user, device });
    await openEditor('Note');
    await screen.findByText('Suggested by location');

    await typeText('Note', 'Gate is open');
    await saveEntry();

    await expectServerRecords([
      { fieldId: field.id, location: { position: [-93.52, 42.1], accuracyMeters: 5 } },
    ]);
  });

  test('accepts a position from the map while location is denied', async () => {
    device.permissions.statuses.location = 'blocked';
    await renderApp({ user, device });
    await openEditor('Note');

    await pressButton(/Location access is off/);
    await pressButton('Choose on the map');
    await pressMap([35.95, -0.33]);
    await pressButton('Use this location');

    expect(await screen.findByText('-0.33000, 35.95000')).toBeOnTheScreen();
  });

  test('takes the time and position of a gallery photo from EXIF', async () => {
    const takenAt = '2025-05-01T08:00:00+02:00';
    device.inputs.libraryPhoto = { bytes: randomBytes(64), takenAt, position: [9, 50.6] };
    await renderApp({ user, device });
    await openEditor('Photo');

    await pressButton('Gallery');
    await saveEntry();

    await expectServerRecords([{ takenAt, location: { position: [9, 50.6] } }]);
  });

  test('gives a gallery photo without EXIF neither the current time nor position', async () => {
    device.inputs.libraryPhoto = { bytes: randomBytes(64), takenAt: null, position: null };
    await renderApp({ user, device });
    await openEditor('Photo');

    await pressButton('Gallery');
    await pressButton('Save');

    expect(await screen.findByRole('alert', { name: /This photo has no date/ })).toBeOnTheScreen();
    expect(screen.getByText('No location')).toBeOnTheScreen();
  });

  test('deactivates the camera in the background', async () => {
    await renderApp({ user, device });
    await openEditor('Photo');
    await screen.findByTestId('active-camera');

    act(() => focusManager.setFocused(false));
    const inactiveCameraCount = screen.queryAllByTestId('inactive-camera').length;
    act(() => focusManager.setFocused(true));

    expect(inactiveCameraCount).toBe(1);
  });

  test('reports a recording for which the phone wrote no file', async () => {
    device.audioRecorder.isFileMissing = true;
    await renderApp({ user, device });
    await openEditor('Audio');

    await pressButton('Start recording');
    await pressButton('Stop recording');

    expect(await screen.findByText(/didn’t save that recording/)).toBeOnTheScreen();
  });

  test('restores a draft with its photo after the app is killed', async () => {
    await renderApp({ user, device });
    await openEditor('Photo');
    await pressButton('Take photo');
    await typeText('Note (optional)', 'Half a thought');

    await restartOffline();
    await pressButton(/Continue your draft/);
    await saveEntry();
    setOnline(device, true);

    await expectServerRecords([{ text: 'Half a thought', media: { sizeBytes: 64 } }]);
    expect(screen.queryByText('Continue your draft')).not.toBeOnTheScreen();
  });

  test('explains a full disk and keeps the typed text', async () => {
    await renderApp({ user, device });
    await openEditor('Note');
    device.storage.isFull = true;

    await typeText('Note', 'Do not lose this');
    await pressButton('Save');

    expect(await screen.findByText(/storage may be full/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Do not lose this')).toBeOnTheScreen();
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
