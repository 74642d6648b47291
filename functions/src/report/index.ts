import type { FunctionDefinition } from '../core/callable';

export const REPORT_FUNCTIONS: FunctionDefinition[] = [];
