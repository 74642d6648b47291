import { formatLength, type UnitSystem } from '../format/units';
import type { SnapshotKind } from './payloads';
import type { Snapshot } from './snapshot';

export const SNAPSHOT_MEANINGS: Record<SnapshotKind, string> = {
  vegetation:
    'Plant cover is the share of the ground under living plants, estimated from satellite pictures. Each type is estimated separately, so they may not add up to 100%. Forage is one year’s growth of grasses and forbs. It is not a stocking rate.',
  drought:
    'In the United States, experts rate drought every week from rainfall, streams, soil moisture and local reports. Elsewhere, the last 90 days of rain are compared with the same days in earlier years. New plantings suffer first, so check before you sow.',
  fire: 'Wildfires and prescribed burns are reported by fire agencies in the United States. A hot spot is heat that a satellite saw: it can be a wildfire, a stubble burn or a factory. This is not an emergency alert. Always follow your local authority.',
  occurrences:
    'These are records published by museums, surveys and naturalists. At risk means vulnerable or worse on the global IUCN Red List. A record doesn’t prove that a species lives on your field, and an unrecorded species may still be there.',
  landcover:
    'Land cover is what a satellite sees on the ground. Natural cover is everything but crops, pasture, gardens and buildings. The map can’t tell native plants from introduced ones, and the worldwide map counts pasture and lawn as grassland.',
  solar:
    'This is the sunlight that reaches level ground on an average day, clouds included. Each kWh/m² equals one hour of full sun. Shade from your own trees, hills and buildings is not counted.',
  air: 'The US air quality index rates each pollutant, and the highest rating is the index. It comes from a forecast model, not a nearby monitor, so it can lag behind sudden smoke. If you smell smoke, trust your nose.',
  soil: 'These are typical topsoil values from the soil survey, weighted by how much of the field each soil covers. Texture and drainage decide which plants will thrive. Test a sample before you add lime or fertilizer.',
  water:
    'Distances run from your boundary to the nearest mapped water. A year-round stream always flows, a seasonal one flows for part of the year, and a storm-fed one only after rain. Banks are where new planting does the most for clean water.',
  terrain:
    'Slope is the rise over a distance: 10% climbs one step in ten. Level is under 3% and steep is over 15%. The steeper the ground, the faster water runs off and the more soil it takes along.',
  ecoregion:
    'An ecoregion is an area that shares a climate and a natural community of plants and animals. It shows what would grow here unaided, so your plan won’t suggest a forest on a prairie.',
};

export function describeResolution({ kind, payload }: Snapshot, unitSystem: UnitSystem): string {
  const formatSquares = (sideMeters: number) => `${formatLength(sideMeters, unitSystem)} squares`;
  switch (kind) {
    case 'vegetation':
      return `Averaged inside your boundary from ${formatSquares(30)}, once a year. Cover can be off by 3 to 10 points.`;
    case 'drought':
      return payload?.method === 'rainfall'
        ? `Regional: rainfall is modeled in ${formatSquares(50_000)}, and recent weeks are provisional.`
        : 'Regional: this is the driest class on the weekly map that touches your field.';
    case 'fire':
      return `Satellites see heat in ${formatSquares(375)}, hours after it starts and not through cloud. A reported fire is pinned where it started. Distance and direction are to its nearest edge, once that is mapped.`;
    case 'occurrences':
      return 'It covers the land around your field, not only the field. Well-visited places have more records.';
    case 'landcover':
    case 'terrain':
      return `Measured inside your boundary from ${payload ? formatSquares(payload.resolutionMeters) : 'a grid'}. Smaller features are missed.`;
    case 'solar':
      return `Regional: a long-term average in ${formatSquares(100_000)}.`;
    case 'air':
      return `Regional: modeled every hour in ${formatSquares(45_000)}, and finer in Europe.`;
    case 'soil':
      return 'Survey areas are clipped to your boundary. Each can hide small patches of another soil.';
    case 'water':
      return 'Measured to mapped lines and shores. Ditches, springs and small ponds are often missing.';
    case 'ecoregion':
      return `Regional: taken at the middle of your field, with climate averaged in ${formatSquares(50_000)}.`;
  }
}
