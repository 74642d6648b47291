import type { Router } from 'express';
import { z } from 'zod';

import { boundsSchema } from '@domain/geo/position';

/** Responds to the Overpass water query with one river. Other queries go to the next handler. */
export function addWaterwayRoutes(router: Router): void {
  router.post('/overpass', (request, response, next) => {
    const { data } = z.object({ data: z.string() }).parse(request.body);
    const box = /\[waterway.*?\]\((.*?)\)/.exec(data)?.[1];
    if (!box) return next();

    const [south, west, north, east] = boundsSchema.parse(box.split(',').map(Number));
    const lat = south + 0.36 * (north - south);
    const geometry = [west, east].map(lon => ({ lat, lon }));
    return response.json({
      osm3s: { timestamp_osm_base: new Date().toISOString() },
      elements: [{ type: 'way', id: 1, tags: { waterway: 'river' }, geometry }],
    });
  });
}
