import { z } from 'zod';

import { badgeCodeSchema } from './badges';

const pointReasonSchema = z.enum(['sighting', 'new_species', 'journal', 'task_done', 'story']);
export type PointReason = z.infer<typeof pointReasonSchema>;

export const POINTS_BY_REASON: Record<PointReason, number> = {
  sighting: 5,
  new_species: 20,
  journal: 2,
  task_done: 15,
  story: 10,
};

/** Maximum number of awards per UTC day. Five journal awards are the cap of 10 points. */
export const DAILY_AWARD_LIMITS: Partial<Record<PointEvent['reason'], number>> = {
  journal: 5,
  task_done: 20,
};

export const CONSULTATION_COST_POINTS = 500;

/** `users/{userId}/pointEvents/{eventId}`. A consultation has a negative `amount`. */
export const pointEventSchema = z.object({
  id: z.string(),
  reason: z.enum([...pointReasonSchema.options, 'consultation']),
  amount: z.number(),
  utcDay: z.string(),
  createdAtMs: z.number(),
});
export type PointEvent = z.infer<typeof pointEventSchema>;

/** The points and badges that one request newly earned. */
export const rewardSchema = z.object({ points: z.number(), badges: z.array(badgeCodeSchema) });
export type Reward = z.infer<typeof rewardSchema>;
