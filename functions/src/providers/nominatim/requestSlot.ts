import { z } from 'zod';

import { SECOND_MS } from '@domain/time';

import { parseDocument } from '../../core/documents';
import { computeSha256 } from '../../core/hash';
import { retryOnWriteConflict } from '../../core/writeConflicts';
import { ProviderError } from '../http';
import type { ProviderContext } from '../providerContext';

/** The usage policy allows one request a second from the whole application. */
const REQUEST_INTERVAL_MS = 1100;
const MAX_DELAY_MS = 5 * SECOND_MS;

const scheduleSchema = z.object({ nextSlotMs: z.number() });

/** Reserves a request to `baseUrl` across all instances, and returns the delay until it may start. */
export function reserveRequestSlot(context: ProviderContext, baseUrl: string): Promise<number> {
  const reference = context.firestore.doc(`rateLimits/nominatim_${computeSha256(baseUrl)}`);
  return retryOnWriteConflict(async () => {
    const snapshot = await reference.get();
    const nowMs = context.getNowMs();
    const slotMs = Math.max(nowMs, parseDocument(scheduleSchema, snapshot)?.nextSlotMs ?? 0);
    if (slotMs - nowMs > MAX_DELAY_MS) {
      throw new ProviderError('rate_limited', `Next Nominatim slot is in ${slotMs - nowMs} ms`);
    }
    const schedule = { nextSlotMs: slotMs + REQUEST_INTERVAL_MS };
    if (snapshot.exists) await reference.update(schedule, { lastUpdateTime: snapshot.updateTime });
    else await reference.create(schedule);
    return Math.max(0, slotMs - context.getNowMs());
  });
}
