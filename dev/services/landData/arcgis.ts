import type { Router } from 'express';
import { z } from 'zod';

import { createRectangle, getBoundsCenter } from '@domain/geo/polygon';
import { boundsSchema, positionSchema, type Bounds } from '@domain/geo/position';
import { DAY_MS } from '@domain/time';
import { NHD_LAYER_IDS } from '@functions/providers/nhd/fetchNhdWater';
import { padBounds } from '@functions/providers/parcel';
import { findCountry } from '@functions/providers/region/territory';
import { WATER_SEARCH_DISTANCE_METERS } from '@functions/providers/vector/waterFeatures';

import { findLandscape } from './landscapes';
import { findSite } from './sites';

interface Feature {
  properties: object;
  geometry?: object;
}

const querySchema = z.object({ geometry: z.string().default('') });

/** Returns the numbers of the `geometry` parameter, whatever its `geometryType`. */
function parseCoordinates(body: unknown): number[] {
  const { geometry } = querySchema.parse(body);
  return geometry.match(/-?[\d.]+(e-\d+)?/g)?.map(Number) ?? [];
}

export function buildCollection(features: Feature[]) {
  return {
    type: 'FeatureCollection',
    features: features.map(feature => ({ type: 'Feature', geometry: null, ...feature })),
  };
}

/** A map is dated Tuesday and released on Thursday, which is the weekday of the epoch. */
function getLatestMapDateMs(): number {
  return Date.now() - (Date.now() % (7 * DAY_MS)) - 2 * DAY_MS;
}

/** Places the site's stream south of the field in `envelope`, and its lake east of it. */
function listWaterFeatures(layerId: number, envelope: Bounds): Feature[] {
  const { stream, lake } = findSite(getBoundsCenter(envelope));
  const [west, south, east, north] = envelope;
  const padField = (meters: number) => padBounds(envelope, meters - WATER_SEARCH_DISTANCE_METERS);
  if (stream && layerId === NHD_LAYER_IDS.networkFlowlines) {
    const [, latitude] = padField(stream.distanceMeters);
    const coordinates = [west, east].map(longitude => [longitude, latitude]);
    const properties = { fcode: stream.fcode, gnis_name: stream.name };
    return [{ properties, geometry: { type: 'LineString', coordinates } }];
  }
  if (lake && layerId === NHD_LAYER_IDS.waterBodies) {
    const [, , shoreLongitude] = padField(lake.distanceMeters);
    const properties = { fcode: 39004, gnis_name: lake.name };
    return [{ properties, geometry: createRectangle([shoreLongitude, south, east, north]) }];
  }
  return [];
}

export function addArcGisRoutes(router: Router): void {
  router.post('/usdm/query', (request, response) => {
    const position = positionSchema.safeParse(parseCoordinates(request.body).slice(0, 2)).data;
    const DM = position ? findLandscape(position).droughtClass : 0;
    const properties = { DM, MapDate: getLatestMapDateMs() };
    response.json(buildCollection(DM === undefined ? [] : [{ properties }]));
  });

  router.post('/nhd/:layerId/query', (request, response) => {
    const envelope = boundsSchema.parse(parseCoordinates(request.body));
    response.json(buildCollection(listWaterFeatures(Number(request.params.layerId), envelope)));
  });

  router.post('/resolve/query', async (request, response) => {
    const position = positionSchema.parse(parseCoordinates(request.body));
    const [ECO_ID, ECO_NAME, BIOME_NUM] = findLandscape(position).ecoregion;
    const isAtSea = (await findCountry(position)).countryCode === null;
    response.json(
      buildCollection(isAtSea ? [] : [{ properties: { ECO_ID, ECO_NAME, BIOME_NUM } }]),
    );
  });
}
