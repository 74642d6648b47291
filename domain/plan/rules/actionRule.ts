import type { LandUse } from '../../scores/landUse';
import type { PlanAction, Priority } from '../plan';
import type { PracticeCode } from '../practices';
import type { Timing } from '../seasons';
import type { Site } from '../site';
import type { SiteFactName } from '../siteFacts';

export interface ActionRule {
  /** Stored in plans and in point awards, so it must never change. */
  id: string;
  title: string;
  goals: readonly LandUse[];
  isApplicable: (site: Site) => boolean;
  /** Rules of equal priority keep the order in which they are listed. */
  priority: Priority;
  timing: Timing;
  /** True for sowing and planting, for work that prepares or follows them, and for burning. */
  isDeferredByDrought?: true;
  practiceCode?: PracticeCode;
  evidenceType: PlanAction['evidenceType'];
  /** The reason is the first of these facts that has data, followed by `benefit`. */
  facts: readonly SiteFactName[];
  benefit: string;
  /** Templates for `resolveUnits`. */
  steps: readonly string[];
}
