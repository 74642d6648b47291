import { publishStoryContract, updateStoryContract } from '@domain/stories/story';

import { defineCallable, type FunctionDefinition } from '../core/callable';
import { publishStory } from './publishStory';
import { updateStory } from './updateStory';

export const STORY_FUNCTIONS: FunctionDefinition[] = [
  defineCallable(publishStoryContract, publishStory),
  defineCallable(updateStoryContract, updateStory),
];
