import { range } from 'd3-array';
import type { Request, Router } from 'express';

import type { Position } from '@domain/geo/position';
import { clamp, roundToDecimals } from '@domain/math';
import { DAY_MS, getUtcDay } from '@domain/time';
import { MONTHS } from '@functions/providers/power/climatology';

import { hashToUnit } from '../../random';
import { findLandscape } from './landscapes';

const POWER_UNITS = {
  ALLSKY_SFC_SW_DWN: { units: 'kW-hr/m^2/day' },
  PRECTOTCORR: { units: 'mm/day' },
  T2M: { units: 'C' },
};

function readPosition({ query }: Request): Position {
  return [Number(query.longitude), Number(query.latitude)];
}

/** Returns monthly values around `annualMean` that peak in the summer of `latitude`. */
function buildSeasonalMeans(annualMean: number, latitude: number) {
  const amplitude = clamp(latitude / 70, -0.95, 0.95);
  const entries = MONTHS.map((month, index) => {
    const ratio = 1 + amplitude * Math.cos(((index - 5.55) * Math.PI) / 6);
    return [month, roundToDecimals(annualMean * ratio, 2)] as const;
  });
  return { ...Object.fromEntries(entries), ANN: roundToDecimals(annualMean, 2) };
}

export function addWeatherRoutes(router: Router): void {
  router.get('/power/climatology/point', (request, response) => {
    const position = readPosition(request);
    const { kwhPerM2, rainfallMm, celsius } = findLandscape(position);
    const parameter = {
      ALLSKY_SFC_SW_DWN: buildSeasonalMeans(kwhPerM2, position[1]),
      PRECTOTCORR: buildSeasonalMeans(rainfallMm / 365, position[1]),
      T2M: buildSeasonalMeans(celsius, position[1]),
    };
    response.json({
      header: { range: 'Climatologies (January 2001 - December 2025)' },
      parameters: POWER_UNITS,
      properties: { parameter },
    });
  });

  router.get('/power/daily/point', (request, response) => {
    const dailyMeanMm = findLandscape(readPosition(request)).rainfallMm / 365;
    const days = range(Date.UTC(2001, 0, 1), Date.now(), DAY_MS).map(dayMs => {
      // The cube of a uniform number has the mean 1/4, and makes most days nearly dry.
      const rainfallMm = roundToDecimals(4 * dailyMeanMm * hashToUnit(dayMs / DAY_MS) ** 3, 2);
      const isPending = Date.now() - dayMs < 2 * DAY_MS;
      return [getUtcDay(dayMs).replaceAll('-', ''), isPending ? -999 : rainfallMm] as const;
    });
    const parameter = { PRECTOTCORR: Object.fromEntries(days) };
    response.json({ parameters: POWER_UNITS, properties: { parameter } });
  });

  router.get('/open-meteo', (_request, response) => {
    response.json({
      utc_offset_seconds: 0,
      current: {
        time: `${new Date().toISOString().slice(0, 13)}:00`,
        interval: 3600,
        us_aqi: 42,
        us_aqi_pm2_5: 42,
        us_aqi_pm10: 14,
        us_aqi_ozone: 31,
        us_aqi_nitrogen_dioxide: 5,
        us_aqi_sulphur_dioxide: 1,
        us_aqi_carbon_monoxide: 2,
      },
    });
  });
}
