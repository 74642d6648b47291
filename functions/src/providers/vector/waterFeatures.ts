import { sort, sum } from 'd3-array';

import { flowTypeSchema, type FlowType, type PayloadByKind } from '@domain/snapshots/payloads';

import type { Parcel } from '../parcel';
import { createParcelIndex } from './parcelIndex';
import type { Shape } from './shape';

type Water = PayloadByKind['water'];

export interface WaterFeature {
  type: FlowType | 'lake' | 'wetland';
  name: string | null;
  shape: Shape;
}

export const WATER_SEARCH_DISTANCE_METERS = 500;

/** Reduces `features` to the nearest one of each type, and the stream length inside `parcel`. */
export function measureWaterFeatures(
  parcel: Parcel,
  dataset: Water['dataset'],
  features: WaterFeature[],
): Water {
  const index = createParcelIndex(parcel);
  const nearbyFeatures = sort(
    features.flatMap(feature => {
      const distanceMeters = index.measureDistance(feature.shape, WATER_SEARCH_DISTANCE_METERS);
      return distanceMeters === null ? [] : { ...feature, distanceMeters };
    }),
    feature => feature.distanceMeters,
    // Among the features inside the parcel, a named one is the most recognizable.
    feature => feature.name === null,
  );

  function listNearest<Type extends WaterFeature['type']>(types: readonly Type[]) {
    const nearestOfEachType = types.flatMap(type => {
      const nearest = nearbyFeatures.find(feature => feature.type === type);
      if (!nearest) return [];
      return { type, name: nearest.name, distanceMeters: Math.round(nearest.distanceMeters) };
    });
    return sort(nearestOfEachType, feature => feature.distanceMeters);
  }

  const crossingStreams = nearbyFeatures.filter(
    ({ type, distanceMeters }) => distanceMeters === 0 && type !== 'lake' && type !== 'wetland',
  );
  return {
    dataset,
    searchDistanceMeters: WATER_SEARCH_DISTANCE_METERS,
    streams: listNearest(flowTypeSchema.options).map(({ type, ...stream }) => ({
      flowType: type,
      ...stream,
    })),
    streamLengthInFieldMeters: Math.round(
      sum(crossingStreams, ({ shape }) => index.measureLengthInside(shape)),
    ),
    nearestWaterBody: listNearest(['lake', 'wetland'])[0] ?? null,
  };
}
