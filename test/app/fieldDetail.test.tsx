import { screen, waitFor } from '@testing-library/react-native';

import type { Snapshot } from '@domain/snapshots/snapshot';
import { DAY_MS } from '@domain/time';

import { buildSnapshots, PARCELS } from '../fixtures/parcels';
import { runWithFault } from '../support/fakeServices';
import { pressButton, renderApp } from '../support/renderApp';
import { storeSnapshots } from '../support/storeFieldData';
import { createTestField } from '../support/testFields';
import { createTestUser } from '../support/testUsers';

// Every longitude of the test field starts with these digits, and no other test's does.
const VEGETATION_OUTAGE = { pathPrefix: '/rap', match: '-96.82', response: { status: 503 } };

/** Opens a field with `snapshots`. The other kinds are `unavailable`, which renders no chart. */
async function openField(snapshots: Snapshot[] = []) {
  const user = await createTestUser();
  const field = await createTestField(user, { name: 'Peña Prairie', center: [-96.825, 42.9] });
  const unavailableSnapshots = buildSnapshots(PARCELS.intactPrairie, { status: 'unavailable' }).map(
    snapshot => ({ ...snapshot, payload: null }),
  );
  await storeSnapshots(field.id, [...unavailableSnapshots, ...snapshots]);
  const { device } = await renderApp({ user });
  await pressButton(/Peña Prairie/);
  return device;
}

test('a failed card keeps its last value with its age until Retry succeeds', async () => {
  const { vegetation } = PARCELS.mojaveDesert;
  await runWithFault(VEGETATION_OUTAGE, async () => {
    await openField(buildSnapshots({ vegetation }, { fetchedAtMs: Date.now() - 2.5 * DAY_MS }));
    await screen.findByText('Couldn’t update vegetation data');
  });
  expect(screen.getByText('Sparse cover, mostly shrubs.')).toBeOnTheScreen();
  expect(screen.getByText('Last loaded 2 days ago')).toBeOnTheScreen();

  await pressButton('Retry vegetation data');

  expect(await screen.findByText('Partial cover, mostly annual plants.')).toBeOnTheScreen();
});

test('shares the field report as a PDF named for the field and the end date', async () => {
  const device = await openField();
  await pressButton(/^Field report/);
  device.inputs.date = new Date(2026, 5, 30);

  await pressButton(/^To: /);
  await pressButton('Share PDF');

  await waitFor(() => expect(device.outputs.sharedFiles).toHaveLength(1));
  const [file] = device.outputs.sharedFiles;
  expect(file?.fileName).toBe('Peña-Prairie-report-2026-06-30.pdf');
  expect(Buffer.from(file?.content ?? '', 'base64').toString('latin1', 0, 5)).toBe('%PDF-');
});
