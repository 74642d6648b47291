import type { LocationFix } from '@/platform/location';

import type { Switches } from './switches';

/** What the control panel and the end-to-end tests can do to the preview. */
export interface PreviewApi {
  signIn: (email: string, password: string) => Promise<void>;
  setSwitches: (changes: Partial<Switches>) => void;
  setLocation: (fix: Omit<LocationFix, 'timestampMs'> & Partial<LocationFix>) => void;
}

declare global {
  interface Window {
    previewApi: PreviewApi;
  }
}
