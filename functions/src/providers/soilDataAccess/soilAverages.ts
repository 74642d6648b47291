import { greatest, groups, rollups, sort, sum } from 'd3-array';
import { z } from 'zod';

import { roundToDecimals } from '@domain/math';
import type { DrainageClass, PayloadByKind } from '@domain/snapshots/payloads';

import { classifyTexture } from './textureClass';

export const TOPSOIL_DEPTH_CM = 30;

// The service sends numbers as strings, and SQL NULL as null.
const numberSchema = z.coerce.number().nullable();

/** One horizon of one component of one map unit. Water and unsurveyed units have no horizon. */
export const soilRowSchema = z.object({
  mukey: z.string(),
  muname: z.string().trim(),
  /** The map unit's relative area within the parcel, repeated on each of its rows. */
  area_weight: z.coerce.number(),
  cokey: z.string().nullable(),
  comppct_r: numberSchema,
  drainagecl: z.string().trim().nullable(),
  hzdept_r: numberSchema,
  hzdepb_r: numberSchema,
  om_r: numberSchema,
  ph1to1h2o_r: numberSchema,
  sandtotal_r: numberSchema,
  claytotal_r: numberSchema,
});
export type SoilRow = z.infer<typeof soilRowSchema>;

type HorizonColumn = 'om_r' | 'ph1to1h2o_r' | 'sandtotal_r' | 'claytotal_r';

const DRAINAGE_CLASS_BY_NAME: Record<string, DrainageClass> = {
  'Excessively drained': 'excessive',
  'Somewhat excessively drained': 'somewhat_excessive',
  'Well drained': 'well',
  'Moderately well drained': 'moderately_well',
  'Somewhat poorly drained': 'somewhat_poor',
  'Poorly drained': 'poor',
  'Very poorly drained': 'very_poor',
};

/** Groups `rows` by `column`. Each group takes its shared column values from its first row. */
function groupRows(rows: SoilRow[], column: 'mukey' | 'cokey') {
  return groups(rows, row => row[column]).flatMap(([, members]) =>
    members.slice(0, 1).map(firstRow => ({ ...firstRow, rows: members })),
  );
}

function listComponents(rows: SoilRow[]) {
  return groupRows(rows, 'cokey').map(component => ({
    horizons: component.rows,
    weight: component.area_weight * (component.comppct_r ?? 0),
    drainageClass: DRAINAGE_CLASS_BY_NAME[component.drainagecl ?? ''] ?? null,
  }));
}

/** Renormalizes the weights over the samples that have a value. */
function computeWeightedMean(samples: { value: number | null; weight: number }[]): number | null {
  const totalWeight = sum(samples, ({ value, weight }) => (value === null ? 0 : weight));
  const total = sum(samples, ({ value, weight }) => (value ?? 0) * weight);
  return totalWeight > 0 ? total / totalWeight : null;
}

/** Averages `column` by horizon thickness within each component, then by component area. */
function averageColumn(rows: SoilRow[], column: HorizonColumn): number | null {
  const componentMeans = listComponents(rows).map(({ horizons, weight }) => ({
    weight,
    value: computeWeightedMean(
      horizons.map(horizon => ({
        value: horizon[column],
        weight: Math.min(horizon.hzdepb_r ?? 0, TOPSOIL_DEPTH_CM) - (horizon.hzdept_r ?? 0),
      })),
    ),
  }));
  const mean = computeWeightedMean(componentMeans);
  return mean === null ? null : roundToDecimals(mean, 1);
}

function averageTexture(rows: SoilRow[]) {
  const mineralRows = rows.filter(row => row.sandtotal_r !== null && row.claytotal_r !== null);
  const sandPercent = averageColumn(mineralRows, 'sandtotal_r');
  const clayPercent = averageColumn(mineralRows, 'claytotal_r');
  if (sandPercent === null || clayPercent === null) return null;
  return {
    textureClass: classifyTexture(sandPercent, clayPercent),
    sandPercent,
    siltPercent: roundToDecimals(100 - sandPercent - clayPercent, 1),
    clayPercent,
  };
}

function findDominantDrainage(rows: SoilRow[]): DrainageClass | null {
  const weightByClass = rollups(
    listComponents(rows).filter(component => component.drainageClass !== null),
    components => sum(components, component => component.weight),
    component => component.drainageClass,
  );
  return greatest(weightByClass, ([, weight]) => weight)?.[0] ?? null;
}

function averageProperties(rows: SoilRow[]) {
  return {
    texture: averageTexture(rows),
    ph: averageColumn(rows, 'ph1to1h2o_r'),
    organicMatterPercent: averageColumn(rows, 'om_r'),
    drainageClass: findDominantDrainage(rows),
  };
}

/** Returns the topsoil of the parcel and of each map unit, or null when nothing was surveyed. */
export function averageSoilRows(rows: SoilRow[]): PayloadByKind['soil'] | null {
  const properties = averageProperties(rows);
  if (Object.values(properties).every(value => value === null)) return null;

  const units = groupRows(rows, 'mukey').filter(unit => unit.area_weight > 0);
  const totalWeight = sum(units, unit => unit.area_weight);
  return {
    ...properties,
    units: sort(units, unit => -unit.area_weight).map(unit => ({
      id: unit.mukey,
      name: unit.muname,
      share: unit.area_weight / totalWeight,
      ...averageProperties(unit.rows),
    })),
  };
}
