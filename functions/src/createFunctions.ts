import { ACCOUNT_FUNCTIONS } from './accounts';
import { ADVISOR_FUNCTIONS } from './advisors';
import { COMMUNITY_FUNCTIONS } from './community';
import { CONSULTATION_FUNCTIONS } from './consultations';
import type { FunctionDependencies } from './core/context';
import { EXPLORE_FUNCTIONS } from './explore';
import { FIELD_FUNCTIONS } from './fields';
import { IDENTIFICATION_FUNCTIONS } from './identification';
import { JOURNAL_FUNCTIONS } from './journal';
import { MEDIA_FUNCTIONS } from './media';
import { MEMBER_FUNCTIONS } from './members';
import { PLAN_FUNCTIONS } from './plan';
import { REPORT_FUNCTIONS } from './report';
import { SNAPSHOT_FUNCTIONS } from './snapshots';
import { SPECIES_FUNCTIONS } from './species';
import { STORY_FUNCTIONS } from './stories';

export const FUNCTION_DEFINITIONS = [
  ...ACCOUNT_FUNCTIONS,
  ...ADVISOR_FUNCTIONS,
  ...COMMUNITY_FUNCTIONS,
  ...CONSULTATION_FUNCTIONS,
  ...EXPLORE_FUNCTIONS,
  ...FIELD_FUNCTIONS,
  ...IDENTIFICATION_FUNCTIONS,
  ...JOURNAL_FUNCTIONS,
  ...MEDIA_FUNCTIONS,
  ...MEMBER_FUNCTIONS,
  ...PLAN_FUNCTIONS,
  ...REPORT_FUNCTIONS,
  ...SNAPSHOT_FUNCTIONS,
  ...SPECIES_FUNCTIONS,
  ...STORY_FUNCTIONS,
];

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(dependencies: FunctionDependencies): Record<string, unknown> {
  return Object.fromEntries(
    FUNCTION_DEFINITIONS.map(definition => [definition.name, definition.create(dependencies)]),
  );
}
