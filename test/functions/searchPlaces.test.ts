import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { PLACE_SEARCH_REFUSALS, searchPlacesContract } from '@domain/fields/placeSearch';
import { reserveRequestSlot } from '@functions/providers/nominatim/requestSlot';

import { setQuotaUsage } from '../support/dailyQuotas';
import { overrideSettings } from '../support/fakeServices';
import { runWithLocalServer } from '../support/localServer';
import { expectRefusal } from '../support/refusals';
import { createTestUser, createUniqueName } from '../support/testUsers';

const FIXED_TIME_CONTEXT = { ...createDevDependencies(), getNowMs: () => 0 };

async function searchAt(baseUrl: string, query = createUniqueName()) {
  const overrides = overrideSettings({ NOMINATIM_BASE_URL: baseUrl });
  return invokeCallable(await createTestUser(), searchPlacesContract, { query }, overrides);
}

function reserveSlots(slotCount: number) {
  const baseUrl = createUniqueName();
  return Promise.all(
    Array.from({ length: slotCount }, () => reserveRequestSlot(FIXED_TIME_CONTEXT, baseUrl)),
  );
}

test('converts a Nominatim result to a name, an address and bounds', async () => {
  const result = { display_name: '12, Mill Lane, Ames', boundingbox: ['42', '42.1', '-94', '-93'] };

  const places = await runWithLocalServer(
    (_request, response) => response.json([result]),
    searchAt,
  );

  expect(places).toEqual([{ name: '12 Mill Lane', address: 'Ames', bounds: [-94, 42, -93, 42.1] }]);
});

test('sends one request for queries that differ in case and whitespace', async () => {
  const query = createUniqueName();
  const receivedQueries: unknown[] = [];

  await runWithLocalServer(
    (request, response) => {
      receivedQueries.push(request.query.q);
      response.json([]);
    },
    async baseUrl => {
      await searchAt(baseUrl, `${query} & sons`);
      await searchAt(baseUrl, ` ${query.toUpperCase()}  & Sons`);
    },
  );

  expect(receivedQueries).toEqual([`${query} & sons`]);
});

test('reports a provider failure instead of an empty result', async () => {
  const call = runWithLocalServer((_request, response) => response.sendStatus(503), searchAt);

  await expectRefusal(call, PLACE_SEARCH_REFUSALS.unavailable);
});

test('refuses the 201st search of a day', async () => {
  const user = await createTestUser();
  await setQuotaUsage(user, 'placeSearches', 200);

  const call = invokeCallable(user, searchPlacesContract, { query: 'Ames' });

  await expectRefusal(call, PLACE_SEARCH_REFUSALS.dailyLimit);
});

test('spaces concurrent requests 1.1 s apart', async () => {
  expect(new Set(await reserveSlots(3))).toEqual(new Set([0, 1100, 2200]));
});

test('refuses a request that would wait more than 5 s', async () => {
  await expect(reserveSlots(6)).rejects.toMatchObject({ failureCause: 'rate_limited' });
});
