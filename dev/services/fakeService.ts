import type { Router } from 'express';

import type { Environment } from '@functions/core/settings';

import type { DevAddresses } from '../addresses';

/** A local server that speaks the wire format of an outside service. */
export interface FakeService {
  /** The settings that point the production adapters at this service. */
  getSettings: (addresses: DevAddresses) => Environment;
  /** JSON, form and binary bodies are already parsed into `request.body`. */
  addRoutes: (router: Router, context: { addresses: DevAddresses; stateDirectory: string }) => void;
}
