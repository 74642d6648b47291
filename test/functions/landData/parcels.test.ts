import { buildPolygon, buildSquareOffsets } from '@dev/samples/samplePolygons';
import { createPolygon } from '@domain/geo/polygon';
import type { Position } from '@domain/geo/position';
import { computeScores } from '@domain/scores/computeScores';
import { SNAPSHOT_KINDS } from '@domain/snapshots/kinds';
import { PAYLOAD_SCHEMAS, type SnapshotKind } from '@domain/snapshots/payloads';
import type { LandData } from '@domain/snapshots/snapshot';
import type { Parcel } from '@functions/providers/parcel';
import type { ProviderContext } from '@functions/providers/providerContext';
import { findTerritory } from '@functions/providers/region/territory';
import { createSourceSignal } from '@functions/providers/timeouts';
import { fetchLandData } from '@functions/snapshots/fetchLandData';
import {
  buildParcel,
  buildSquareParcel,
  createProviderContext,
  KONZA_PARCEL,
  respondWith,
  runAdapter,
} from '@test/support/landProviders';

const IOWA: Position = [-93.52, 42.1];
const OUTSIDE_US_STATUSES = { vegetation: 'unavailable', soil: 'unavailable' };

/** Returns the status of each kind that has no valid payload for `parcel`. */
async function listMissingCards(context: ProviderContext, parcel: Parcel) {
  const statusByKind: Partial<Record<SnapshotKind, string>> = {};
  await Promise.all(
    SNAPSHOT_KINDS.map(async kind => {
      const result = await fetchLandData(context, kind, parcel, createSourceSignal());
      if (result.status === 'ok') PAYLOAD_SCHEMAS[kind].parse(result.payload);
      else statusByKind[kind] = result.status;
    }),
  );
  return statusByKind;
}

async function fetchAllPayloads(parcel: Parcel): Promise<LandData> {
  const context = createProviderContext();
  const entries = await Promise.all(
    SNAPSHOT_KINDS.map(async kind => {
      const result = await fetchLandData(context, kind, parcel, createSourceSignal());
      return [kind, result.status === 'ok' ? result.payload : undefined] as const;
    }),
  );
  return Object.fromEntries(entries);
}

test.each([
  ['0.01 ha', buildSquareParcel(IOWA, 10)],
  ['10,000 ha', buildSquareParcel(IOWA, 10_000)],
  [
    'two holes',
    buildParcel(
      buildPolygon(
        IOWA,
        buildSquareOffsets(900),
        buildSquareOffsets(200),
        buildSquareOffsets(100, [300, 300]),
      ),
    ),
  ],
  [
    'a diagonal of 130 km',
    buildParcel(
      createPolygon([
        [
          [-94, 42],
          [-93.9999, 42],
          [-93, 43],
        ],
      ]),
    ),
  ],
])('a US parcel with %s gets every card', async (_shape, parcel) => {
  expect(await listMissingCards(createProviderContext(), parcel)).toEqual({});
});

test.each<[string, Position]>([
  ['in Kenya', [35.95, -0.33]],
  ['in Germany, on the corner of four land cover tiles', [9, 51]],
  ['in Fiji, across the antimeridian', [179.994, -16.8]],
])('a parcel %s gets every card but vegetation and soil', async (_location, center) => {
  const missingCards = await listMissingCards(
    createProviderContext(),
    buildSquareParcel(center, 2000),
  );

  expect(missingCards).toEqual(OUTSIDE_US_STATUSES);
});

test.each<[string, Position]>([
  ['Kenya', [35.95, -0.33]],
  ['Germany', [9.1, 50.6]],
])('a parcel in %s gets six scores', async (_country, center) => {
  const scores = computeScores(await fetchAllPayloads(buildSquareParcel(center)));

  expect(scores.filter(({ score }) => score !== null)).toHaveLength(6);
});

test('every card loads while the geocoder responds with HTTP 500', async () => {
  const outage = respondWith('', 500);

  expect(await runAdapter(listMissingCards, KONZA_PARCEL, 'GBIF_GEOCODER_URL', outage)).toEqual({});
});

test.each<[string, string, Position]>([
  ['Detroit', 'contiguous_us', [-83.05, 42.34]],
  ['Key West', 'contiguous_us', [-81.78, 24.55]],
  ['Windsor, Ontario', 'other', [-83.03, 42.3]],
  ['Ciudad Juárez', 'other', [-106.45, 31.7]],
  ['Anchorage', 'alaska', [-149.9, 61.2]],
  ['Honolulu', 'hawaii', [-157.8, 21.3]],
  ['San Juan', 'puerto_rico', [-66.1, 18.4]],
])('the territory of %s is %s', async (_name, expectedTerritory, position) => {
  expect(await findTerritory(position)).toBe(expectedTerritory);
});
