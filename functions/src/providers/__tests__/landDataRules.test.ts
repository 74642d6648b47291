import { range } from 'd3-array';

import { createRectangle } from '@domain/geo/polygon';
import { DAY_MS, getUtcDay } from '@domain/time';
import { buildSquareParcel } from '@test/support/landProviders';

import type { Detection } from '../firms/detectionFile';
import { clusterDetections } from '../firms/heatClusters';
import { rankRainfall } from '../power/rainfall';
import { averageSoilRows, type SoilRow } from '../soilDataAccess/soilAverages';
import { classifyTexture } from '../soilDataAccess/textureClass';
import type { IncidentRecord } from '../wfigs/nationalIncidents';
import { listNearbyIncidents } from '../wfigs/nearbyIncidents';

const NOW_MS = Date.UTC(2026, 10, 9);
/** Its edges are 1 km from the origin, and 0.1 degrees of longitude are 11,132 m. */
const PARCEL = buildSquareParcel([0, 0], 2000);

describe('listNearbyIncidents', () => {
  const RECORD: IncidentRecord = {
    irwinid: '{A}',
    incidentname: 'EAST MEADOW',
    incidenttypecategory: 'WF',
    incidentsize: 247.105,
    percentcontained: null,
    firediscoverydatetime: NOW_MS - 60 * DAY_MS,
    containmentdatetime: null,
    fireoutdatetime: null,
    iscpxchild: 0,
    position: [0.1, 0],
    perimeters: [],
  };
  const listIncidents = (...changes: Partial<IncidentRecord>[]) =>
    listNearbyIncidents(
      PARCEL,
      changes.map(change => ({ ...RECORD, ...change })),
      NOW_MS,
    );

  test('measures from the boundary of the parcel', () => {
    expect(listIncidents({})).toMatchObject([{ distanceMeters: 10_132, bearingDegrees: 90 }]);
  });

  test('includes a distant fire only when its perimeter is within 50 km', () => {
    const paths = buildSquareParcel([0.5, 0], 30_000).polygon.coordinates;

    const incidents = listIncidents(
      { irwinid: 'small', position: [0.5, 0] },
      { irwinid: 'large', position: [0.5, 0], perimeters: [{ paths, isArea: true }] },
    );

    expect(incidents.map(({ id }) => id)).toEqual(['large']);
  });

  test('takes the bearing to the nearest point of the perimeter, not to the ignition point', () => {
    const paths = createRectangle([0.05, -0.1, 0.1, 0.4]).coordinates;

    const incidents = listIncidents({
      position: [0.06, 0.39],
      perimeters: [{ paths, isArea: true }],
    });

    expect(incidents).toMatchObject([{ distanceMeters: 4566, bearingDegrees: 90 }]);
  });

  test.each<[string, boolean, Partial<IncidentRecord>]>([
    ['a large uncontained fire of two months ago', true, {}],
    [
      'a fire of yesterday without a size',
      true,
      { incidentsize: null, firediscoverydatetime: NOW_MS - DAY_MS },
    ],
    ['a fire of two months ago without a size', false, { incidentsize: null }],
    ['a fully contained fire', false, { percentcontained: 100 }],
    ['an extinguished fire', false, { fireoutdatetime: NOW_MS }],
  ])('%s has isActive %s', (_description, isActive, change) => {
    expect(listIncidents(change)).toMatchObject([{ isActive }]);
  });

  test('distinguishes a prescribed burn from a wildfire', () => {
    const incidents = listIncidents({ incidenttypecategory: 'RX' }, {});

    expect(incidents.map(({ type }) => type)).toEqual(['prescribed_burn', 'wildfire']);
  });

  test('omits a complex when a child incident is listed', () => {
    const incidents = listIncidents(
      { incidenttypecategory: 'CX' },
      { irwinid: 'child', iscpxchild: 1 },
    );

    expect(incidents.map(({ id }) => id)).toEqual(['child']);
  });
});

