import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { createBackend } from '@/api/backend';
import { createBucketMediaStore } from '@/api/mediaStore';
import { readAppSettings } from '@/config/appSettings';
import { createMapboxImagery } from '@/config/satelliteImagery';
import type { AppDependencies } from '@/hooks/useDependencies';
import { createNativeDevice } from '@/platform/native/createNativeDevice';
import { createSentryReporter } from '@/platform/native/sentryReporter';

export function createReleaseDependencies(): AppDependencies {
  const settings = readAppSettings();
  const device = createNativeDevice(createSentryReporter(settings.SENTRY_DSN));
  const firebaseApp = initializeApp({
    apiKey: settings.FIREBASE_API_KEY,
    appId: settings.FIREBASE_APP_ID,
    projectId: settings.FIREBASE_PROJECT_ID,
  });
  const backend = createBackend(firebaseApp, getReactNativePersistence(device.storage));
  return {
    backend,
    device,
    mediaStore: createBucketMediaStore(backend, device.files),
    satelliteImagery: createMapboxImagery(settings.MAPBOX_ACCESS_TOKEN),
  };
}
