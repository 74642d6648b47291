import Papa from 'papaparse';
import { z } from 'zod';

import { roundToDecimals } from '@domain/math';

import { ProviderError } from '../http';

/** Longitude, latitude, time in epoch milliseconds and radiative power in MW: a compact tuple. */
export const detectionSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
export type Detection = z.infer<typeof detectionSchema>;

/** About 100 m; a VIIRS pixel is 375 m wide. */
const COORDINATE_DECIMAL_COUNT = 3;

const rowSchema = z
  .object({
    longitude: z.coerce.number().min(-180).max(180),
    latitude: z.coerce.number().min(-90).max(90),
    acq_date: z.iso.date(),
    /** HHMM in UTC. */
    acq_time: z.string().regex(/^([01]\d|2[0-3])[0-5]\d$/),
    frp: z.coerce.number(),
  })
  .transform(({ longitude, latitude, acq_date, acq_time, frp }): Detection => [
    roundToDecimals(longitude, COORDINATE_DECIMAL_COUNT),
    roundToDecimals(latitude, COORDINATE_DECIMAL_COUNT),
    Date.parse(`${acq_date}T${acq_time.slice(0, 2)}:${acq_time.slice(2)}Z`),
    Math.round(frp),
  ]);

export function parseDetectionFile(csv: string): Detection[] {
  const detections: Detection[] = [];
  // Row by row, because the global file has about 100,000 rows of 13 strings.
  Papa.parse(csv, {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
    step: ({ data }) => {
      const result = rowSchema.safeParse(data);
      if (!result.success) {
        throw new ProviderError('invalid_response', `FIRMS row ${detections.length} is invalid`);
      }
      detections.push(result.data);
    },
  });
  // The file of a satellite that stopped delivering keeps its header, and looks like "no fires".
  if (detections.length === 0) {
    throw new ProviderError('invalid_response', 'FIRMS sent a file without detections');
  }
  return detections;
}
