import { z } from 'zod';

import { getUserKeyPrefix, readValuesByPrefix, type KeyValueStorage } from '@/platform/storage';
import type { CrashReporter, Unsubscribe } from '@/platform/system';
import { refusalDetailsSchema } from '@domain/refusal';

const OUTBOX_FORMAT_VERSION = 1;

export type Rejection = z.infer<typeof refusalDetailsSchema>;

export interface OutboxItem<Payload> {
  /** Identifies the subject of the write. A newer write for the same id replaces the older one. */
  id: string;
  payload: Payload;
  /** A rejected item stays stored, and is not sent again until it is replaced. */
  rejection: Rejection | null;
}

export interface OutboxStoreOptions<Payload> {
  name: string;
  userId: string;
  payloadSchema: z.ZodType<Payload>;
  storage: KeyValueStorage;
  crashReporter: CrashReporter;
}

export interface OutboxStore<Payload> {
  /** Reads the stored items, once. */
  load: () => Promise<void>;
  getItem: (id: string) => OutboxItem<Payload> | null;
  /** The array keeps its identity until an item changes. */
  getItems: () => readonly OutboxItem<Payload>[];
  subscribe: (listener: () => void) => Unsubscribe;
  /** Atomically stores the result of `computeItem`; null removes the item. Resolves once durable. */
  updateItem: (
    id: string,
    computeItem: (current: OutboxItem<Payload> | null) => OutboxItem<Payload> | null,
  ) => Promise<void>;
}

function getOutboxKeyPrefix(userId: string): string {
  return `${getUserKeyPrefix(userId)}outbox/v${OUTBOX_FORMAT_VERSION}/`;
}

/** Counts the items in all of the outboxes of `userId`. */
export async function countUnsyncedItems(
  storage: KeyValueStorage,
  userId: string,
): Promise<number> {
  return (await readValuesByPrefix(storage, getOutboxKeyPrefix(userId))).length;
}

/** Keeps each item under its own storage key, so a write costs the same at any queue length. */
export function createOutboxStore<Payload>({
  name,
  userId,
  payloadSchema,
  storage,
  crashReporter,
}: OutboxStoreOptions<Payload>): OutboxStore<Payload> {
  const keyPrefix = `${getOutboxKeyPrefix(userId)}${name}/`;
  const itemSchema = z.object({
    id: z.string(),
    payload: payloadSchema,
    rejection: refusalDetailsSchema.nullable(),
  });
  const itemById = new Map<string, OutboxItem<Payload>>();
  const listeners = new Set<() => void>();
  let items: OutboxItem<Payload>[] | null = null;
  let loading: Promise<void> | null = null;
  let lastUpdate: Promise<unknown> = Promise.resolve();

  function notifyListeners() {
    items = null;
    listeners.forEach(listener => listener());
  }

  async function readItems() {
    for (const value of await readValuesByPrefix(storage, keyPrefix)) {
      try {
        const item = itemSchema.parse(JSON.parse(value));
        itemById.set(item.id, item);
      } catch (error) {
        // An unreadable item stays in storage and must not block the others.
        crashReporter.captureError(error);
      }
    }
    notifyListeners();
  }

  function load() {
    loading ??= readItems().catch((error: unknown) => {
      loading = null;
      throw error;
    });
    return loading;
  }

  async function writeItem(id: string, item: OutboxItem<Payload> | null) {
    if (item) {
      await storage.setItem(keyPrefix + id, JSON.stringify(item));
      itemById.set(id, item);
    } else {
      await storage.removeItem(keyPrefix + id);
      itemById.delete(id);
    }
    notifyListeners();
  }

  return {
    load,
    getItem: id => itemById.get(id) ?? null,
    getItems: () => (items ??= [...itemById.values()]),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    updateItem(id, computeItem) {
      const update = lastUpdate.then(load).then(async () => {
        const current = itemById.get(id) ?? null;
        const next = computeItem(current);
        if (next !== current) await writeItem(id, next);
      });
      lastUpdate = Promise.allSettled([update]);
      return update;
    },
  };
}
