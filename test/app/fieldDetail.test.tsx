import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { invokeCallable } from '@dev/functions/invokeCallable';
import { updateFieldContract } from '@domain/fields/fieldContracts';
import type { Snapshot } from '@domain/snapshots/snapshot';
import { DAY_MS, HOUR_MS } from '@domain/time';

import { buildSnapshots, PARCELS } from '../fixtures/parcels';
import { runWithFault } from '../support/fakeServices';
import { pressButton, renderApp, setOnline } from '../support/renderApp';
import { storeSnapshots } from '../support/storeFieldData';
import { createTestField, encodeSquare } from '../support/testFields';
import { createTestUser } from '../support/testUsers';

// Every longitude of the test field starts with these digits, and no other test's does.
const VEGETATION_OUTAGE = { pathPrefix: '/rap', match: '-96.82', response: { status: 503 } };

/** The fake provider reports no desert at the test field, so a refresh removes this sentence. */
const STALE_SENTENCE = 'Sparse cover, mostly shrubs.';

const isStaleValueShown = () => screen.queryByText(STALE_SENTENCE) !== null;

function buildStaleVegetation(ageMs: number): Snapshot[] {
  const { vegetation } = PARCELS.mojaveDesert;
  return buildSnapshots({ vegetation }, { fetchedAtMs: Date.now() - ageMs });
}

/** Opens a field whose snapshots are current, except for `replacements`. */
async function openField(replacements: Snapshot[] = []) {
  const user = await createTestUser();
  const field = await createTestField(user, { name: 'Peña Prairie', center: [-96.825, 42.9] });
  await storeSnapshots(field.id, [...buildSnapshots(PARCELS.intactPrairie), ...replacements]);
  const { device } = await renderApp({ user });
  await pressButton(/Peña Prairie/);
  await screen.findByText('Central Tallgrass prairie');
  return { device, field, user };
}

test('Refresh says when the land data is already current', async () => {
  await openField();

  await pressButton('Refresh');

  expect(await screen.findByText('Land data is already current.')).toBeOnTheScreen();
});

test('a failed card keeps its last value with its age until Retry succeeds', async () => {
  await runWithFault(VEGETATION_OUTAGE, async () => {
    await openField(buildStaleVegetation(2.5 * DAY_MS));
    await screen.findByText('Couldn’t update vegetation data');
  });
  expect(screen.getByText(STALE_SENTENCE)).toBeOnTheScreen();
  expect(screen.getByText('Last loaded 2 days ago')).toBeOnTheScreen();

  await pressButton('Retry vegetation data');

  await waitFor(() => expect(isStaleValueShown()).toBe(false));
});

test('a card that is stale offline shows its age and refreshes on reconnect', async () => {
  const { device, field } = await openField();
  await storeSnapshots(field.id, buildStaleVegetation(7.5 * HOUR_MS));
  await screen.findByText(STALE_SENTENCE);
  setOnline(device, false);
  expect(screen.getByText('Offline · saved 7 h ago')).toBeOnTheScreen();

  setOnline(device, true);

  await waitFor(() => expect(isStaleValueShown()).toBe(false));
});

test('a stale card refreshes when the app returns to the foreground', async () => {
  const { field } = await openField();
  act(() => focusManager.setFocused(false));
  await storeSnapshots(field.id, buildStaleVegetation(7.5 * HOUR_MS));
  await screen.findByText(STALE_SENTENCE);

  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(isStaleValueShown()).toBe(false));
});

test('a boundary edit loads the cards for the new boundary', async () => {
  const { field, user } = await openField();
  const encodedPolygon = encodeSquare({ center: [-113, 33] });

  await invokeCallable(user, updateFieldContract, {
    fieldId: field.id,
    name: null,
    encodedPolygon,
  });

  expect(await screen.findByText('Extreme drought')).toBeOnTheScreen();
});

test('shares the field report as a PDF named for the field and the end date', async () => {
  const { device } = await openField();
  await pressButton(/^Field report/);
  device.inputs.date = new Date(2026, 5, 30);

  await pressButton(/^To: /);
  await pressButton('Share PDF');

  await waitFor(() => expect(device.outputs.sharedFiles).toHaveLength(1));
  const [file] = device.outputs.sharedFiles;
  expect(file?.fileName).toBe('Peña-Prairie-report-2026-06-30.pdf');
  expect(Buffer.from(file?.content ?? '', 'base64').toString('latin1', 0, 5)).toBe('%PDF-');
});
