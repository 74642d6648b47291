import { focusManager, onlineManager } from '@tanstack/react-query';

import { classifyError } from '@/api/errors';
import type { Unsubscribe } from '@/platform/system';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import {
  createOutboxStore,
  type OutboxItem,
  type OutboxStore,
  type OutboxStoreOptions,
  type Rejection,
} from './outboxStore';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** One pending item during a flush. Both methods do nothing if the item was replaced meanwhile. */
export interface Delivery<Payload> {
  payload: Payload;
  /** Removes the item. */
  acknowledge: () => Promise<void>;
  reject: (rejection: Rejection) => Promise<void>;
}

export interface OutboxOptions<Payload> extends OutboxStoreOptions<Payload> {
  /**
   * Sends the pending items. Each one that it neither acknowledges nor rejects is retried later.
   * `signal` aborts at sign-out, after which no request may start.
   */
  send: (deliveries: Delivery<Payload>[], signal: AbortSignal) => Promise<void>;
}

export interface Outbox<Payload> extends OutboxStore<Payload> {
  /** Stores a pending item and starts a flush. Resolves once it is stored, before any request. */
  enqueue: (id: string, buildPayload: (previous: Payload | null) => Payload) => Promise<void>;
  /** Sends the pending items, if the outbox is started and online. Never rejects. */
  flush: () => Promise<void>;
  /** Flushes now, and then on reconnect, on foreground and after a backoff, until it is stopped. */
  start: () => Unsubscribe;
}

function computeRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** A durable, per-user queue of writes that wait for the network. See docs/offline-sync.md. */
export function createOutbox<Payload>(options: OutboxOptions<Payload>): Outbox<Payload> {
  const store = createOutboxStore(options);
  let session: AbortController | null = null;
  let lastFlush = Promise.resolve();
  let isFlushQueued = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const listPendingItems = () => store.getItems().filter(item => item.rejection === null);

  function createDelivery(item: OutboxItem<Payload>, signal: AbortSignal): Delivery<Payload> {
    // Once stopped, the storage key may belong to the outbox of a later session.
    const replaceItem = (next: OutboxItem<Payload> | null) =>
      store.updateItem(item.id, current => (current === item && !signal.aborted ? next : current));
    return {
      payload: item.payload,
      acknowledge: () => replaceItem(null),
      reject: rejection => replaceItem({ ...item, rejection }),
    };
  }

  /** Resolves to true when no pending item remains. */
  async function sendPendingItems(signal: AbortSignal): Promise<boolean> {
    try {
      await store.load();
      const deliveries = listPendingItems().map(item => createDelivery(item, signal));
      if (deliveries.length > 0) await options.send(deliveries, signal);
      return listPendingItems().length === 0;
    } catch (error) {
      const isUnexpected = !signal.aborted && classifyError(error) === 'unexpected';
      if (isUnexpected) options.crashReporter.captureError(error);
      return false;
    }
  }

  async function runFlush() {
    isFlushQueued = false;
    clearTimeout(retryTimer);
    if (!session || !onlineManager.isOnline()) return;

    const { signal } = session;
    if (await sendPendingItems(signal)) {
      failureCount = 0;
    } else if (!signal.aborted) {
      retryTimer = setTimeout(() => void flush(), computeRetryDelayMs(failureCount++));
    }
  }

  function flush() {
    if (!isFlushQueued) lastFlush = lastFlush.then(runFlush);
    isFlushQueued = true;
    return lastFlush;
  }

  function flushIfActive(isActive: boolean) {
    if (!isActive) return;
    failureCount = 0;
    void flush();
  }

  return {
    ...store,
    flush,
    async enqueue(id, buildPayload) {
      await store.updateItem(id, current => ({
        id,
        payload: buildPayload(current?.payload ?? null),
        rejection: null,
      }));
      void flush();
    },
    start() {
      session = new AbortController();
      const unsubscribeOnline = onlineManager.subscribe(flushIfActive);
      const unsubscribeFocus = focusManager.subscribe(flushIfActive);
      store.load().catch(options.crashReporter.captureError);
      void flush();
      return () => {
        session?.abort();
        session = null;
        clearTimeout(retryTimer);
        unsubscribeOnline();
        unsubscribeFocus();
      };
    },
  };
}
