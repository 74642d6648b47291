/** The subset of AsyncStorage that the app uses. Keep each value well under 2 MB for Android. */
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

async function listKeys(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
}

export async function readValuesByPrefix(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<string[]> {
  const valueByKey = await storage.getMany(await listKeys(storage, keyPrefix));
  return Object.values(valueByKey).filter(value => value !== null);
}

export async function removeByPrefix(storage: KeyValueStorage, keyPrefix: string): Promise<void> {
  await storage.removeMany(await listKeys(storage, keyPrefix));
}
