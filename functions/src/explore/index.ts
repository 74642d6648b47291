import type { FunctionDefinition } from '../core/callable';

export const EXPLORE_FUNCTIONS: FunctionDefinition[] = [];
