import { z } from 'zod';

import type { Position } from '@domain/geo/position';
import { roundPosition } from '@domain/geo/roundPosition';
import { biomeSchema } from '@domain/snapshots/biome';
import { PAYLOAD_SCHEMAS } from '@domain/snapshots/payloads';
import { DAY_MS } from '@domain/time';

import { parseSettings } from '../../core/settings';
import { queryLayer } from '../arcgis/queryLayer';
import { ProviderError } from '../http';
import { readThroughCache } from '../providerCache';
import type { ProviderContext } from '../providerContext';

const settingsSchema = z.object({
  RESOLVE_LAYER_URL: z
    .url()
    .default(
      'https://services.arcgis.com/P3ePLMYs2RVChkJx/arcgis/rest/services/Resolve_Ecoregions/FeatureServer/0',
    ),
});

/** This `ECO_ID` has no biome. */
const ROCK_AND_ICE_ID = 0;
const SHORELINE_SEARCH = { distance: '5000', units: 'esriSRUnit_Meter' };

const ecoregionSchema = PAYLOAD_SCHEMAS.ecoregion
  .pick({ ecoregionId: true, ecoregionName: true, biome: true })
  .nullable();

/** Returns the RESOLVE ecoregion at `position`, or null at sea and on rock and ice. */
export function findEcoregion(context: ProviderContext, position: Position, signal: AbortSignal) {
  const layerUrl = parseSettings(settingsSchema, context.getEnvironment()).RESOLVE_LAYER_URL;
  const geometry = roundPosition(position).join(',');

  async function queryPoint(searchParameters = {}) {
    const [feature] = await queryLayer(context, {
      provider: 'RESOLVE',
      layerUrl,
      parameters: {
        geometry,
        geometryType: 'esriGeometryPoint',
        spatialRel: 'esriSpatialRelIntersects',
        outFields: 'ECO_ID,ECO_NAME,BIOME_NUM',
        returnGeometry: 'false',
        ...searchParameters,
      },
      propertiesSchema: z.object({ eco_id: z.int(), eco_name: z.string(), biome_num: z.int() }),
      signal,
    });
    return feature?.properties;
  }

  const key = `${layerUrl}?${geometry}`;
  const cachePolicy = { key, schema: ecoregionSchema, maxAgeMs: 365 * DAY_MS };
  return readThroughCache(context, cachePolicy, async () => {
    // The shoreline is generalized, so a coastal field can lie outside every polygon.
    const match = (await queryPoint()) ?? (await queryPoint(SHORELINE_SEARCH));
    if (!match || match.eco_id === ROCK_AND_ICE_ID) return null;

    const biome = biomeSchema.options[match.biome_num - 1];
    if (!biome) {
      throw new ProviderError(
        'invalid_response',
        `RESOLVE sent unknown BIOME_NUM ${match.biome_num}`,
      );
    }
    return { ecoregionId: match.eco_id, ecoregionName: match.eco_name, biome };
  });
}
