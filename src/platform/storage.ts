/** Android reads each row through a 2 MB cursor window. */
const MAX_VALUE_BYTES = 1_900_000;
/** Each key is an SQL parameter, and SQLite before Android 12 allows 999 in one statement. */
const MAX_KEYS_PER_CALL = 500;

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  removeMany: (keys: string[]) => Promise<void>;
}

/** Prefix of every key that holds unsynced work of `userId`. Only account deletion clears it. */
export function getUserKeyPrefix(userId: string): string {
  return `users/${userId}/`;
}

/** False for a value that Android would write but then fail to read. */
export function isStorable(value: string): boolean {
  return new TextEncoder().encode(value).length <= MAX_VALUE_BYTES;
}

async function listKeyBatches(storage: KeyValueStorage, keyPrefix: string): Promise<string[][]> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  const batches = [];
  while (keys.length > 0) batches.push(keys.splice(0, MAX_KEYS_PER_CALL));
  return batches;
}

export async function readValuesByPrefix(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<string[]> {
  const keyBatches = await listKeyBatches(storage, keyPrefix);
  const results = await Promise.all(keyBatches.map(keys => storage.getMany(keys)));
  return results.flatMap(valueByKey => Object.values(valueByKey)).filter(value => value !== null);
}

export async function removeByPrefix(storage: KeyValueStorage, keyPrefix: string): Promise<void> {
  const keyBatches = await listKeyBatches(storage, keyPrefix);
  await Promise.all(keyBatches.map(keys => storage.removeMany(keys)));
}
