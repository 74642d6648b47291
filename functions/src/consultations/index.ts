import type { FunctionDefinition } from '../core/callable';

export const CONSULTATION_FUNCTIONS: FunctionDefinition[] = [];
