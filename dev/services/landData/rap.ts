import { range } from 'd3-array';
import type { Router } from 'express';
import { z } from 'zod';

import { computeBounds, getBoundsCenter } from '@domain/geo/polygon';
import { geoJsonShapeSchema } from '@functions/providers/vector/shape';

import { findSite } from './sites';

const FIRST_YEAR = 1986;
const LAST_YEAR = 2025;
/** Growth relative to `LAST_YEAR`, by years before it. The pattern repeats. */
const GROWTH_RATIOS = [1, 0.93, 0.72, 0.76, 0.84, 0.9, 0.81, 0.95, 0.88, 1.03, 0.79];

const requestSchema = z.object({
  geometry: geoJsonShapeSchema,
  properties: z.object({ year: z.number().nullable() }),
});

export function addRapRoutes(router: Router): void {
  router.post('/rap/:endpoint', (request, response) => {
    const { geometry, properties } = requestSchema.parse(request.body);
    const site = findSite(getBoundsCenter(computeBounds(geometry.paths.flat())));
    const years = range(FIRST_YEAR, LAST_YEAR + 1)
      .filter(year => year === (properties.year ?? year))
      .map(year => ({
        year,
        ratio: GROWTH_RATIOS[(LAST_YEAR - year) % GROWTH_RATIOS.length] ?? 1,
      }));

    const coverRows = years.map(({ year, ratio }) => [
      year,
      ...site.vegetationPercents.map(percent => percent * Math.sqrt(ratio)),
    ]);
    const productionRows = years.map(({ year, ratio }) => [
      year,
      ...[0.2, 0.8, 1].map(share => share * ratio * site.forageLbPerAcre),
    ]);
    const table =
      request.params.endpoint === 'coverV3'
        ? { cover: [['year', 'AFG', 'PFG', 'SHR', 'TRE', 'LTR', 'BGR'], ...coverRows] }
        : { production: [['year', 'AFG', 'PFG', 'HER'], ...productionRows] };
    response.json({ type: 'Feature', properties: { ...properties, ...table } });
  });
}
