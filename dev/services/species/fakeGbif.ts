import { Router } from 'express';

import type { FakeGbifData } from './fakeGbifData';
import { addOccurrenceRoutes } from './occurrenceRoutes';
import { addTaxonomyRoutes } from './taxonomyRoutes';

/** Serves `data` in the wire format of the GBIF API. */
export function createFakeGbif(data: FakeGbifData): Router {
  const router = Router();
  addTaxonomyRoutes(router, data.taxa);
  addOccurrenceRoutes(router, data);
  return router;
}
