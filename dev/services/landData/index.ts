import type { FakeService } from '../fakeService';
import { addGeocoderRoutes } from './geocoder';

export const landDataService: FakeService = {
  getSettings: ({ servicesUrl }) => ({
    GBIF_GEOCODER_URL: `${servicesUrl}/geocoder`,
    OVERPASS_URL: `${servicesUrl}/overpass`,
  }),
  addRoutes: addGeocoderRoutes,
};
