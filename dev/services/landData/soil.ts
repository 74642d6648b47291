import type { Router } from 'express';
import { z } from 'zod';

import { findLandscape } from './landscapes';

// prettier-ignore
const COLUMNS = [
  'mukey', 'cokey', 'comppct_r', 'hzdept_r', 'hzdepb_r',
  'muname', 'area_weight', 'drainagecl', 'om_r', 'ph1to1h2o_r', 'sandtotal_r', 'claytotal_r',
];

export function addSoilRoutes(router: Router): void {
  router.post('/soil', (request, response) => {
    const { query } = z.object({ query: z.string() }).parse(request.body);
    const [, longitude, latitude] = /POLYGON\(\((\S+) ([^,]+)/.exec(query) ?? [];
    const rows = findLandscape([Number(longitude), Number(latitude)]).soilUnits.map((unit, index) =>
      [411_000 + index, 26_000_000 + index, 90, 0, 36, ...unit].map(String),
    );
    response.json(rows.length > 0 ? { Table: [COLUMNS, ...rows] } : {});
  });
}
