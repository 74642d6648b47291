import { once } from 'node:events';

import cors from 'cors';
import express from 'express';

import type { Environment } from '@functions/core/settings';

import type { DevAddresses } from '../addresses';
import { bucketService } from './bucket';
import { consultationService } from './consultations';
import type { FakeService } from './fakeService';
import { addFaultRoutes } from './faults';
import { landDataService } from './landData';
import { mailService } from './mail';
import { mapService } from './maps';
import { modelService } from './model';
import { pictureService } from './pictures';
import { speciesService } from './species';

const FAKE_SERVICES = [
  bucketService,
  consultationService,
  landDataService,
  mailService,
  mapService,
  modelService,
  pictureService,
  speciesService,
];
const BODY_LIMIT = '20mb';

export function getFakeServiceSettings(
  addresses: DevAddresses,
  services: FakeService[] = FAKE_SERVICES,
): Environment {
  return Object.fromEntries(
    services.flatMap(service => Object.entries(service.getSettings(addresses))),
  );
}

/** Serves every fake outside service from one HTTP server. */
export async function startFakeServices(addresses: DevAddresses, stateDirectory: string) {
  const router = express.Router();
  router.get('/', (_request, response) => response.send('Sample data for Wildacre development.'));
  addFaultRoutes(router);
  for (const service of FAKE_SERVICES) service.addRoutes(router, { addresses, stateDirectory });

  const server = express().use(
    cors(),
    express.json({ limit: BODY_LIMIT }),
    express.urlencoded({ limit: BODY_LIMIT }),
    express.raw({ limit: BODY_LIMIT, type: '*/*' }),
    router,
  );
  const listener = server.listen(addresses.ports.services, addresses.host);
  // Closing an idle socket can fail the request that a busy client has just written to it.
  listener.keepAliveTimeout = 0;
  await once(listener, 'listening');
}
