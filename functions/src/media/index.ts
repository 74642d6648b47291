import { onSchedule } from 'firebase-functions/v2/scheduler';

import {
  createMediaUploadContract,
  deleteMediaContract,
  getMediaUrlsContract,
} from '@domain/media/media';

import { defineCallable, type FunctionDefinition } from '../core/callable';
import { createMediaUpload } from './createMediaUpload';
import { getMediaUrls } from './getMediaUrls';
import { deleteExpiredMedia, deleteUnattachedMedia } from './unattachedMedia';

export const MEDIA_FUNCTIONS: FunctionDefinition[] = [
  defineCallable(createMediaUploadContract, createMediaUpload),
  defineCallable(getMediaUrlsContract, getMediaUrls),
  defineCallable(deleteMediaContract, deleteUnattachedMedia),
  {
    name: 'deleteExpiredMedia',
    create: dependencies => onSchedule('every 1 hours', () => deleteExpiredMedia(dependencies)),
  },
];
