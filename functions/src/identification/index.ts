import type { FunctionDefinition } from '../core/callable';

export const IDENTIFICATION_FUNCTIONS: FunctionDefinition[] = [];
