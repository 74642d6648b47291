import { randomBytes } from 'node:crypto';

import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildPolygon, buildSquareOffsets } from '@dev/samples/samplePolygons';
import type { Field } from '@domain/fields/field';
import { encodePolygon } from '@domain/geo/polygonEncoding';
import { createFakeDevice, type FakeDevice } from '@test/fakes/fakeDevice';
import { pressMap } from '@test/fakes/FakeMapView';
import { renderRecordEditor } from '@test/support/renderRecordEditor';

import type { JournalOutbox } from '../../../services/journalOutbox';

const DRAFT_KEY = 'users/author/journal/v1/drafts/record';
const FIELD: Field = {
  id: 'field',
  ownerId: 'author',
  memberIds: ['author'],
  name: 'North Meadow',
  encodedOutline: encodePolygon(buildPolygon([-93.52, 42.1], buildSquareOffsets(400))),
  areaHa: 16,
  centroid: [-93.52, 42.1],
  bounds: [-93.523, 42.098, -93.517, 42.102],
  boundaryVersion: 1,
  bestUse: null,
  lastIngestAtMs: null,
  createdAtMs: 0,
};

let device: FakeDevice;

beforeEach(() => {
  device = createFakeDevice();
  focusManager.setFocused(true);
});

async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

function expectSavedContent(outbox: JournalOutbox, content: object) {
  return waitFor(() => expect(outbox.getItems()).toMatchObject([{ payload: { content } }]));
}

function listDraftFiles() {
  return [...device.files.bytesByUri.keys()].filter(uri => uri.includes(DRAFT_KEY));
}

describe('location', () => {
  test('stores the GPS position with its accuracy', async () => {
    const outbox = await renderRecordEditor(device, 'note');
    await screen.findByText('GPS, within 5 m');

    await typeText('Note', 'Gate is open');
    await pressButton('Save');

    await expectSavedContent(outbox, { location: { position: [-93.52, 42.1], accuracyMeters: 5 } });
  });

  test('selects the field that contains the position', async () => {
    const outbox = await renderRecordEditor(device, 'note', [FIELD]);
    await screen.findByText('Suggested by location');

    await typeText('Note', 'Gate is open');
    await pressButton('Save');

    await expectSavedContent(outbox, { fieldId: 'field' });
  });

  test('accepts a position from the map while the permission is denied', async () => {
    device.permissions.statuses.location = 'blocked';
    await renderRecordEditor(device, 'note');

    await pressButton(/Location access is off/);
    await pressButton('Choose on the map');
    await pressMap([35.95, -0.33]);
    await pressButton('Use this location');

    expect(await screen.findByText('-0.33000, 35.95000')).toBeOnTheScreen();
  });
});

describe('gallery photo', () => {
  test('takes its time and position from EXIF', async () => {
    const takenAt = '2025-05-01T08:00:00+02:00';
    device.inputs.libraryPhoto = { bytes: randomBytes(64), takenAt, position: [9, 50.6] };
    const outbox = await renderRecordEditor(device, 'photo');

    await pressButton('Gallery');
    await pressButton('Save');

    await expectSavedContent(outbox, { takenAt, location: { position: [9, 50.6] } });
  });

  test('without EXIF requires a date', async () => {
    device.inputs.libraryPhoto = { bytes: randomBytes(64), takenAt: null, position: null };
    await renderRecordEditor(device, 'photo');

    await pressButton('Gallery');
    await pressButton('Save');

    expect(await screen.findByRole('alert', { name: /This photo has no date/ })).toBeOnTheScreen();
  });

  test('without EXIF does not take the position of the device', async () => {
    device.inputs.libraryPhoto = { bytes: randomBytes(64), takenAt: null, position: null };
    await renderRecordEditor(device, 'photo');

    await pressButton('Gallery');

    expect(await screen.findByText('No location')).toBeOnTheScreen();
  });
});

describe('capture', () => {
  test('deactivates the camera in the background', async () => {
    await renderRecordEditor(device, 'photo');
    await screen.findByTestId('active-camera');

    act(() => focusManager.setFocused(false));

    expect(screen.getByTestId('inactive-camera')).toBeOnTheScreen();
  });

  test('reports a recording for which the recorder wrote no file', async () => {
    device.audioRecorder.isFileMissing = true;
    await renderRecordEditor(device, 'audio');

    await pressButton('Start recording');
    await pressButton('Stop recording');

    expect(await screen.findByText(/didn’t save that recording/)).toBeOnTheScreen();
  });

  test('deletes the file of a removed photo when the empty editor closes', async () => {
    await renderRecordEditor(device, 'planting');
    await pressButton('Add a photo');
    await pressButton('Take photo');
    await pressButton('Remove photo');

    await pressButton('Back');

    expect(listDraftFiles()).toEqual([]);
  });
});

describe('full disk', () => {
  test('shows the error beside the typed text', async () => {
    await renderRecordEditor(device, 'note');
    device.storage.isFull = true;

    await typeText('Note', 'Do not lose this');
    await pressButton('Save');

    expect(await screen.findByText(/storage may be full/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Do not lose this')).toBeOnTheScreen();
  });

  test('saves a photo from its temporary file once space is available', async () => {
    device.files.isFull = true;
    const outbox = await renderRecordEditor(device, 'photo');
    await pressButton('Take photo');
    await screen.findByLabelText('Your photo');
    device.files.isFull = false;

    await pressButton('Save');

    await expectSavedContent(outbox, { media: { sizeBytes: 64 } });
  });

  test('stores the draft without the photo that could not be copied', async () => {
    device.files.isFull = true;
    await renderRecordEditor(device, 'photo');
    await pressButton('Take photo');

    await typeText('Note (optional)', 'North gate');

    expect(JSON.parse(device.storage.values.get(DRAFT_KEY) ?? '')).toMatchObject({
      text: 'North gate',
      media: null,
    });
  });
});
