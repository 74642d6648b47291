import { sort } from 'd3-array';

import { ACRES_PER_HECTARE } from '@domain/format/units';
import { roundToDecimals } from '@domain/math';
import type { PayloadByKind } from '@domain/snapshots/payloads';
import { DAY_MS } from '@domain/time';

import type { Parcel } from '../parcel';
import { createFireLocator } from '../vector/fireLocation';
import type { IncidentRecord } from './nationalIncidents';

type Incident = NonNullable<PayloadByKind['fire']['incidents']>[number];

const SMALL_FIRE_ACRES = 10;
const SMALL_FIRE_LIFETIME_MS = 14 * DAY_MS;

/** The "current" layer keeps contained fires, and months-old small ones that were never closed. */
function isActive(record: IncidentRecord, nowMs: number): boolean {
  const isContained =
    record.percentcontained === 100 ||
    record.containmentdatetime !== null ||
    record.fireoutdatetime !== null;
  const isSmall = (record.incidentsize ?? 0) < SMALL_FIRE_ACRES;
  const ageMs = nowMs - (record.firediscoverydatetime ?? nowMs);
  return !isContained && !(isSmall && ageMs > SMALL_FIRE_LIFETIME_MS);
}

/** Turns "EAST MEADOW" into "East Meadow". A dispatch code such as "LAC-402238" is unchanged. */
function formatIncidentName(name: string | null): string {
  const trimmedName = name?.trim() || 'Unnamed fire';
  if (!/^[A-Z ]+$/.test(trimmedName)) return trimmedName;
  return trimmedName.replace(/\B[A-Z]+/g, letters => letters.toLowerCase());
}

function describeIncident(record: IncidentRecord, nowMs: number) {
  const acres = record.incidentsize;
  return {
    id: record.irwinid ?? record.position.join(','),
    name: formatIncidentName(record.incidentname),
    type: record.incidenttypecategory === 'RX' ? 'prescribed_burn' : 'wildfire',
    isActive: isActive(record, nowMs),
    areaHa: acres === null ? null : roundToDecimals(acres / ACRES_PER_HECTARE, 3),
    containedPercent: record.percentcontained,
    discoveredAtMs: record.firediscoverydatetime,
  } as const;
}

/** Returns the incidents of `records` within the fire radius of `parcel`, nearest first. */
export function listNearbyIncidents(
  parcel: Parcel,
  records: IncidentRecord[],
  nowMs: number,
): Incident[] {
  const locateFire = createFireLocator(parcel);
  const locatedRecords = records.flatMap(record => {
    const location = locateFire(record.position, record.perimeters);
    return location ? { record, location } : [];
  });
  // A complex repeats the fires that are its children.
  const hasComplexChild = locatedRecords.some(({ record }) => record.iscpxchild === 1);
  return sort(locatedRecords, ({ location }) => location.distanceMeters)
    .filter(({ record }) => !(hasComplexChild && record.incidenttypecategory === 'CX'))
    .map(({ record, location }) => ({ ...location, ...describeIncident(record, nowMs) }));
}
