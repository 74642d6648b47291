import { measurePolygon } from '@domain/geo/measurePolygon';
import { computeBounds, createRectangle, getOuterRing, type Polygon } from '@domain/geo/polygon';
import type { Parcel } from '@functions/providers/parcel';

export function buildParcel(polygon: Polygon): Parcel {
  const { areaHa, centroid } = measurePolygon(polygon);
  return { polygon, areaHa, centroid, bounds: computeBounds(getOuterRing(polygon)) };
}

/** Tallgrass prairie at the Konza Prairie Biological Station, Kansas. */
export const KONZA_PARCEL = buildParcel(createRectangle([-96.57, 39.09, -96.555, 39.1]));

/** Farmland near Njoro, Kenya. */
export const NJORO_PARCEL = buildParcel(createRectangle([35.948, -0.332, 35.952, -0.328]));
