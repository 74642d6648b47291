import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@domain/time';

const SOURCE_TIMEOUT_MS = 15 * SECOND_MS;
const PRIMARY_TIMEOUT_MS = 9 * SECOND_MS;

/** Each concurrent request adds a listener to its signal, and Node warns above 10. */
function removeListenerLimit(signal: AbortSignal): AbortSignal {
  setMaxListeners(Infinity, signal);
  return signal;
}

/** Returns the signal that limits all requests of one data card, fallbacks included. */
export function createSourceSignal(): AbortSignal {
  return removeListenerLimit(AbortSignal.timeout(SOURCE_TIMEOUT_MS));
}

/** Returns a signal that aborts with `signal`, or after `timeoutMs` at the latest. */
export function limitSignal(signal: AbortSignal, timeoutMs: number): AbortSignal {
  // `AbortSignal.any` lets an `AbortSignal.timeout` source be garbage collected before it fires.
  const controller = new AbortController();
  void sleep(timeoutMs, null, { ref: false }).then(() => controller.abort());
  return removeListenerLimit(AbortSignal.any([signal, controller.signal]));
}

/** Returns a signal that aborts in time for a fallback request to finish within `signal`. */
export function createPrimarySignal(signal: AbortSignal): AbortSignal {
  return limitSignal(signal, PRIMARY_TIMEOUT_MS);
}
