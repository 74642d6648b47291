import type { FunctionDefinition } from '../core/callable';

export const SPECIES_FUNCTIONS: FunctionDefinition[] = [];
