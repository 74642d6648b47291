import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { getStateDirectory } from '../../stack/paths';
import type { FakeService } from '../fakeService';
import { searchSamplePlaces } from './nominatim';

/** Shared by every stack. Delete it after changing the landscape. */
const TILE_CACHE_DIRECTORY = getStateDirectory('tiles');

const tileIndexSchema = z.coerce.number().int().min(0);
const tileSchema = z.object({
  zoom: tileIndexSchema.max(22),
  column: tileIndexSchema,
  row: tileIndexSchema,
});

async function loadTile({ zoom, column, row }: z.infer<typeof tileSchema>): Promise<Buffer> {
  const filePath = path.join(TILE_CACHE_DIRECTORY, `${zoom}-${column}-${row}.jpg`);
  if (!existsSync(filePath)) {
    // Loading the renderer builds its noise tables.
    const { renderTile } = await import('./renderTile');
    mkdirSync(TILE_CACHE_DIRECTORY, { recursive: true });
    writeFileSync(filePath, await renderTile(zoom, column, row));
  }
  return readFileSync(filePath);
}

export const mapService: FakeService = {
  getSettings: ({ servicesUrl }) => ({ NOMINATIM_BASE_URL: `${servicesUrl}/nominatim` }),
  addRoutes(router) {
    router.get('/satellite/:zoom/:column/:row.jpg', async (request, response) => {
      const tile = await loadTile(tileSchema.parse(request.params));
      response.type('jpeg').set('Cache-Control', 'max-age=3600').send(tile);
    });
    router.get('/nominatim/search', (request, response) => {
      response.json(searchSamplePlaces(z.string().parse(request.query.q)));
    });
  },
};
