import type { PayloadByKind } from '@domain/snapshots/payloads';
import { buildFire, buildHeatCluster, buildIncident } from '@test/fixtures/parcelPayloads';

import { listFireEvents } from '../kinds/fireEvents';

function listCategoryLabels(fire: PayloadByKind['fire']): string[] {
  return listFireEvents(fire, 'metric').map(event => event.category.label);
}

test('lists an active wildfire before a nearer heat cluster', () => {
  const fire = buildFire(
    [buildIncident({ distanceMeters: 30_000 })],
    [buildHeatCluster({ distanceMeters: 9000 })],
  );

  expect(listCategoryLabels(fire)).toEqual(['Wildfire', 'Unconfirmed heat']);
});

test('lists a new heat cluster before a nearer inactive wildfire', () => {
  const fire = buildFire(
    [buildIncident({ isActive: false, distanceMeters: 2000 })],
    [buildHeatCluster({ distanceMeters: 9000 })],
  );

  expect(listCategoryLabels(fire)).toEqual(['Unconfirmed heat', 'No longer active']);
});
