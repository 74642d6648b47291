import { z } from 'zod';

import { formatNumber } from './numbers';

export const unitSystemSchema = z.enum(['metric', 'imperial']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export const ACRES_PER_HECTARE = 2.4710538;
export const KG_PER_HA_PER_LB_PER_ACRE = 1.12085;
export const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const MILLIMETERS_PER_INCH = 25.4;

export function formatArea(areaHa: number, unitSystem: UnitSystem): string {
  const [area, unit] =
    unitSystem === 'metric' ? [areaHa, 'ha'] : [areaHa * ACRES_PER_HECTARE, 'ac'];
  if (area > 0 && area < 0.005) return `<0.01 ${unit}`;
  if (area < 1) return `${formatNumber(area, 2)} ${unit}`;
  return `${formatNumber(area, area < 1000 ? 1 : 0)} ${unit}`;
}

/** Formats `areaHa` in both unit systems, with `unitSystem` first: "12.4 ha · 30.6 ac". */
export function formatAreaInBothUnits(areaHa: number, unitSystem: UnitSystem): string {
  return `${formatArea(areaHa, unitSystem)} · ${formatArea(areaHa, getOtherUnitSystem(unitSystem))}`;
}

export function getOtherUnitSystem(unitSystem: UnitSystem): UnitSystem {
  return unitSystem === 'metric' ? 'imperial' : 'metric';
}

export function formatLength(meters: number, unitSystem: UnitSystem): string {
  const isMetric = unitSystem === 'metric';
  if (Math.round(isMetric ? meters : meters / METERS_PER_FOOT) < 1000) {
    return formatElevation(meters, unitSystem);
  }
  const [length, unit] = isMetric ? [meters / 1000, 'km'] : [meters / METERS_PER_MILE, 'mi'];
  return `${formatNumber(length, length < 10 ? 1 : 0).replace(/\.0$/, '')} ${unit}`;
}

export function formatElevation(meters: number, unitSystem: UnitSystem): string {
  return unitSystem === 'metric'
    ? `${formatNumber(meters)} m`
    : `${formatNumber(meters / METERS_PER_FOOT)} ft`;
}

export function formatPrecipitation(millimeters: number, unitSystem: UnitSystem): string {
  return unitSystem === 'metric'
    ? `${formatNumber(millimeters)} mm`
    : `${formatNumber(millimeters / MILLIMETERS_PER_INCH, 1)} in`;
}

export const FORAGE_UNITS: Record<UnitSystem, string> = { metric: 'kg/ha', imperial: 'lb/ac' };

export function formatForage(kgPerHa: number, unitSystem: UnitSystem): string {
  const forage = unitSystem === 'metric' ? kgPerHa : kgPerHa / KG_PER_HA_PER_LB_PER_ACRE;
  return `${formatNumber(forage)} ${FORAGE_UNITS[unitSystem]}`;
}

export function formatTemperature(celsius: number, unitSystem: UnitSystem): string {
  return unitSystem === 'metric'
    ? `${formatNumber(celsius)} °C`
    : `${formatNumber(celsius * 1.8 + 32)} °F`;
}
