import { askAdvisorContract, getChatQuotaContract } from '@domain/advisors/chat';

import { defineCallable, type FunctionDefinition } from '../core/callable';
import { MODEL_API_KEY_SECRET } from '../providers/model/chatModel';
import { askAdvisor } from './askAdvisor';
import { getChatQuota } from './chatQuota';

export const ADVISOR_FUNCTIONS: FunctionDefinition[] = [
  defineCallable(askAdvisorContract, askAdvisor, { secrets: [MODEL_API_KEY_SECRET] }),
  defineCallable(getChatQuotaContract, getChatQuota),
];