describe('clusterDetections', () => {
  const buildDetection = (longitude: number): Detection => [longitude, 0, NOW_MS, 1];

  test('merges detections within 1 km', () => {
    expect(clusterDetections(PARCEL, [0.2, 0.105, 0.1].map(buildDetection))).toMatchObject([
      { position: [0.1, 0], detectionCount: 2 },
      { position: [0.2, 0], detectionCount: 1 },
    ]);
  });

  test('excludes a detection beyond 50 km', () => {
    expect(clusterDetections(PARCEL, [buildDetection(0.47)])).toEqual([]);
  });

  test.each([
    [4, 1, true],
    [3, 1, false],
    [4, 80, false],
  ])('heat on %d days at %d MW has isRecurring %s', (dayCount, powerMw, isRecurring) => {
    const detections = range(dayCount).map((day): Detection => [
      0.1,
      0,
      NOW_MS - day * DAY_MS,
      powerMw,
    ]);

    expect(clusterDetections(PARCEL, detections)).toMatchObject([{ isRecurring }]);
  });
});

describe('rankRainfall', () => {
  function buildRainfall(getDailyMm: (year: number) => number) {
    const days = range(Date.UTC(2001, 0, 1), NOW_MS, DAY_MS).map(getUtcDay);
    return Object.fromEntries(
      days.map(day => [day.replaceAll('-', ''), getDailyMm(Number(day.slice(0, 4)))]),
    );
  }

  test('gives the driest of 26 years the percentile 3.7', () => {
    const observation = rankRainfall(buildRainfall(year => (year === 2026 ? 1 : 2)));

    expect(observation?.payload).toMatchObject({
      rainfallMm: 90,
      usualRainfallMm: 180,
      percentile: 3.7,
    });
  });

  test('treats a window that is always rainless as a dry season, not a drought', () => {
    const observation = rankRainfall(buildRainfall(() => 0));

    expect(observation?.payload).toMatchObject({ percentile: 50, isDrySeason: true });
  });

  test('ends the window before trailing fill values', () => {
    const observation = rankRainfall({ ...buildRainfall(() => 2), 20261108: -999 });

    expect(observation?.observedAtMs).toBe(Date.UTC(2026, 10, 7));
  });

  test('rejects a gap inside the latest window', () => {
    expect(() => rankRainfall({ ...buildRainfall(() => 2), 20261001: -999 })).toThrow('gaps');
  });
});

describe('averageSoilRows', () => {
  const ROW: SoilRow = {
    mukey: 'a',
    muname: 'Loam',
    area_weight: 1,
    cokey: 'a1',
    comppct_r: 100,
    drainagecl: 'Well drained',
    hzdept_r: 0,
    hzdepb_r: 30,
    om_r: 2,
    ph1to1h2o_r: 5,
    sandtotal_r: 40,
    claytotal_r: 20,
  };
  const averageRows = (...changes: Partial<SoilRow>[]) =>
    averageSoilRows(changes.map(change => ({ ...ROW, ...change })));

  test('weights horizons by their thickness within 30 cm', () => {
    const soil = averageRows({ hzdepb_r: 20 }, { hzdept_r: 20, hzdepb_r: 200, ph1to1h2o_r: 8 });

    expect(soil?.ph).toBe(6);
  });

  test('weights components by their percentage', () => {
    const soil = averageRows({ comppct_r: 60 }, { cokey: 'a2', comppct_r: 30, ph1to1h2o_r: 8 });

    expect(soil?.ph).toBe(6);
  });

  test('weights map units by their area, however many rows repeat it', () => {
    const largeUnit = {
      mukey: 'b',
      cokey: 'b1',
      area_weight: 3,
      om_r: 6,
      drainagecl: 'Poorly drained',
    };

    expect(averageRows({ hzdepb_r: 10 }, { hzdept_r: 10 }, largeUnit)).toMatchObject({
      organicMatterPercent: 5,
      drainageClass: 'poor',
      units: [
        { id: 'b', share: 0.75 },
        { id: 'a', share: 0.25 },
      ],
    });
  });

  test('excludes a null value from the mean', () => {
    expect(averageRows({}, { cokey: 'a2', ph1to1h2o_r: null })?.ph).toBe(5);
  });
});

test.each([
  [92, 3, 'sand'],
  [82, 6, 'loamy_sand'],
  [65, 10, 'sandy_loam'],
  [48, 4, 'sandy_loam'],
  [41, 18, 'loam'],
  [20, 15, 'silt_loam'],
  [7, 5, 'silt'],
  [60, 27, 'sandy_clay_loam'],
  [32, 34, 'clay_loam'],
  [10, 34, 'silty_clay_loam'],
  [52, 42, 'sandy_clay'],
  [7, 47, 'silty_clay'],
  [20, 60, 'clay'],
])('soil with %d percent sand and %d percent clay is %s', (sand, clay, expectedClass) => {
  expect(classifyTexture(sand, clay)).toBe(expectedClass);
});
