import { group } from 'd3-array';
import { z } from 'zod';

import { positionSchema } from '@domain/geo/position';
import { HOUR_MS, MINUTE_MS } from '@domain/time';

import { parseSettings } from '../../core/settings';
import { queryLayer } from '../arcgis/queryLayer';
import { ProviderError } from '../http';
import { readThroughCache } from '../providerCache';
import type { ProviderContext } from '../providerContext';
import { shapeSchema } from '../vector/shape';

const settingsSchema = z.object({
  WFIGS_BASE_URL: z
    .url()
    .default('https://services3.arcgis.com/T4QMspbfLg3qTGWY/arcgis/rest/services'),
});

const attributesSchema = z.object({
  irwinid: z.string().nullable(),
  incidentname: z.string().nullable(),
  /** `WF` wildfire, `CX` complex of wildfires, `RX` prescribed burn. */
  incidenttypecategory: z.string().nullable(),
  /** In acres. */
  incidentsize: z.number().nullable(),
  percentcontained: z.number().nullable(),
  firediscoverydatetime: z.number().nullable(),
  containmentdatetime: z.number().nullable(),
  fireoutdatetime: z.number().nullable(),
  iscpxchild: z.number().nullable(),
});

const incidentRecordSchema = attributesSchema.extend({
  position: positionSchema,
  perimeters: z.array(shapeSchema),
});
export type IncidentRecord = z.infer<typeof incidentRecordSchema>;

const nationalListSchema = z.object({
  records: z.array(incidentRecordSchema),
  retrievedAtMs: z.number(),
});

async function downloadRecords(context: ProviderContext, baseUrl: string, signal: AbortSignal) {
  const allFeatures = { where: '1=1', orderByFields: 'OBJECTID' };
  const [incidents, perimeters] = await Promise.all([
    queryLayer(context, {
      provider: 'WFIGS',
      layerUrl: `${baseUrl}/WFIGS_Incident_Locations_Current/FeatureServer/0`,
      parameters: {
        ...allFeatures,
        outFields:
          'IrwinID,IncidentName,IncidentTypeCategory,IncidentSize,PercentContained,' +
          'FireDiscoveryDateTime,ContainmentDateTime,FireOutDateTime,IsCpxChild',
        geometryPrecision: '5',
      },
      propertiesSchema: attributesSchema,
      signal,
    }),
    queryLayer(context, {
      provider: 'WFIGS',
      layerUrl: `${baseUrl}/WFIGS_Interagency_Perimeters_Current/FeatureServer/0`,
      // Generalized to about 200 m, so that the perimeters of a fire season fit one cache entry.
      parameters: {
        ...allFeatures,
        outFields: 'attr_IrwinID',
        maxAllowableOffset: '0.002',
        geometryPrecision: '3',
      },
      propertiesSchema: z.object({ attr_irwinid: z.string().nullable() }),
      signal,
    }),
  ]);
  // The list has hundreds of records in every season, so an empty one is a fault of the service.
  if (incidents.length === 0) {
    throw new ProviderError('invalid_response', 'WFIGS sent an empty national incident list');
  }

  const perimetersById = group(perimeters, perimeter => perimeter.properties.attr_irwinid);
  perimetersById.delete(null);
  return incidents.flatMap(({ properties, geometry }): IncidentRecord[] => {
    const position = geometry?.paths[0]?.[0];
    const shapes = perimetersById.get(properties.irwinid)?.flatMap(match => match.geometry ?? []);
    return position ? [{ ...properties, position, perimeters: shapes ?? [] }] : [];
  });
}

/** All WFIGS consumers share one quota, so the national list is cached and searched locally. */
export function fetchNationalIncidents(context: ProviderContext, signal: AbortSignal) {
  const baseUrl = parseSettings(settingsSchema, context.getEnvironment()).WFIGS_BASE_URL;
  const cachePolicy = {
    key: `${baseUrl}#incidents`,
    schema: nationalListSchema,
    maxAgeMs: 15 * MINUTE_MS,
    staleIfErrorMs: 3 * HOUR_MS,
  };
  return readThroughCache(context, cachePolicy, async () => ({
    records: await downloadRecords(context, baseUrl, signal),
    retrievedAtMs: context.getNowMs(),
  }));
}
