import type { FunctionDefinition } from '../core/callable';

export const STORY_FUNCTIONS: FunctionDefinition[] = [];
