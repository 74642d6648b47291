import type { Backend } from '@/api/backend';
import type { MediaStore } from '@/api/mediaStore';
import type { SatelliteImagery } from '@/config/satelliteImagery';
import type { Device } from '@/platform/device';

import { createRequiredContext } from './createRequiredContext';

/** Everything that differs between release builds, debug builds, the preview and tests. */
export interface AppDependencies {
  backend: Backend;
  device: Device;
  mediaStore: MediaStore;
  satelliteImagery: SatelliteImagery;
}

export const [DependenciesContext, useDependencies] =
  createRequiredContext<AppDependencies>('DependenciesContext');

export function useBackend(): Backend {
  return useDependencies().backend;
}

export function useDevice(): Device {
  return useDependencies().device;
}
