import { formatLength, type UnitSystem } from '../../format/units';
import type { FlowType, PayloadByKind } from '../payloads';
import { buildFacts, type SnapshotSummary } from './snapshotSummary';

type Water = PayloadByKind['water'];

export const WATER_TYPE_LABELS: Record<FlowType | 'lake' | 'wetland', string> = {
  perennial: 'Year-round stream',
  intermittent: 'Seasonal stream',
  ephemeral: 'Storm-fed stream',
  lake: 'Lake or pond',
  wetland: 'Wetland',
};

/** Returns the streams and the nearest water body in one list, nearest first. */
export function listWaterFeatures({ streams, nearestWaterBody }: Water) {
  return [
    ...streams.map(({ flowType, ...stream }) => ({ ...stream, type: flowType })),
    ...(nearestWaterBody ? [nearestWaterBody] : []),
  ].sort((first, second) => first.distanceMeters - second.distanceMeters);
}

export function formatWaterDistance(
  distanceMeters: number | undefined,
  unitSystem: UnitSystem,
): string {
  if (distanceMeters === undefined) return 'None nearby';
  return distanceMeters === 0 ? 'In the field' : formatLength(distanceMeters, unitSystem);
}

function describeNearestWater(water: Water, unitSystem: UnitSystem) {
  const [nearest] = listWaterFeatures(water);
  if (!nearest) {
    return {
      figure: 'None mapped',
      qualifier: `within ${formatLength(water.searchDistanceMeters, unitSystem)}`,
      sentence: 'Small streams and ponds can be missing from the map.',
    };
  }
  const subject = nearest.name ?? `A ${WATER_TYPE_LABELS[nearest.type].toLowerCase()}`;
  const isInField = nearest.distanceMeters === 0;
  return {
    figure: formatWaterDistance(nearest.distanceMeters, unitSystem),
    qualifier: isInField ? null : 'to the nearest water',
    sentence: `${subject} ${isInField ? 'reaches this field' : 'lies beyond the boundary'}.`,
  };
}

export function summarizeWater(water: Water, unitSystem: UnitSystem): SnapshotSummary {
  const lengthMeters = water.streamLengthInFieldMeters;
  return {
    ...describeNearestWater(water, unitSystem),
    facts: buildFacts({
      'Stream in the field': lengthMeters > 0 ? formatLength(lengthMeters, unitSystem) : null,
      'Nearest stream':
        lengthMeters > 0 ? null : formatWaterDistance(water.streams[0]?.distanceMeters, unitSystem),
      'Lake or wetland': formatWaterDistance(water.nearestWaterBody?.distanceMeters, unitSystem),
    }),
  };
}
