import { randomUUID } from 'node:crypto';

import { range } from 'd3-array';
import type { RequestHandler } from 'express';

import { readDevAddresses } from '@dev/addresses';
import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { hashToUnit } from '@dev/random';
import type { SnapshotKind } from '@domain/snapshots/payloads';
import { HOUR_MS } from '@domain/time';
import type { ProviderContext } from '@functions/providers/providerContext';
import { createSourceSignal } from '@functions/providers/timeouts';
import { fetchNationalIncidents } from '@functions/providers/wfigs/nationalIncidents';
import { fetchLandData } from '@functions/snapshots/fetchLandData';
import { overrideSettings } from '@test/support/fakeServices';
import { buildSquareParcel, NJORO_PARCEL, respondWith } from '@test/support/landProviders';
import { runWithLocalServer } from '@test/support/localServer';

/** The unique path gives `operation` its own entries in the Firestore cache. */
function runWithCache<Result>(
  settingName: string,
  handler: RequestHandler,
  operation: (context: ProviderContext) => Promise<Result>,
) {
  return runWithLocalServer(handler, baseUrl =>
    operation({
      ...createDevDependencies(),
      ...overrideSettings({ [settingName]: `${baseUrl}/${randomUUID()}` }),
    }),
  );
}

function redirectToFake(fakePath: string): RequestHandler {
  return (request, response) =>
    response.redirect(
      307,
      request.url.replace(/^\/[\w-]+/, readDevAddresses().servicesUrl + fakePath),
    );
}

test.each<[SnapshotKind, string, string]>([
  ['solar', 'POWER_BASE_URL', '/power'],
  ['drought', 'POWER_BASE_URL', '/power'],
  ['air', 'OPEN_METEO_URL', '/open-meteo'],
  ['water', 'OVERPASS_URL', '/overpass'],
  ['ecoregion', 'RESOLVE_LAYER_URL', '/resolve'],
])('neighboring fields share one %s request', async (kind, settingName, fakePath) => {
  const handler = jest.fn(redirectToFake(fakePath));

  await runWithCache(settingName, handler, async context => {
    await fetchLandData(context, kind, buildSquareParcel([35.92, -0.33]), createSourceSignal());
    await fetchLandData(context, kind, buildSquareParcel([35.922, -0.33]), createSourceSignal());
  });

  expect(handler).toHaveBeenCalledTimes(1);
});

test('fields on two continents share a global fire file that exceeds one document', async () => {
  // These rows compress to more than 1 MiB.
  const rows = range(130_000).map(index => {
    const getValue = (column: number, limit: number) => hashToUnit(index, column) * limit;
    const time = `1${Math.floor(getValue(2, 10))}${10 + Math.floor(getValue(3, 50))}`;
    return [getValue(0, 100) - 40, getValue(1, 360) - 180, '2027-01-07', time, getValue(4, 90)];
  });
  const csv = ['latitude,longitude,acq_date,acq_time,frp', ...rows].join('\n');
  const handler = jest.fn(redirectToFake('/firms')).mockImplementationOnce(respondWith(csv));
  const { signal } = new AbortController();

  const result = await runWithCache('FIRMS_BASE_URL', handler, async context => {
    await fetchLandData(context, 'fire', NJORO_PARCEL, signal);
    return fetchLandData(context, 'fire', buildSquareParcel([9, 50.6]), signal);
  });

  expect(result.status).toBe('ok');
  expect(handler).toHaveBeenCalledTimes(2); // One file per satellite
});

describe('while WFIGS is over its quota', () => {
  const CACHED_AT_MS = Date.UTC(2027, 0, 7);

  function fetchIncidentsAfter(elapsedMs: number) {
    const handler = jest.fn(redirectToFake('/wfigs'));
    return runWithCache('WFIGS_BASE_URL', handler, async context => {
      const fetchIncidentsAt = (nowMs: number) =>
        fetchNationalIncidents({ ...context, getNowMs: () => nowMs }, createSourceSignal());
      await fetchIncidentsAt(CACHED_AT_MS);
      handler.mockImplementation(respondWith({ error: { code: 429, message: 'Quota' } }));
      return fetchIncidentsAt(CACHED_AT_MS + elapsedMs);
    });
  }

  test('a cache entry aged one hour is served with its retrieval time', async () => {
    expect((await fetchIncidentsAfter(HOUR_MS)).retrievedAtMs).toBe(CACHED_AT_MS);
  });

  test('a cache entry aged four hours is not served', async () => {
    await expect(fetchIncidentsAfter(4 * HOUR_MS)).rejects.toMatchObject({
      failureCause: 'rate_limited',
    });
  });
});
