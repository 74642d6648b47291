import { buildEcoregion } from '@test/fixtures/parcelPayloads';
import { buildSnapshots, PARCELS } from '@test/fixtures/parcels';

import { HOUR_MS, MINUTE_MS } from '../../time';
import type { SnapshotKind } from '../payloads';
import { isRefreshDue } from '../snapshot';

const PRAIRIE = PARCELS.intactPrairie;

test.each<[SnapshotKind, number, boolean]>([
  ['drought', 5.99, false],
  ['drought', 6, true],
  ['air', 0.99, false],
  ['air', 1, true],
  ['soil', 10_000, false],
  ['ecoregion', 10_000, false],
])('isRefreshDue for %s after %d hours is %s', (kind, elapsedHours, expected) => {
  const [snapshot] = buildSnapshots({ [kind]: PRAIRIE[kind] }, { fetchedAtMs: 0 });

  expect(isRefreshDue(snapshot, 1, elapsedHours * HOUR_MS)).toBe(expected);
});

test.each([
  ['US', 1, true],
  ['KE', 359, false],
  ['KE', 360, true],
])(
  'isRefreshDue for a %s ecoregion without stateName after %d minutes is %s',
  (countryCode, elapsedMinutes, expected) => {
    const ecoregion = buildEcoregion({ countryCode, stateName: null });
    const [snapshot] = buildSnapshots({ ecoregion }, { fetchedAtMs: 0 });

    expect(isRefreshDue(snapshot, 1, elapsedMinutes * MINUTE_MS)).toBe(expected);
  },
);

test('a snapshot of another boundary version is due', () => {
  const [snapshot] = buildSnapshots({ soil: PRAIRIE.soil }, { fetchedAtMs: 0 });

  expect(isRefreshDue(snapshot, 2, 0)).toBe(true);
});
