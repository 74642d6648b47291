import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, doc, getDocFromServer } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createBackend, type Backend } from '@/api/backend';
import type { SatelliteImagery } from '@/config/satelliteImagery';

import { DEV_PROJECT_ID, type DevAddresses } from './addresses';

export function createEmulatorBackend(
  { host, ports }: DevAddresses,
  persistence: Persistence,
  appName?: string,
): Backend {
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' }, appName);
  const backend = createBackend(app, persistence);
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return backend;
}

/**
 * Resolves once the emulator has received the removal of each released listener. If the connection
 * closes first, the emulator reruns their queries after every later write.
 */
export async function flushListenerRemovals({ firestore }: Backend): Promise<void> {
  await Promise.allSettled([getDocFromServer(doc(firestore, 'species/none'))]);
}

export function createSampleImagery({ servicesUrl }: DevAddresses): SatelliteImagery {
  return {
    tileUrlTemplate: `${servicesUrl}/satellite/{z}/{x}/{y}.jpg`,
    attributions: [{ label: 'Generated sample imagery', url: servicesUrl }],
    requiresMapboxLogo: false,
  };
}
