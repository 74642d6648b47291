import pRetry from 'p-retry';
import { z } from 'zod';

import type { Bounds } from '@domain/geo/position';

import { parseSettings } from '../../core/settings';
import { ProviderError } from '../http';
import {
  computeMetersPerDegree,
  getMidyearMs,
  isBelowResolution,
  padBounds,
  type Observation,
  type Parcel,
} from '../parcel';
import type { ProviderContext } from '../providerContext';
import { computeCoverShares, type CoverLegend } from '../raster/coverShares';
import { fetchGeoTiff } from '../raster/geoTiff';

const settingsSchema = z.object({
  NLCD_WCS_URL: z
    .url()
    .default('https://dmsdata.cr.usgs.gov/geoserver/mrlc_Land-Cover-Native_conus_year_data/wcs'),
  NLCD_YEAR: z.coerce.number().int().min(1985).default(2025),
});

const RESOLUTION_METERS = 30;
const MAX_SIDE_PIXELS = 2000;

export const NLCD_LEGEND: CoverLegend = {
  provider: 'NLCD',
  nodataCode: 250,
  classByCode: {
    11: 'water',
    12: 'snow',
    21: 'garden',
    22: 'garden',
    23: 'built',
    24: 'built',
    31: 'bare',
    41: 'tree',
    42: 'tree',
    43: 'tree',
    52: 'shrub',
    71: 'grassland',
    81: 'pasture',
    82: 'crop',
    90: 'wetland',
    95: 'wetland',
  },
};

function buildCoverageQuery(bounds: Bounds, year: number): URLSearchParams {
  const [west, south, east, north] = bounds;
  const [longitudeScale, latitudeScale] = computeMetersPerDegree(bounds);
  const formatPixelCount = (meters: number) =>
    String(Math.min(Math.ceil(meters / RESOLUTION_METERS), MAX_SIDE_PIXELS));
  return new URLSearchParams({
    service: 'WCS',
    version: '1.0.0',
    request: 'GetCoverage',
    coverage: 'Land-Cover-Native_conus_year_data',
    crs: 'EPSG:4326',
    bbox: bounds.join(','),
    width: formatPixelCount((east - west) * longitudeScale),
    height: formatPixelCount((north - south) * latitudeScale),
    format: 'GeoTIFF',
    time: `${year}-01-01T00:00:00.000Z`,
  });
}

export async function fetchNlcdCover(
  context: ProviderContext,
  parcel: Parcel,
  signal: AbortSignal,
): Promise<Observation<'landcover'> | null> {
  const settings = parseSettings(settingsSchema, context.getEnvironment());
  const year = settings.NLCD_YEAR;
  const query = buildCoverageQuery(padBounds(parcel.bounds, RESOLUTION_METERS), year);
  const request = { provider: NLCD_LEGEND.provider, url: settings.NLCD_WCS_URL, query, signal };

  // The service intermittently answers a valid request with HTTP 404.
  const raster = await pRetry(() => fetchGeoTiff(context, request, parcel.bounds), {
    retries: 1,
    minTimeout: 0,
    shouldRetry: error => error instanceof ProviderError && error.httpStatus === 404,
  });
  const classes = computeCoverShares([raster], parcel.polygon, NLCD_LEGEND);
  if (!classes) return null;
  return {
    observedAtMs: getMidyearMs(year),
    payload: {
      dataset: 'nlcd',
      year,
      resolutionMeters: RESOLUTION_METERS,
      classes,
      isNeighborhoodEstimate: isBelowResolution(parcel, RESOLUTION_METERS),
    },
  };
}
