import type { KeyValueStorage } from '@/platform/storage';

const MAX_SQL_PARAMETER_COUNT = 999;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  isFull: boolean;
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  const storage: FakeStorage = {
    values,
    isFull: false,
    getItem: key => Promise.resolve(values.get(key) ?? null),
    setItem(key, value) {
      if (storage.isFull) return Promise.reject(new Error('database or disk is full (code 13)'));
      values.set(key, value);
      return Promise.resolve();
    },
    removeItem: key => storage.removeMany([key]),
    getAllKeys: () => Promise.resolve([...values.keys()]),
    getMany(keys) {
      if (keys.length > MAX_SQL_PARAMETER_COUNT) {
        return Promise.reject(new Error('too many SQL variables (code 1)'));
      }
      return Promise.resolve(Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])));
    },
    removeMany: keys => Promise.resolve(keys.forEach(key => values.delete(key))),
  };
  return storage;
}
