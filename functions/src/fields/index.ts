import type { FunctionDefinition } from '../core/callable';

export const FIELD_FUNCTIONS: FunctionDefinition[] = [];
