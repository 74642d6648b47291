import { computeDistanceMeters, type Position } from '@domain/geo/position';

import { SEED_FIELDS } from '../../seed/sampleFields';
import { findLandscape } from './landscapes';

/** The synthetic land cover, vegetation and water features of a field. */
export interface Site {
  /** Percent of the area by NLCD class code. */
  coverPercentByCode: Record<number, number>;
  /** RAP's annual, perennial, shrub, tree, litter and bare percentages. */
  vegetationPercents: number[];
  forageLbPerAcre: number;
  /** A negative distance from the field's edge puts the water inside the field. */
  stream?: { name: string | null; fcode: number; distanceMeters: number };
  lake?: { name: string; distanceMeters: number };
}

const SITES = {
  prairie: {
    coverPercentByCode: { 71: 52, 81: 20, 95: 14, 82: 6, 21: 5, 41: 3 },
    vegetationPercents: [14, 62, 3, 9, 7, 5],
    forageLbPerAcre: 3676,
    stream: { name: null, fcode: 46003, distanceMeters: 380 },
    lake: { name: 'Willow Lake', distanceMeters: 20 },
  },
  cropland: {
    coverPercentByCode: { 82: 88, 81: 5, 41: 4, 21: 3 },
    vegetationPercents: [43, 15, 1, 4, 14, 23],
    forageLbPerAcre: 2450,
    stream: { name: 'Bear Creek', fcode: 46006, distanceMeters: -70 },
  },
  pasture: {
    coverPercentByCode: { 81: 86, 41: 10, 21: 4 },
    vegetationPercents: [11, 58, 4, 11, 9, 7],
    forageLbPerAcre: 2500,
    stream: { name: null, fcode: 46003, distanceMeters: 240 },
  },
  woodland: {
    coverPercentByCode: { 41: 84, 71: 7, 90: 5, 81: 4 },
    vegetationPercents: [2, 16, 6, 72, 4, 1],
    forageLbPerAcre: 720,
    stream: { name: null, fcode: 46007, distanceMeters: 90 },
  },
  suburb: {
    coverPercentByCode: { 21: 60, 22: 40 },
    vegetationPercents: [8, 41, 5, 22, 6, 18],
    forageLbPerAcre: 1500,
  },
  mixedFarm: {
    coverPercentByCode: { 82: 58, 81: 23, 41: 12, 52: 4, 23: 3 },
    vegetationPercents: [30, 30, 4, 12, 10, 14],
    forageLbPerAcre: 2300,
    stream: { name: null, fcode: 46006, distanceMeters: 210 },
  },
  shrubland: {
    coverPercentByCode: { 52: 74, 71: 14, 31: 12 },
    vegetationPercents: [4, 9, 17, 1, 14, 55],
    forageLbPerAcre: 260,
    stream: { name: null, fcode: 46007, distanceMeters: 320 },
  },
} satisfies Record<string, Site>;
export type SiteName = keyof typeof SITES;

const SAMPLE_SITES = [
  { center: SEED_FIELDS.willowSlough.center, site: SITES.prairie },
  { center: SEED_FIELDS.oakRidge.center, site: SITES.woodland },
  { center: SEED_FIELDS.backGarden.center, site: SITES.suburb },
];
const SAMPLE_SITE_RADIUS_METERS = 1200;

/** Returns the site of the sample field at `position`, or else the landscape's typical site. */
export function findSite(position: Position): Site {
  const sample = SAMPLE_SITES.find(
    ({ center }) => computeDistanceMeters(center, position) < SAMPLE_SITE_RADIUS_METERS,
  );
  return sample?.site ?? SITES[findLandscape(position).siteName];
}
