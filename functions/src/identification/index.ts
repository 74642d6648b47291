import { identifyBirdCallContract, identifyPhotoContract } from '@domain/identification/contracts';

import { defineCallable, type FunctionDefinition } from '../core/callable';
import { MODEL_API_KEY_SECRET } from '../providers/model/chatModel';
import { identifyBirdCall } from './identifyBirdCall';
import { identifyPhoto } from './identifyPhoto';

export const IDENTIFICATION_FUNCTIONS: FunctionDefinition[] = [
  defineCallable(identifyPhotoContract, identifyPhoto, {
    secrets: [MODEL_API_KEY_SECRET],
    memory: '1GiB',
    concurrency: 20,
  }),
  defineCallable(identifyBirdCallContract, identifyBirdCall, { memory: '4GiB', concurrency: 1 }),
];
