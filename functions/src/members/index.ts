import type { FunctionDefinition } from '../core/callable';

export const MEMBER_FUNCTIONS: FunctionDefinition[] = [];
