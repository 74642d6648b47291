import type { FakeService } from '../fakeService';
import { createFakeGbif } from './fakeGbif';
import { addPlaceRoutes } from './fakePlaces';
import { SAMPLE_GBIF_DATA } from './sampleGbifData';

export const speciesService: FakeService = {
  getSettings: ({ servicesUrl }) => ({ GBIF_BASE_URL: `${servicesUrl}/gbif` }),

  addRoutes(router) {
    router.use('/gbif', createFakeGbif(SAMPLE_GBIF_DATA));
    addPlaceRoutes(router);
  },
};
