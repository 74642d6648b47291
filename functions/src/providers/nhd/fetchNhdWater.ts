import { z } from 'zod';

import { parseSettings } from '../../core/settings';
import { queryLayer } from '../arcgis/queryLayer';
import { padBounds, type Observation, type Parcel } from '../parcel';
import type { ProviderContext } from '../providerContext';
import {
  measureWaterFeatures,
  WATER_SEARCH_DISTANCE_METERS,
  type WaterFeature,
} from '../vector/waterFeatures';

const settingsSchema = z.object({
  NHD_BASE_URL: z
    .url()
    .default('https://hydro.nationalmap.gov/arcgis/rest/services/NHDPlus_HR/MapServer'),
});

export const NHD_LAYER_IDS = {
  networkFlowlines: 3,
  nonNetworkFlowlines: 4,
  riverAreas: 8,
  waterBodies: 9,
};

/**
 * Artificial paths (558) are absent: they also run through ponds, and a wide river is found by its
 * area. So are canals, ditches, pipelines and constructed basins.
 */
const TYPE_BY_FCODE_PREFIX: [string, WaterFeature['type']][] = [
  ['46006', 'perennial'],
  ['46007', 'ephemeral'],
  ['460', 'intermittent'], // Includes unclassified streams
  ['390', 'lake'],
  ['361', 'wetland'], // Playa
  ['466', 'wetland'],
];

const propertiesSchema = z.object({
  fcode: z.number().nullable(),
  gnis_name: z.string().nullish(),
});

function findWaterType(fcode: number | null): WaterFeature['type'] | undefined {
  return TYPE_BY_FCODE_PREFIX.find(([prefix]) => String(fcode).startsWith(prefix))?.[1];
}

export async function fetchNhdWater(
  context: ProviderContext,
  parcel: Parcel,
  signal: AbortSignal,
): Promise<Observation<'water'>> {
  const baseUrl = parseSettings(settingsSchema, context.getEnvironment()).NHD_BASE_URL;
  const parameters = {
    geometry: padBounds(parcel.bounds, WATER_SEARCH_DISTANCE_METERS).join(','),
    geometryType: 'esriGeometryEnvelope',
    spatialRel: 'esriSpatialRelIntersects',
    outFields: 'fcode,gnis_name',
    orderByFields: 'OBJECTID',
    geometryPrecision: '6',
  };
  const query = { provider: 'NHDPlus HR', parameters, propertiesSchema, signal };
  const layers = await Promise.all(
    Object.values(NHD_LAYER_IDS).map(id =>
      queryLayer(context, { ...query, layerUrl: `${baseUrl}/${id}` }),
    ),
  );

  const features = layers.flat().flatMap(({ properties, geometry }) => {
    const type = findWaterType(properties.fcode);
    const name = properties.gnis_name?.trim() || null;
    return type && geometry ? { type, name, shape: geometry } : [];
  });
  return { observedAtMs: null, payload: measureWaterFeatures(parcel, 'nhd', features) };
}
