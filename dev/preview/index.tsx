import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { createBucketMediaStore } from '@/api/mediaStore';
import { App } from '@/app/App';
import { createMapboxImagery } from '@/config/satelliteImagery';
import type { AppDependencies } from '@/hooks/useDependencies';

import { createEmulatorBackend, createSampleImagery } from '../createEmulatorBackend';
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

window.previewApi = {
  setLocation,
  setSwitches,
  storage: browserDevice.storage,
  async signIn(email, password) {
    await signInWithEmailAndPassword(backend.auth, email, password);
  },
};

function renderInto(elementId: string, content: ReactNode) {
  const element = document.getElementById(elementId);
  if (element) createRoot(element).render(content);
}

renderInto('controls', <ControlPanel />);
void restoreDocuments().then(() => renderInto('app', <App dependencies={dependencies} />));
