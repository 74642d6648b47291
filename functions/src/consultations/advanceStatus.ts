import {
  consultationRequestSchema,
  hasReachedStatus,
  type ConsultationStatus,
} from '@domain/consultations/consultation';

import type { FunctionDependencies } from '../core/context';
import { parseDocument } from '../core/documents';

/** Advances a request to at least `status`. Returns its status, or null if it was deleted. */
export function advanceStatus(
  { firestore }: FunctionDependencies,
  requestId: string,
  status: Exclude<ConsultationStatus, 'requested'>,
): Promise<ConsultationStatus | null> {
  const reference = firestore.doc(`consultationRequests/${requestId}`);
  return firestore.runTransaction(async transaction => {
    const request = parseDocument(consultationRequestSchema, await transaction.get(reference));
    if (!request) return null;
    if (hasReachedStatus(request.status, status)) return request.status;

    transaction.update(reference, { status, nextDeliveryAtMs: null });
    if (status === 'closed')
      transaction.update(firestore.doc(`users/${request.userId}`), { openRequestId: null });
    return status;
  });
}
