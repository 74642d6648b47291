import type { FunctionDefinition } from '../core/callable';

export const ADVISOR_FUNCTIONS: FunctionDefinition[] = [];
