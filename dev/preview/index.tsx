import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { createRoot } from 'react-dom/client';

import { createBucketMediaStore } from '@/api/mediaStore';
import { App } from '@/app/App';
import { createMapboxImagery } from '@/config/satelliteImagery';
import type { AppDependencies } from '@/hooks/useDependencies';

import {
  createEmulatorBackend,
  createSampleImagery,
  flushListenerRemovals,
} from '../createEmulatorBackend';
import { ControlPanel } from './ControlPanel';
import { browserDevice } from './device/browserDevice';
import { restoreDocuments } from './device/browserFiles';
import { setLocation } from './device/simulatedLocation';
import { installPolyfills } from './polyfills';
import { setSwitches } from './switches';

installPolyfills();

const { addresses, mapboxAccessToken } = window.previewSettings;
const backend = createEmulatorBackend(addresses, browserLocalPersistence);
const dependencies: AppDependencies = {
  backend,
  device: browserDevice,
  mediaStore: createBucketMediaStore(backend, browserDevice.files),
  satelliteImagery: mapboxAccessToken
    ? createMapboxImagery(mapboxAccessToken)
    : createSampleImagery(addresses),
};

function createRootById(elementId: string) {
  const element = document.getElementById(elementId);
  if (!element) throw new Error(`index.html has no element with id ${elementId}`);
  return createRoot(element);
}

const appRoot = createRootById('app');

window.previewApi = {
  setLocation,
  setSwitches,
  storage: browserDevice.storage,
  async signIn(email, password) {
    await signInWithEmailAndPassword(backend.auth, email, password);
  },
  async closeApp() {
    appRoot.unmount();
    await flushListenerRemovals(backend);
  },
};

createRootById('controls').render(<ControlPanel />);
void restoreDocuments().then(() => appRoot.render(<App dependencies={dependencies} />));
