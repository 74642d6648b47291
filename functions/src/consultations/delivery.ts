import * as logger from 'firebase-functions/logger';

import {
  consultationRequestSchema,
  type ConsultationRequest,
} from '@domain/consultations/consultation';
import { HOUR_MS, MINUTE_MS } from '@domain/time';

import type { FunctionDependencies } from '../core/context';
import { parseDocument, parseDocuments } from '../core/documents';
import { advanceStatus } from './advanceStatus';
import { sendToPartner } from './sendToPartner';

const FIRST_RETRY_DELAY_MS = 5 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = 6 * HOUR_MS;
const RETRY_BATCH_SIZE = 20;

export function computeRetryDelayMs(previousAttemptCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** previousAttemptCount);
}

function scheduleRetry(context: FunctionDependencies, requestId: string): Promise<void> {
  const reference = context.firestore.doc(`consultationRequests/${requestId}`);
  return context.firestore.runTransaction(async transaction => {
    const request = parseDocument(consultationRequestSchema, await transaction.get(reference));
    // A partner can receive the request and advance its status although the delivery times out.
    if (request?.status !== 'requested') return;
    transaction.update(reference, {
      deliveryAttemptCount: request.deliveryAttemptCount + 1,
      nextDeliveryAtMs: context.getNowMs() + computeRetryDelayMs(request.deliveryAttemptCount),
    });
  });
}

/** Sends `request` once. A failure schedules the next attempt, without limit. */
export async function attemptDelivery(
  context: FunctionDependencies,
  request: ConsultationRequest,
): Promise<void> {
  try {
    await sendToPartner(context, request);
    await advanceStatus(context, request.id, 'sent');
  } catch (error) {
    logger.warn(`Delivery of consultation request ${request.id} failed`, String(error));
    await scheduleRetry(context, request.id);
  }
}

export async function retryDueDeliveries(context: FunctionDependencies): Promise<void> {
  const dueRequests = await context.firestore
    .collection('consultationRequests')
    .where('nextDeliveryAtMs', '<=', context.getNowMs())
    .limit(RETRY_BATCH_SIZE)
    .get();
  await Promise.all(
    parseDocuments(consultationRequestSchema, dueRequests).map(request =>
      attemptDelivery(context, request),
    ),
  );
}
