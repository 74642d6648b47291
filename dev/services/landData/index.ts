import type { FakeService } from '../fakeService';
import { addArcGisRoutes } from './arcgis';
import { addFireRoutes } from './fire';
import { addGeocoderRoutes } from './geocoder';
import { addLandCoverRoutes } from './landCover';
import { addRapRoutes } from './rap';
import { addSoilRoutes } from './soil';
import { addTerrainRoutes } from './terrain';
import { addWaterwayRoutes } from './waterways';
import { addWeatherRoutes } from './weather';

/** Synthetic land data for any location, in the wire format of each provider. */
export const landDataService: FakeService = {
  getSettings: ({ servicesUrl }) => ({
    FIRMS_BASE_URL: `${servicesUrl}/firms`,
    GBIF_GEOCODER_URL: `${servicesUrl}/geocoder`,
    NHD_BASE_URL: `${servicesUrl}/nhd`,
    NLCD_WCS_URL: `${servicesUrl}/nlcd`,
    OPEN_METEO_URL: `${servicesUrl}/open-meteo`,
    OVERPASS_URL: `${servicesUrl}/overpass`,
    POWER_BASE_URL: `${servicesUrl}/power`,
    RAP_BASE_URL: `${servicesUrl}/rap`,
    RESOLVE_LAYER_URL: `${servicesUrl}/resolve`,
    SOIL_DATA_ACCESS_URL: `${servicesUrl}/soil`,
    TERRAIN_TILES_BASE_URL: `${servicesUrl}/terrain`,
    USDM_LAYER_URL: `${servicesUrl}/usdm`,
    WFIGS_BASE_URL: `${servicesUrl}/wfigs`,
    WORLDCOVER_BASE_URL: `${servicesUrl}/worldcover`,
  }),

  addRoutes(router) {
    addArcGisRoutes(router);
    addFireRoutes(router);
    addGeocoderRoutes(router);
    addLandCoverRoutes(router);
    addRapRoutes(router);
    addSoilRoutes(router);
    addTerrainRoutes(router);
    addWaterwayRoutes(router);
    addWeatherRoutes(router);
  },
};
