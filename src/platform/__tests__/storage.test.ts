import { createFakeStorage } from '@test/fakes/fakeStorage';

import { isStorable, readValuesByPrefix, removeByPrefix } from '../storage';

test.each([
  { characterCount: 950_000, expected: true },
  { characterCount: 950_001, expected: false },
])(
  'isStorable is $expected for $characterCount two-byte characters',
  ({ characterCount, expected }) => {
    expect(isStorable('é'.repeat(characterCount))).toBe(expected);
  },
);

test('reads more values than SQLite allows parameters in one statement', async () => {
  const storage = createFakeStorage();
  for (let index = 0; index < 1001; index++) storage.values.set(`records/${index}`, 'value');

  expect(await readValuesByPrefix(storage, 'records/')).toHaveLength(1001);
});

test('removes only the keys that have the prefix', async () => {
  const storage = createFakeStorage();
  storage.values.set('users/1/draft', 'value').set('users/12/draft', 'value');

  await removeByPrefix(storage, 'users/1/');

  expect(await storage.getAllKeys()).toEqual(['users/12/draft']);
});
