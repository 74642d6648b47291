import { AdvisorChatScreen } from '@/features/advisors/screens/AdvisorChatScreen';
import { AdvisorsScreen } from '@/features/advisors/screens/AdvisorsScreen';
import { PlanScreen } from '@/features/plan/screens/PlanScreen';
import type { Agent } from '@domain/advisors/agent';

import { defineRoute, type RouteDefinition } from '../defineRoute';

export type AdviceRouteParams = {
  Advisors: { fieldId: string };
  AdvisorChat: { fieldId: string; agent: Agent };
  Plan: { fieldId: string };
};

export const ADVICE_ROUTES: RouteDefinition[] = [
  defineRoute('Advisors', AdvisorsScreen),
  defineRoute('AdvisorChat', AdvisorChatScreen, { coversTabBar: true }),
  defineRoute('Plan', PlanScreen),
];
