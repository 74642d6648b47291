import { Agent } from 'node:http';

import { cert, getApps, initializeApp } from 'firebase-admin/app';
import { z } from 'zod';

import type { FunctionDependencies } from '@functions/core/context';
import { createDependencies } from '@functions/createDependencies';
import { fakeBirdClassifier } from '@test/fakes/fakeBirdClassifier';

import { DEV_BUCKET_NAME, DEV_PROJECT_ID } from '../addresses';

const APP_NAME = 'development';

const settingsSchema = z.record(z.string(), z.string());

/** The production adapters, pointed at the emulators and the fake services of the running stack. */
export function createDevDependencies(): FunctionDependencies {
  const settings = settingsSchema.parse(JSON.parse(process.env.DEV_FUNCTION_SETTINGS ?? ''));
  const app =
    getApps().find(({ name }) => name === APP_NAME) ??
    initializeApp(
      {
        projectId: DEV_PROJECT_ID,
        storageBucket: DEV_BUCKET_NAME,
        // The Auth emulator closes idle sockets, and a request on one fails with EPIPE.
        httpAgent: new Agent({ keepAlive: false }),
        credential: cert({
          projectId: DEV_PROJECT_ID,
          clientEmail: 'functions@wildacre.example',
          privateKey: process.env.DEV_SIGNING_KEY,
        }),
      },
      APP_NAME,
    );
  // BirdNET's weights are the operator's to supply, so development has none.
  return { ...createDependencies(app, () => settings), birdClassifier: fakeBirdClassifier };
}
