import { z } from 'zod';

import { unitSystemSchema } from '../format/units';
import { plantSchema } from '../plants/plant';
import { landUseSchema } from '../scores/landUse';
import { snapshotKindSchema } from '../snapshots/payloads';

/** One sentence in each unit system, because the members of a field choose their own units. */
const unitTextSchema = z.record(unitSystemSchema, z.string());

const seasonSchema = z.enum([
  'now',
  'spring',
  'summer',
  'fall',
  'winter',
  'rainy_season',
  'dry_season',
  'any_time',
  'after_drought',
]);
export type Season = z.infer<typeof seasonSchema>;

export const SEASON_LABELS: Record<Season, string> = {
  now: 'Now',
  spring: 'Spring',
  summer: 'Summer',
  fall: 'Fall',
  winter: 'Winter',
  rainy_season: 'Rainy season',
  dry_season: 'Dry season',
  any_time: 'Any time',
  after_drought: 'After the drought',
};

const prioritySchema = z.literal([1, 2, 3]);
export type Priority = z.infer<typeof prioritySchema>;

export const PRIORITY_LABELS: Record<Priority, string> = {
  1: 'High priority',
  2: 'Medium priority',
  3: 'Low priority',
};

const planActionSchema = z.object({
  /** The id of the rule. It is the same in every plan, so points are awarded once. */
  id: z.string(),
  title: z.string(),
  priority: prioritySchema,
  season: seasonSchema,
  /** The months of `season` in the field's hemisphere: "September to November". */
  seasonMonths: z.string().nullable(),
  reason: unitTextSchema,
  steps: z.record(unitSystemSchema, z.array(z.string())),
  /** The NRCS conservation practice standard. Null outside the US and for a garden. */
  practice: z.object({ code: z.number(), name: z.string() }).nullable(),
  /** The type of journal entry that documents the work. */
  evidenceType: z.enum(['note', 'photo', 'planting', 'cover_crop']),
  isDone: z.boolean(),
});
export type PlanAction = z.infer<typeof planActionSchema>;

const plantSuggestionSchema = plantSchema
  .pick({
    scientificName: true,
    commonName: true,
    habit: true,
    bloomMonths: true,
    livestockToxicity: true,
    wildlifeValue: true,
  })
  .extend({ reason: unitTextSchema, isRecordedNearby: z.boolean() });
export type PlantSuggestion = z.infer<typeof plantSuggestionSchema>;

/** The document at `getPlanPath`. */
export const planSchema = z.object({
  goal: landUseSchema,
  /** Says why the land suits `goal` poorly, and what the plan does instead. */
  goalCaveat: z.string().nullable(),
  /** In the order in which to do them. */
  actions: z.array(planActionSchema),
  plantCoverage: z.enum(['covered', 'not_covered', 'region_unknown']),
  plants: z.array(plantSuggestionSchema),
  /** Ids of the actions that earned points, in this plan or an earlier one. */
  rewardedActionIds: z.array(z.string()),
  /** The figures that the rules read from each snapshot, to detect newer data. */
  dataFingerprints: z.partialRecord(snapshotKindSchema, z.string()),
  boundaryVersion: z.number(),
  createdAtMs: z.number(),
});
export type Plan = z.infer<typeof planSchema>;

export function getPlanPath(fieldId: string): string {
  return `fields/${fieldId}/plans/current`;
}

export function countDoneActions(plan: Pick<Plan, 'actions'>): number {
  return plan.actions.filter(action => action.isDone).length;
}

export function setActionDone(plan: Plan, update: { actionId: string; isDone: boolean }): Plan {
  const actions = plan.actions.map(action =>
    action.id === update.actionId ? { ...action, isDone: update.isDone } : action,
  );
  return { ...plan, actions };
}
