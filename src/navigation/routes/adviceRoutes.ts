import type { Agent } from '@domain/advisors/agent';

import type { RouteDefinition } from '../defineRoute';

export type AdviceRouteParams = {
  Advisors: { fieldId: string };
  AdvisorChat: { fieldId: string; agent: Agent };
  Plan: { fieldId: string };
};

export const ADVICE_ROUTES: RouteDefinition[] = [];
