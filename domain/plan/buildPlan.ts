import type { Field } from '../fields/field';
import type { LandUse } from '../scores/landUse';
import type { LandData } from '../snapshots/snapshot';
import { buildDataFingerprints } from './dataChanges';
import { findGoalCaveat } from './goalCaveat';
import type { Plan } from './plan';
import { selectPlants } from './planting/selectPlants';
import { selectActions } from './selectActions';

interface PlanRequest {
  field: Pick<Field, 'areaHa' | 'centroid' | 'boundaryVersion'>;
  landData: LandData;
  goal: LandUse;
  previousPlan: Plan | null;
  nowMs: number;
}

/** Builds a plan that starts with the completed actions of `previousPlan`, unchanged. */
export function buildPlan({ field, landData, goal, previousPlan, nowMs }: PlanRequest): Plan {
  const site = { ...landData, goal, areaHa: field.areaHa, latitude: field.centroid[1] };
  const doneActions = previousPlan?.actions.filter(action => action.isDone) ?? [];
  const openActions = selectActions(site).filter(
    action => !doneActions.some(({ id }) => id === action.id),
  );
  return {
    goal,
    goalCaveat: findGoalCaveat(site),
    actions: [...doneActions, ...openActions],
    ...selectPlants(site),
    rewardedActionIds: previousPlan?.rewardedActionIds ?? [],
    dataFingerprints: buildDataFingerprints(landData),
    boundaryVersion: field.boundaryVersion,
    createdAtMs: nowMs,
  };
}
