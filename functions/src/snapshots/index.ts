import type { FunctionDefinition } from '../core/callable';

export const SNAPSHOT_FUNCTIONS: FunctionDefinition[] = [];
