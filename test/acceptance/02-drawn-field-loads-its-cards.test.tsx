import { screen, waitFor } from '@testing-library/react-native';

import { SNAPSHOT_KINDS } from '@domain/snapshots/kinds';

import { pressMap } from '../fakes/FakeMapView';
import { listSquareCorners } from '../support/boundaryFiles';
import { saveFieldAs } from '../support/mapEditor';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestUser } from '../support/testUsers';

/** Each card's first request starts its own emulator process. */
const INGESTION_TIMEOUT_MS = 90_000;

test('a drawn field appears with its area, and its cards go from loading to values', async () => {
  await renderApp({ user: await createTestUser() });

  await pressButton('Draw on the map');
  await pressMap(...listSquareCorners(400));
  await saveFieldAs('North Meadow');

  expect(await screen.findAllByText('Loading…')).not.toHaveLength(0);
  await waitFor(
    () => expect(screen.getAllByLabelText(/ details$/)).toHaveLength(SNAPSHOT_KINDS.length),
    { timeout: INGESTION_TIMEOUT_MS, interval: 500 },
  );

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /North Meadow/ })).toHaveTextContent(/16\.0 ha/);
});
