import { userSchema } from '@domain/accounts/user';
import type { CallableInput } from '@domain/callable';
import {
  CONSULTATION_REFUSALS,
  type ConsultationRequest,
  type requestConsultationContract,
} from '@domain/consultations/consultation';
import { CONSULTATION_COST_POINTS, type PointEvent } from '@domain/points/points';
import { getUtcDay } from '@domain/time';

import type { UserContext } from '../core/context';
import { computeSha256 } from '../core/hash';
import { RefusalError } from '../core/RefusalError';
import { requireFieldMember } from '../fields/fieldAccess';
import { attemptDelivery, computeRetryDelayMs } from './delivery';
import { readPartnerSettings } from './partnerSettings';

/** Stores `request` and deducts its points together. Returns false when it was already accepted. */
function acceptRequest({ firestore }: UserContext, request: ConsultationRequest): Promise<boolean> {
  const userReference = firestore.doc(`users/${request.userId}`);
  const requestReference = firestore.doc(`consultationRequests/${request.id}`);
  const event: PointEvent = {
    id: `consultation_${request.id}`,
    reason: 'consultation',
    amount: -request.pointsSpent,
    utcDay: getUtcDay(request.createdAtMs),
    createdAtMs: request.createdAtMs,
  };

  return firestore.runTransaction(async transaction => {
    const { points, openRequestId } = userSchema.parse(
      (await transaction.get(userReference)).data(),
    );
    if ((await transaction.get(requestReference)).exists) return false;
    if (openRequestId !== null) {
      throw new RefusalError(CONSULTATION_REFUSALS.requestOpen, `Request ${openRequestId} is open`);
    }
    if (points < request.pointsSpent) {
      throw new RefusalError(
        CONSULTATION_REFUSALS.insufficientPoints,
        `points must be at least ${request.pointsSpent}, got ${points}`,
      );
    }
    transaction.create(requestReference, request);
    transaction.create(userReference.collection('pointEvents').doc(event.id), event);
    transaction.update(userReference, {
      points: points - request.pointsSpent,
      openRequestId: request.id,
    });
    return true;
  });
}

export async function requestConsultation(
  context: UserContext,
  { requestId, message, field }: CallableInput<typeof requestConsultationContract>,
): Promise<null> {
  // With no partner configured, the request is refused before it costs any points.
  readPartnerSettings(context);
  if (field) await requireFieldMember(context, field.id);

  const createdAtMs = context.getNowMs();
  const request: ConsultationRequest = {
    id: computeSha256(`${context.userId}/${requestId}`),
    userId: context.userId,
    fieldId: field?.id ?? null,
    fieldSummary: field?.summary ?? null,
    message,
    status: 'requested',
    pointsSpent: CONSULTATION_COST_POINTS,
    createdAtMs,
    deliveryAttemptCount: 0,
    nextDeliveryAtMs: createdAtMs + computeRetryDelayMs(0),
  };
  if (await acceptRequest(context, request)) await attemptDelivery(context, request);
  return null;
}
