import type { FunctionDefinition } from '../core/callable';

export const JOURNAL_FUNCTIONS: FunctionDefinition[] = [];
