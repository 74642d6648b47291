import { SQUARE_METERS_PER_HECTARE } from '@domain/geo/measurePolygon';
import type { Polygon } from '@domain/geo/polygon';
import type { Bounds, Position } from '@domain/geo/position';
import { clamp } from '@domain/math';
import type { PayloadByKind, SnapshotKind } from '@domain/snapshots/payloads';

/** The geometry of a field. An adapter receives no other field data. */
export interface Parcel {
  polygon: Polygon;
  bounds: Bounds;
  centroid: Position;
  areaHa: number;
}

/** The result of an adapter for a parcel. Without coverage, the adapter returns null instead. */
export interface Observation<Kind extends SnapshotKind> {
  payload: PayloadByKind[Kind];
  /** Null for a survey that carries no date. */
  observedAtMs: number | null;
}

const METERS_PER_DEGREE = 111_000;
const MIN_PARCEL_PIXEL_COUNT = 10;

/** Returns the approximate length of one degree of longitude and of latitude within `bounds`. */
export function computeMetersPerDegree([, south, , north]: Bounds): [number, number] {
  const latitudeRadians = ((south + north) / 2) * (Math.PI / 180);
  return [METERS_PER_DEGREE * Math.cos(latitudeRadians), METERS_PER_DEGREE];
}

export function padBounds(bounds: Bounds, paddingMeters: number): Bounds {
  const [west, south, east, north] = bounds;
  const [longitudeScale, latitudeScale] = computeMetersPerDegree(bounds);
  return [
    west - paddingMeters / longitudeScale,
    clamp(south - paddingMeters / latitudeScale, -90, 90),
    east + paddingMeters / longitudeScale,
    clamp(north + paddingMeters / latitudeScale, -90, 90),
  ];
}

/** Returns true when `parcel` covers too few pixels for a value to describe the parcel itself. */
export function isBelowResolution({ areaHa }: Parcel, resolutionMeters: number): boolean {
  return (areaHa * SQUARE_METERS_PER_HECTARE) / resolutionMeters ** 2 < MIN_PARCEL_PIXEL_COUNT;
}

/** Returns the time that represents an annual product: July 1 is in `year` in every time zone. */
export function getMidyearMs(year: number): number {
  return Date.UTC(year, 6, 1);
}
