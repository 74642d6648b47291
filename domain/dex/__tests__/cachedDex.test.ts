import { buildTestDexEntry } from '@test/fixtures/dexEntries';

import { updateCachedDex } from '../cachedDex';
import type { DexEntry } from '../dexEntry';

const OAK = buildTestDexEntry('Quercus alba');
const MAPLE = buildTestDexEntry('Acer saccharum');
const REDBUD = buildTestDexEntry('Cercis canadensis');

/** `storedEntries` is newest first. */
function createFakeReader(storedEntries: DexEntry[]) {
  return {
    fetchNewest: (entryCount: number) => Promise.resolve(storedEntries.slice(0, entryCount)),
    fetchAll: jest.fn(() => Promise.resolve(storedEntries)),
  };
}

test.each([
  ['an empty cache', [], [MAPLE, OAK]],
  ['an addition', [OAK], [MAPLE, OAK]],
  ['a backdated addition', [OAK, MAPLE], [MAPLE, OAK, REDBUD]],
  ['a deletion', [OAK, MAPLE], [OAK]],
  ['a deletion and two additions', [OAK], [REDBUD, MAPLE]],
])('returns the stored entries after %s', async (_change, cachedEntries, storedEntries) => {
  const reader = createFakeReader(storedEntries);

  const entries = await updateCachedDex(cachedEntries, storedEntries.length, reader);

  expect(new Set(entries)).toEqual(new Set(storedEntries));
});

test('does not fetch every entry when only the newest is missing', async () => {
  const reader = createFakeReader([REDBUD, MAPLE, OAK]);

  await updateCachedDex([OAK, MAPLE], 3, reader);

  expect(reader.fetchAll).not.toHaveBeenCalled();
});
