import { z } from 'zod';

import { defineContract, idSchema } from '../callable';
import { CONSULTATION_COST_POINTS } from '../points/points';
import { defineRefusal } from '../refusal';

/** In order of progress. A request is open until it is `closed`. */
export const consultationStatusSchema = z.enum(['requested', 'sent', 'scheduled', 'closed']);
export type ConsultationStatus = z.infer<typeof consultationStatusSchema>;

export function hasReachedStatus(current: ConsultationStatus, target: ConsultationStatus): boolean {
  const { options } = consultationStatusSchema;
  return options.indexOf(current) >= options.indexOf(target);
}

/** `consultationRequests/{requestId}`. */
export const consultationRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  fieldId: z.string().nullable(),
  fieldSummary: z.string().nullable(),
  message: z.string(),
  status: consultationStatusSchema,
  pointsSpent: z.number(),
  createdAtMs: z.number(),
  deliveryAttemptCount: z.number(),
  /** Null once the partner has the request. */
  nextDeliveryAtMs: z.number().nullable(),
});
export type ConsultationRequest = z.infer<typeof consultationRequestSchema>;

export const consultationMessageSchema = z
  .string()
  .trim()
  .min(10, 'Tell the ecologist a little more, in at least 10 characters.')
  .max(2000, 'Use at most 2,000 characters.');

export const requestConsultationContract = defineContract({
  name: 'requestConsultation',
  input: z.object({
    /** Made by the client, so a retry after a lost response spends no more points. */
    requestId: idSchema,
    message: consultationMessageSchema,
    /** The client sends `summary`, so the partner receives exactly the text that the user saw. */
    field: z.object({ id: idSchema, summary: z.string().max(4000) }).nullable(),
  }),
  output: z.null(),
});

export const CONSULTATION_REFUSALS = {
  insufficientPoints: defineRefusal(
    'failed-precondition',
    'insufficient_points',
    `${CONSULTATION_COST_POINTS} points needed for a consultation.`,
  ),
  requestOpen: defineRefusal(
    'failed-precondition',
    'consultation_open',
    'You already have an open request. You can ask again once it is closed.',
  ),
};
