import type { LocationFix } from '@/platform/location';
import type { KeyValueStorage } from '@/platform/storage';

import type { Switches } from './switches';

/** What the control panel, the end-to-end tests and the benchmarks can do to the preview. */
export interface PreviewApi {
  signIn: (email: string, password: string) => Promise<void>;
  closeApp: () => Promise<void>;
  setSwitches: (changes: Partial<Switches>) => void;
  setLocation: (fix: Omit<LocationFix, 'timestampMs'> & Partial<LocationFix>) => void;
  storage: KeyValueStorage;
}

declare global {
  interface Window {
    previewApi: PreviewApi;
  }
}
