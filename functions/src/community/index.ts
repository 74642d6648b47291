import type { FunctionDefinition } from '../core/callable';

export const COMMUNITY_FUNCTIONS: FunctionDefinition[] = [];
