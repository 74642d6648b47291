import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@domain/time';

const SOURCE_TIMEOUT_MS = 15 * SECOND_MS;
const PRIMARY_TIMEOUT_MS = 9 * SECOND_MS;

/** Returns the signal that limits all requests of one data card, fallbacks included. */
export function createSourceSignal(): AbortSignal {
  const signal = AbortSignal.timeout(SOURCE_TIMEOUT_MS);
  // Each concurrent request adds a listener, and Node warns above 10.
  setMaxListeners(Infinity, signal);
  return signal;
}

/** Returns a signal that aborts early enough to leave time for a fallback request under `signal`. */
export function createPrimarySignal(signal: AbortSignal): AbortSignal {
  // `AbortSignal.any` lets an `AbortSignal.timeout` source be garbage collected before it fires.
  const controller = new AbortController();
  void sleep(PRIMARY_TIMEOUT_MS, null, { ref: false }).then(() => controller.abort());
  return AbortSignal.any([signal, controller.signal]);
}
