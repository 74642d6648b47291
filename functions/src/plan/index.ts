import type { FunctionDefinition } from '../core/callable';

export const PLAN_FUNCTIONS: FunctionDefinition[] = [];
