import { randomBytes } from 'node:crypto';

import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { readValuesByPrefix } from '@/platform/storage';
import { getSpeciesName } from '@domain/journal/labels';
import { MODEL_REFUSALS } from '@domain/model/model';

import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { runWithFault } from '../support/fakeServices';
import { openIdentify, waitForOnlyRecord } from '../support/identifySteps';
import { pressButton, pressTab, setOnline } from '../support/renderApp';

async function startBirdCall(device: FakeDevice, durationMs: number) {
  await pressTab('Bird call');
  await pressButton('Start recording');
  act(() => device.audioRecorder.advanceTime(durationMs));
}

test('a retry after a model failure identifies the same photo', async () => {
  const { device } = await openIdentify();
  const photoBytes = randomBytes(63);
  device.inputs.cameraBytes = photoBytes;
  const match = photoBytes.toString('base64');

  await runWithFault({ pathPrefix: '/model', match, response: { status: 429 } }, async () => {
    await pressButton('Take photo');
    await screen.findByText(MODEL_REFUSALS.rateLimited.userMessage);
  });
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Wrong ID' })).toBeVisible();
});

test('a sighting saved offline syncs on reconnect', async () => {
  const { user, device } = await openIdentify();
  await pressButton('Take photo');
  await screen.findByText('New to your Field Dex');

  setOnline(device, false);
  await pressButton(/^Save/);
  await screen.findByText('will join your Field Dex when you reconnect');
  setOnline(device, true);

  expect(getSpeciesName(await waitForOnlyRecord(user, 'sighting'))).toBe('Ohio spiderwort');
});

test('a new species is in the Field Dex offline, before that screen has ever loaded', async () => {
  const { device } = await openIdentify();
  await pressButton('Take photo');
  await pressButton(/^Save/);
  await waitFor(async () => {
    const cachedValues = await readValuesByPrefix(device.storage, 'queryCache/');
    expect(cachedValues).toContainEqual(expect.stringContaining('"firstSightingId"'));
  });

  setOnline(device, false);
  await pressButton('Open Field Dex');

  expect(await screen.findByRole('button', { name: /^Ohio spiderwort, first seen/ })).toBeVisible();
});

test('an offline capture keeps its time and position when it is identified later', async () => {
  const { user, device } = await openIdentify();
  const takenAt = '2026-06-03T07:15:00-04:00';
  device.inputs.libraryPhoto = {
    bytes: device.inputs.cameraBytes,
    takenAt,
    position: [-78.65, 38.1],
  };
  setOnline(device, false);
  await pressButton('Gallery');
  await pressButton('Save to journal');
  await pressButton('Close');
  setOnline(device, true);
  const entry = await waitForOnlyRecord(user, 'photo');

  await pressTab('Journal');
  await pressButton(/^Photo/);
  await pressButton('Identify the species');
  await pressButton(/^Save/);

  expect(await waitForOnlyRecord(user, 'sighting')).toMatchObject({
    id: entry.id,
    takenAt,
    location: { position: [-78.65, 38.1] },
  });
});

test('a gallery photo without EXIF data gets the chosen date and no location', async () => {
  const { user, device } = await openIdentify();
  device.inputs.libraryPhoto = { bytes: randomBytes(64), takenAt: null, position: null };
  device.inputs.date = new Date('2026-05-20T12:00:00Z');

  await pressButton('Gallery');
  await pressButton(/This photo has no date/);
  await pressButton('Identify this photo');
  await pressButton(/^Save/);

  expect(await waitForOnlyRecord(user, 'sighting')).toMatchObject({
    takenAtMs: Date.parse('2026-05-20T12:00:00Z'),
    location: null,
  });
});

test('a position that arrives after the capture is saved with the sighting', async () => {
  const device = createFakeDevice();
  device.location.setFix(null);
  const { user } = await openIdentify(device);
  await pressButton('Take photo');
  await screen.findByLabelText('Your photo');

  act(() => device.location.setFix({ position: [-93.5, 42.2] }));
  await pressButton(/^Save/);

  expect((await waitForOnlyRecord(user, 'sighting')).location?.position).toEqual([-93.5, 42.2]);
});

test('a bird call cannot be stopped before 5 seconds', async () => {
  const { device } = await openIdentify();

  await startBirdCall(device, 4900);

  expect(screen.getByRole('button', { name: 'Stop and identify' })).toBeDisabled();
});

test('a bird call that reaches 30 seconds is saved as the confirmed candidate', async () => {
  const { user, device } = await openIdentify();
  await startBirdCall(device, 30_000);
  const [, secondOption] = await screen.findAllByRole('radio');
  if (!secondOption) throw new Error('Expected at least two candidates');

  fireEvent.press(secondOption);
  const confirmedName = within(secondOption).getAllByText(/\w/)[0]?.children[0];
  await pressButton(/^Confirm/);

  expect(getSpeciesName(await waitForOnlyRecord(user, 'sighting'))).toBe(confirmedName);
});

test('a bird call whose candidates are all rejected can be kept as an audio entry', async () => {
  const { user, device } = await openIdentify();
  await startBirdCall(device, 6000);
  await pressButton('Stop and identify');

  await pressButton('None of these');
  await pressButton('Save to journal');

  expect((await waitForOnlyRecord(user, 'audio')).media?.durationMs).toBe(6000);
});
