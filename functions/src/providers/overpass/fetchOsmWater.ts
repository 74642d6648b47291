import { pairs } from 'd3-array';
import { z } from 'zod';

import { wrapPosition } from '@domain/geo/polygon';
import type { Position } from '@domain/geo/position';

import { padBounds, type Observation, type Parcel } from '../parcel';
import type { ProviderContext } from '../providerContext';
import type { Shape } from '../vector/shape';
import {
  measureWaterFeatures,
  WATER_SEARCH_DISTANCE_METERS,
  type WaterFeature,
} from '../vector/waterFeatures';
import { queryOverpass } from './queryOverpass';

const vertexSchema = z.object({ lat: z.number(), lon: z.number() });

/** A vertex outside the output box is null. */
const geometrySchema = z.array(vertexSchema.nullable()).default([]);

const elementSchema = z.object({
  tags: z.record(z.string(), z.string()).default({}),
  geometry: geometrySchema,
  members: z.array(z.object({ geometry: geometrySchema })).default([]),
});
type Element = z.infer<typeof elementSchema>;

/** `water` tag values of channels, which have a `waterway` line, and of constructed basins. */
const EXCLUDED_WATER_TAGS = ['river', 'stream', 'canal', 'ditch', 'drain', 'basin', 'wastewater'];

function buildQuery(parcel: Parcel): string {
  const [west, south, east, north] = padBounds(parcel.bounds, WATER_SEARCH_DISTANCE_METERS);
  // Rounded outward to 0.01 degrees, so that neighboring fields share a cached response.
  const formatCorner = (corner: Position, round: (value: number) => number) =>
    wrapPosition(corner)
      .map(degrees => round(degrees * 100) / 100)
      .reverse()
      .join(',');
  const box = [
    formatCorner([west, south], Math.floor),
    formatCorner([east, north], Math.ceil),
  ].join(',');
  return `[out:json][timeout:12];
(way[waterway~"^(river|stream)$"](${box});wr[natural~"^(water|wetland)$"](${box}););
out geom(${box});`;
}

function findWaterType({ tags }: Element): WaterFeature['type'] | null {
  if (tags.waterway === 'river' || tags.waterway === 'stream') {
    const isSeasonal = [tags.intermittent, tags.seasonal].some(value => value && value !== 'no');
    return isSeasonal ? 'intermittent' : 'perennial';
  }
  if (tags.natural === 'wetland') return 'wetland';
  return tags.natural === 'water' && !EXCLUDED_WATER_TAGS.includes(tags.water ?? '')
    ? 'lake'
    : null;
}

function toPosition({ lon, lat }: z.infer<typeof vertexSchema>): Position {
  return [lon, lat];
}

/** Converts a closed, unclipped way to an area, and any other element to its line segments. */
function toShape({ tags, geometry, members }: Element): Shape {
  const ring = geometry.filter(vertex => vertex !== null).map(toPosition);
  const isClosed = ring.length > 3 && String(ring[0]) === String(ring.at(-1));
  if (isClosed && ring.length === geometry.length && !tags.waterway) {
    return { paths: [ring], isArea: true };
  }
  const paths = [geometry, ...members.map(member => member.geometry)]
    .flatMap(vertices => pairs(vertices))
    .flatMap(([start, end]) => (start && end ? [[toPosition(start), toPosition(end)]] : []));
  return { paths, isArea: false };
}

export async function fetchOsmWater(
  context: ProviderContext,
  parcel: Parcel,
  signal: AbortSignal,
): Promise<Observation<'water'>> {
  const query = buildQuery(parcel);
  const { elements, observedAtMs } = await queryOverpass(context, query, elementSchema, signal);
  const features = elements.flatMap(element => {
    const type = findWaterType(element);
    return type ? { type, name: element.tags.name ?? null, shape: toShape(element) } : [];
  });
  return { observedAtMs, payload: measureWaterFeatures(parcel, 'openstreetmap', features) };
}
