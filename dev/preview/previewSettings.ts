import type { DevAddresses } from '../addresses';

/** Written into the page by the preview server. */
export interface PreviewSettings {
  addresses: DevAddresses;
  isLive: boolean;
  mapboxAccessToken: string | null;
}

declare global {
  interface Window {
    previewSettings: PreviewSettings;
  }
}
