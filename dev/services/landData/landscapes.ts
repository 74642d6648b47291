import type { Position } from '@domain/geo/position';

import { findNearest } from './nearest';
import type { SiteName } from './sites';

/** Name, percent of the area, drainage, organic matter, pH, sand and clay. */
type SoilUnit = [string, number, string, number, number, number, number];

/** The synthetic climate, soil and terrain around a location. */
interface Landscape {
  longitude: number;
  latitude: number;
  ecoregion: [id: number, name: string, biomeNumber: number];
  siteName: SiteName;
  soilUnits: SoilUnit[];
  rainfallMm: number;
  celsius: number;
  kwhPerM2: number;
  elevationMeters: number;
  reliefMeters: number;
  droughtClass?: number;
}

const PRAIRIE_SOILS: SoilUnit[] = [
  ['Webster clay loam, 0 to 2 percent slopes', 44, 'Poorly drained', 5.6, 6.9, 27, 33],
  ['Clarion loam, 2 to 6 percent slopes', 33, 'Well drained', 3.3, 6.4, 43, 24],
  ['Okoboji silty clay loam, 0 to 1 percent slopes', 23, 'Very poorly drained', 7.2, 7.2, 17, 37],
];
const FOREST_SOILS: SoilUnit[] = [
  ['Hayesville loam, 7 to 15 percent slopes', 68, 'Well drained', 1.6, 5.2, 42, 22],
  ['Thurmont loam, 2 to 7 percent slopes', 32, 'Well drained', 1.9, 5.4, 45, 17],
];
const DRYLAND_SOILS: SoilUnit[] = [
  ['Sandy loam, 0 to 6 percent slopes', 71, 'Well drained', 0.9, 7.7, 66, 13],
  ['Gravelly loamy sand, 5 to 20 percent slopes', 29, 'Excessively drained', 0.5, 8.1, 81, 6],
];

// prettier-ignore
const LANDSCAPES: Landscape[] = [
  { longitude: -93.5, latitude: 42.1, ecoregion: [388, 'Central Tallgrass prairie', 8],
    siteName: 'cropland', soilUnits: PRAIRIE_SOILS, droughtClass: 0,
    rainfallMm: 905, celsius: 9.4, kwhPerM2: 4, elevationMeters: 308, reliefMeters: 4.2 },
  { longitude: -78.7, latitude: 38.1, ecoregion: [331, 'Appalachian-Blue Ridge forests', 4],
    siteName: 'pasture', soilUnits: FOREST_SOILS,
    rainfallMm: 1150, celsius: 12.8, kwhPerM2: 4.1, elevationMeters: 245, reliefMeters: 17 },
  { longitude: -104, latitude: 42, ecoregion: [402, 'Western shortgrass prairie', 8],
    siteName: 'shrubland', soilUnits: DRYLAND_SOILS, droughtClass: 2,
    rainfallMm: 380, celsius: 8.9, kwhPerM2: 4.6, elevationMeters: 1640, reliefMeters: 7 },
  { longitude: -113, latitude: 33, ecoregion: [435, 'Sonoran desert', 13],
    siteName: 'shrubland', soilUnits: DRYLAND_SOILS, droughtClass: 3,
    rainfallMm: 180, celsius: 22.3, kwhPerM2: 5.9, elevationMeters: 420, reliefMeters: 6 },
  { longitude: -123, latitude: 44, ecoregion: [403, 'Willamette Valley oak savanna', 8],
    siteName: 'mixedFarm', soilUnits: FOREST_SOILS,
    rainfallMm: 1180, celsius: 11.2, kwhPerM2: 3.7, elevationMeters: 95, reliefMeters: 8 },
  { longitude: 9, latitude: 50.6, ecoregion: [686, 'Western European broadleaf forests', 4],
    siteName: 'mixedFarm', soilUnits: [],
    rainfallMm: 760, celsius: 9.1, kwhPerM2: 2.9, elevationMeters: 260, reliefMeters: 10 },
  { longitude: 36, latitude: -0.3, ecoregion: [8, 'East African montane forests', 1],
    siteName: 'mixedFarm', soilUnits: [],
    rainfallMm: 1020, celsius: 16.4, kwhPerM2: 5.8, elevationMeters: 2165, reliefMeters: 9 },
];

export function findLandscape(position: Position): Landscape {
  return findNearest(LANDSCAPES, position);
}
