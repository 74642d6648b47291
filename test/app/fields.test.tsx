import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSquareOffsets } from '@dev/samples/samplePolygons';
import { parseBoundaryFile } from '@domain/boundary';

import type { FakeDevice } from '../fakes/fakeDevice';
import { findMapProps, pressMap } from '../fakes/FakeMapView';
import {
  buildSquare,
  formatPlacemark,
  requireBoundary,
  TEST_CENTER,
} from '../support/boundaryFiles';
import { saveFieldAs, uploadKml } from '../support/mapEditor';
import { pressButton, renderApp, setOnline, typeText } from '../support/renderApp';
import { closePath, simulateWalk } from '../support/simulatedWalk';
import { createTestField, listOwnedFields } from '../support/testFields';
import { createTestUser } from '../support/testUsers';

const SEARCH_LABEL = 'Search for a place or coordinates';

async function openEditor(buttonName: string) {
  const user = await createTestUser();
  const { device } = await renderApp({ user });
  await pressButton(buttonName);
  return { user, device };
}

async function startWalk() {
  const { device } = await openEditor('Walk the boundary');
  await screen.findByText(/^GPS ±/);
  await pressButton('Start walking');
  return device;
}

function walkAroundSquare(device: FakeDevice) {
  const path = closePath(buildSquareOffsets(200));
  const fixes = simulateWalk(path, { intervalSeconds: 5, startMs: Date.now() });
  act(() => fixes.forEach(device.location.setFix));
}

describe('Map Editor', () => {
  test('pasted coordinates move the map with no connection', async () => {
    const { device } = await openEditor('Draw on the map');
    setOnline(device, false);

    await typeText(SEARCH_LABEL, `0°19'48"S 35°57'00"E`);
    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');

    const { camera } = await findMapProps();
    expect(camera.center).toEqual([expect.closeTo(35.95), expect.closeTo(-0.33)]);
  });

  test('a pin saved offline becomes a field after a restart and reconnection', async () => {
    const { user, device } = await openEditor('Drop a pin');
    setOnline(device, false);
    await pressMap(TEST_CENTER);
    await saveFieldAs('Pond');
    await screen.findByText('Pending');

    await renderApp({ device });
    await screen.findByText('Pending');
    setOnline(device, true);

    await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
    expect(await listOwnedFields(user)).toMatchObject([{ name: 'Pond' }]);
  });

  test('offers the next polygon of a file as another field', async () => {
    const user = await createTestUser();
    const { device } = await renderApp({ user });
    const names = ['North', 'South', 'East'];
    await uploadKml(
      device,
      names.map(name => formatPlacemark(buildSquare(200), name)),
    );

    for (const caption of [/^Boundary 1/, /^Boundary 2/]) {
      await screen.findByText(caption);
      await pressButton('Continue');
      await pressButton('Save field');
      await pressButton('Show the next one');
    }

    expect(await listOwnedFields(user)).toMatchObject([{ name: 'North' }, { name: 'South' }]);
  });
});

describe('Walk', () => {
  test('an offline walk survives a restart and finishes in Draw', async () => {
    const device = await startWalk();
    setOnline(device, false);
    walkAroundSquare(device);

    await renderApp({ device });
    await pressButton(/^New field/);
    await pressButton('Finish');

    expect(screen.getByRole('tab', { name: 'Draw' })).toBeSelected();
    expect(screen.getByText('4.0 ha')).toBeOnTheScreen();
  });

  test('holds the wake lock only while recording', async () => {
    const device = await startWalk();
    expect(device.outputs.wakeLockCount).toBe(1);

    await pressButton('Pause');

    expect(device.outputs.wakeLockCount).toBe(0);
  });

  test('records nothing while paused', async () => {
    const device = await startWalk();
    await pressButton('Pause');

    walkAroundSquare(device);

    expect(screen.queryByText('4.0 ha')).not.toBeOnTheScreen();
  });
});

test('a KML file shared offline has the area of the field', async () => {
  const user = await createTestUser();
  await createTestField(user, { name: 'North Meadow' });
  const { device } = await renderApp({ user });
  await screen.findByText('North Meadow');
  setOnline(device, false);
  await pressButton(/North Meadow/);
  await pressButton('Field actions');
  await pressButton('Share boundary');

  await pressButton(/^KML/);

  await waitFor(() => expect(device.outputs.sharedFiles).toHaveLength(1));
  const bytes = Buffer.from(device.outputs.sharedFiles[0]?.content ?? '');
  expect(requireBoundary(parseBoundaryFile(bytes)).areaHa).toBeCloseTo(16, 3);
});
