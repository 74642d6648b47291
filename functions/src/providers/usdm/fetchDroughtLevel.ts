import { max } from 'd3-array';
import { z } from 'zod';

import { droughtLevelSchema } from '@domain/snapshots/payloads';

import { parseSettings } from '../../core/settings';
import { queryLayer } from '../arcgis/queryLayer';
import { ProviderError } from '../http';
import type { Observation, Parcel } from '../parcel';
import type { ProviderContext } from '../providerContext';

const settingsSchema = z.object({
  USDM_LAYER_URL: z
    .url()
    .default(
      'https://services5.arcgis.com/0OTVzJS4K09zlixn/arcgis/rest/services/USDM_current/FeatureServer/0',
    ),
});

/** Indexed by `DM`: 0 is already a dry class, and land without drought has no feature. */
const DRY_LEVELS = droughtLevelSchema.exclude(['none']).options;

/** Returns the most severe class of the current US Drought Monitor map that touches `parcel`. */
export async function fetchDroughtLevel(
  context: ProviderContext,
  parcel: Parcel,
  signal: AbortSignal,
): Promise<Observation<'drought'>> {
  const layerUrl = parseSettings(settingsSchema, context.getEnvironment()).USDM_LAYER_URL;
  const layer = { provider: 'USDM', layerUrl, signal };
  // ArcGIS winds rings in the opposite direction to GeoJSON.
  const rings = parcel.polygon.coordinates.map(ring => ring.toReversed());

  const [intersectingAreas, allAreas] = await Promise.all([
    queryLayer(context, {
      ...layer,
      parameters: {
        geometry: JSON.stringify({ rings, spatialReference: { wkid: 4326 } }),
        geometryType: 'esriGeometryPolygon',
        spatialRel: 'esriSpatialRelIntersects',
        outFields: 'DM',
        returnGeometry: 'false',
      },
      propertiesSchema: z.object({ dm: z.int().min(0).max(4) }),
    }),
    // An empty intersection carries no date, so the date comes from the whole map.
    queryLayer(context, {
      ...layer,
      parameters: { where: '1=1', outFields: 'MapDate', returnGeometry: 'false' },
      propertiesSchema: z.object({ mapdate: z.number() }),
    }),
  ]);

  const observedAtMs = max(allAreas, area => area.properties.mapdate);
  if (observedAtMs === undefined) {
    throw new ProviderError('invalid_response', 'USDM sent a national map without features');
  }
  const level = DRY_LEVELS.findLast((_, dm) =>
    intersectingAreas.some(area => area.properties.dm === dm),
  );
  return { observedAtMs, payload: { method: 'drought_monitor', level: level ?? 'none' } };
}
