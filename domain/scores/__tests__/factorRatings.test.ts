import {
  buildEcoregion,
  buildOccurrences,
  buildSoil,
  buildSolar,
  buildTerrain,
  buildVegetation,
} from '@test/fixtures/parcelPayloads';
import { PARCELS } from '@test/fixtures/parcels';

import type { PayloadByKind } from '../../snapshots/payloads';
import type { LandData } from '../../snapshots/snapshot';
import { rateInverseFireActivity, rateSoilQuality } from '../factorRatings';
import { FACTORS } from '../factors';
import type { FactorName } from '../score';

const RAINFALL = { rainfallMm: 90, usualRainfallMm: 180, isDrySeason: false };
const UNSURVEYED_SOIL = { ph: null, organicMatterPercent: null, drainageClass: null };

test.each<[FactorName, string, number, LandData]>([
  ['forage', '1,000 kg/ha', 0.25, { vegetation: buildVegetation({}, 1000) }],
  ['forage', '9,000 kg/ha', 1, { vegetation: buildVegetation({}, 9000) }],
  ['gentle_slope', 'a slope of 11%', 0.5, { terrain: buildTerrain(11) }],
  ['gentle_slope', 'a slope of 30%', 0, { terrain: buildTerrain(30) }],
  [
    'annual_precipitation',
    '650 mm',
    0.5,
    { ecoregion: buildEcoregion({ annualPrecipitationMm: 650 }) },
  ],
  ['solar_irradiance', '5.5 kWh/m²', 0.75, { solar: buildSolar(5.5) }],
  ['at_risk_species', '3 species', 0.3, { occurrences: buildOccurrences(3) }],
  ['few_at_risk_species', '3 species', 0.7, { occurrences: buildOccurrences(3) }],
  ['inverse_drought', 'class D2', 0.4, { drought: { method: 'drought_monitor', level: 'severe' } }],
  [
    'inverse_drought',
    'percentile 15',
    0.5,
    { drought: { ...RAINFALL, method: 'rainfall', percentile: 15 } },
  ],
])('%s normalizes %s to %d', (factorName, _measurement, expectedValue, landData) => {
  expect(FACTORS[factorName].rate(landData)?.value).toBeCloseTo(expectedValue);
});

describe('rateSoilQuality', () => {
  test.each<[Partial<PayloadByKind['soil']>, number]>([
    [{ ph: 5.25 }, 0.5],
    [{ ph: 7 }, 1],
    [{ ph: 8.25 }, 0.5],
    [{ organicMatterPercent: 1, drainageClass: 'poor' }, 0.4],
  ])('rates %j as %d', (properties, expectedValue) => {
    const soil = buildSoil({ ...UNSURVEYED_SOIL, ...properties });

    expect(rateSoilQuality({ soil })?.value).toBeCloseTo(expectedValue);
  });

  test('returns null when no rated property was surveyed', () => {
    expect(rateSoilQuality({ soil: buildSoil(UNSURVEYED_SOIL) })).toBeNull();
  });
});

test('rateInverseFireActivity counts four heat clusters as one wildfire', () => {
  const fire = { ...PARCELS.intactPrairie.fire, heatClusterCount: 4 };

  expect(rateInverseFireActivity({ fire })?.value).toBeCloseTo(0.8);
});
