import { QueryClient } from '@tanstack/react-query';

import { getSpeciesDescriptionQueryKey, getUserQueryKey } from '@/api/queryKeys';
import { createFakeStorage } from '@test/fakes/fakeStorage';

import { PERSISTED_QUERY_OPTIONS, persistQueries, restoreQueries } from '../queryPersistence';

async function startClient(storage = createFakeStorage()) {
  const queryClient = new QueryClient({ defaultOptions: { queries: PERSISTED_QUERY_OPTIONS } });
  persistQueries(queryClient, storage, 'robin');
  await restoreQueries(queryClient, storage, 'robin');
  return { queryClient, storage };
}

test('equal data within a minute is written once', async () => {
  const { queryClient, storage } = await startClient();
  const setItem = jest.spyOn(storage, 'setItem');

  queryClient.setQueryData(['fields'], [{ name: 'Bog' }], { updatedAt: 1000 });
  queryClient.setQueryData(['fields'], [{ name: 'Bog' }], { updatedAt: 60_999 });

  expect(setItem).toHaveBeenCalledTimes(1);
});

test('equal data after a minute renews the stored update time', async () => {
  const { queryClient, storage } = await startClient();

  queryClient.setQueryData(['fields'], [{ name: 'Bog' }], { updatedAt: 1000 });
  queryClient.setQueryData(['fields'], [{ name: 'Bog' }], { updatedAt: 61_000 });

  const restarted = await startClient(storage);
  expect(restarted.queryClient.getQueryState(['fields'])?.dataUpdatedAt).toBe(61_000);
});

test('changed data is written at once', async () => {
  const { queryClient, storage } = await startClient();

  queryClient.setQueryData(['fields'], [{ name: 'Bog' }]);
  queryClient.setQueryData(['fields'], [{ name: 'Fen' }]);

  const restarted = await startClient(storage);
  expect(restarted.queryClient.getQueryData(['fields'])).toEqual([{ name: 'Fen' }]);
});

test('a query that grows past 2 MB of UTF-8 leaves the storage', async () => {
  const { queryClient, storage } = await startClient();

  queryClient.setQueryData(['notes'], '草');
  queryClient.setQueryData(['notes'], '草'.repeat(700_000));

  expect(storage.values.size).toBe(0);
});

test('more queries than SQLite reads in one statement are restored', async () => {
  const { queryClient, storage } = await startClient();

  for (let index = 0; index < 1200; index++) queryClient.setQueryData(['species', index], index);

  const restarted = await startClient(storage);
  expect(restarted.queryClient.getQueryCache().getAll()).toHaveLength(1200);
});

test('a restart evicts the oldest species description above 200 from the storage', async () => {
  const { queryClient, storage } = await startClient();
  for (let index = 1; index <= 201; index++) {
    const queryKey = getSpeciesDescriptionQueryKey(`Species ${index}`);
    queryClient.setQueryData(queryKey, 'description', { updatedAt: index });
  }
  const previousKeys = await storage.getAllKeys();

  await startClient(storage);

  expect(previousKeys.filter(key => !storage.values.has(key))).toEqual([
    'queryCache/v1/robin/["speciesDescription","Species 1"]',
  ]);
});

test('a restart keeps the profile of the signed-in user when it is the oldest', async () => {
  const { queryClient, storage } = await startClient();
  queryClient.setQueryData(getUserQueryKey('robin'), 'Robin', { updatedAt: 1 });
  for (let index = 0; index < 200; index++) {
    queryClient.setQueryData(getUserQueryKey(`user${index}`), 'Sam');
  }

  const restarted = await startClient(storage);

  expect(restarted.queryClient.getQueryData(getUserQueryKey('robin'))).toBe('Robin');
});
