import { z } from 'zod';

import { fetchAirQuality } from '@functions/providers/openMeteo/fetchAirQuality';
import { fetchClimate, fetchSolar } from '@functions/providers/power/climatology';
import { fetchRainfall } from '@functions/providers/power/rainfall';
import { fetchVegetation } from '@functions/providers/rap/fetchVegetation';
import { fetchSoil } from '@functions/providers/soilDataAccess/fetchSoil';
import { soilRowSchema } from '@functions/providers/soilDataAccess/soilAverages';
import { createTableSchema } from '@functions/providers/tableSchema';
import { KONZA_PARCEL, respondByPath, respondWith, runAdapter } from '@test/support/landProviders';

import { readJsonSample, readSample, SITE_PARCELS } from './landSamples';

describe('RAP', () => {
  async function fetchRecording(site: keyof typeof SITE_PARCELS, variant: string) {
    const handler = respondByPath({
      coverV3: readSample(`rap/${site}_cover_${variant}.json`),
      productionV3: readSample(`rap/${site}_production_${variant}.json`),
    });
    return (await runAdapter(fetchVegetation, SITE_PARCELS[site], 'RAP_BASE_URL', handler))
      ?.payload;
  }

  test.each([
    ['cper', '2025_unmasked', 52.4, 1051],
    ['cper', 'all_years_masked', 52.4, 1051],
    ['konza', '2025_masked', 90.2, 3596],
    ['kbs', '2025_masked', 82.5, 376],
  ] as const)(
    '%s %s has %d percent cover and %d kg/ha',
    async (site, variant, totalCoverPercent, forageKgPerHa) => {
      expect(await fetchRecording(site, variant)).toMatchObject({
        year: 2025,
        totalCoverPercent,
        forageKgPerHa,
      });
    },
  );

  test('the history has 40 years from 1986', async () => {
    const history = (await fetchRecording('cper', 'all_years_masked'))?.history;

    expect(history).toHaveLength(40);
    expect(history?.[0]).toEqual({ year: 1986, totalCoverPercent: 70.2, forageKgPerHa: 903 });
  });
});

describe('NASA POWER', () => {
  const serveRecording = (name: string) => respondWith(readSample(`nasa-power/${name}.json`));

  test('ranks the 90 days to 2026-11-12 in Iowa 24th of 26', async () => {
    const handler = serveRecording('iowa_daily_precipitation');

    expect(await runAdapter(fetchRainfall, KONZA_PARCEL, 'POWER_BASE_URL', handler)).toMatchObject({
      observedAtMs: Date.UTC(2026, 10, 12),
      payload: { rainfallMm: 339.64, usualRainfallMm: 220.42, percentile: 88.9 },
    });
  });

  test('rejects a series that is too short to rank', async () => {
    const handler = serveRecording('soil_wetness_discontinuity');

    await expect(
      runAdapter(fetchRainfall, KONZA_PARCEL, 'POWER_BASE_URL', handler),
    ).rejects.toThrow('gaps');
  });

  test('reads the solar climatology and its period', async () => {
    const handler = serveRecording('climatology_solar_older_version');

    const solar = (await runAdapter(fetchSolar, KONZA_PARCEL, 'POWER_BASE_URL', handler))?.payload;

    expect(solar).toMatchObject({ annualKwhPerM2PerDay: 3.32, startYear: 2001, endYear: 2020 });
    expect(solar?.monthlyKwhPerM2PerDay[5]).toBe(5.87);
  });

  test('converts the daily mean precipitation to an annual total', async () => {
    const handler = serveRecording('climatology_temperature_precipitation');

    expect(await runAdapter(fetchClimate, KONZA_PARCEL, 'POWER_BASE_URL', handler)).toEqual({
      annualPrecipitationMm: 1395,
      meanTemperatureCelsius: 25.67,
    });
  });
});

describe('Open-Meteo', () => {
  const fetchRecording = (fileName: string) =>
    runAdapter(
      fetchAirQuality,
      KONZA_PARCEL,
      'OPEN_METEO_URL',
      respondWith(readSample(`open-meteo/${fileName}`)),
    );

  test('reads the index, its largest sub-index and its time in UTC', async () => {
    expect(await fetchRecording('air_quality.json')).toMatchObject({
      observedAtMs: Date.parse('2026-10-03T10:00Z'),
      payload: { usAqi: 65, mainPollutant: 'pm2_5' },
    });
  });

  test('rejects the body with nan coordinates', async () => {
    await expect(fetchRecording('not_covered_invalid_json.txt')).rejects.toThrow('not JSON');
  });
});

describe('Soil Data Access', () => {
  const recordingSchema = z.object({
    Table: createTableSchema(z.record(z.string(), z.string().nullable())),
  });
  const readRows = (name: string) =>
    recordingSchema.parse(readJsonSample(`sda/${name}.json`)).Table;

  /** No recording of the adapter's own query exists, so rows get its columns and equal areas. */
  async function fetchFromRows(rows: Record<string, string | null>[]) {
    const columns = soilRowSchema.keyof().options;
    const values = rows.map(row =>
      columns.map(column => (column === 'area_weight' ? '1' : (row[column] ?? null))),
    );
    const handler = respondWith({ Table: [columns, ...values] });
    return (await runAdapter(fetchSoil, KONZA_PARCEL, 'SOIL_DATA_ACCESS_URL', handler))?.payload;
  }

  function joinMajorHorizons(site: string) {
    const topsoilHorizons = readRows(`${site}_horizons`).filter(row => Number(row.hzdept_r) < 30);
    return readRows(`${site}_components`)
      .filter(component => component.majcompflag === 'Yes')
      .flatMap(component => {
        const horizons = topsoilHorizons.filter(horizon => horizon.cokey === component.cokey);
        return horizons.length > 0 ? horizons.map(row => ({ ...component, ...row })) : [component];
      });
  }

  test.each([
    ['cper', 5, 7.4],
    ['konza', 4, 7.3],
    ['kbs', 7, 6],
  ])('%s has %d map units and pH %d', async (site, unitCount, ph) => {
    const soil = await fetchFromRows(joinMajorHorizons(site));

    expect(soil).toMatchObject({ ph, drainageClass: 'well' });
    expect(soil?.units).toHaveLength(unitCount);
  });

  test('classifies the texture of Tomek silt loam as silt_loam', async () => {
    expect(await fetchFromRows(readRows('mead_point_columnname_format'))).toMatchObject({
      texture: { textureClass: 'silt_loam', sandPercent: 6, siltPercent: 68, clayPercent: 26 },
      organicMatterPercent: 3.5,
    });
  });
});
