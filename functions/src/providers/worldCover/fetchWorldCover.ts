import { cross, range } from 'd3-array';
import { z } from 'zod';

import { wrapPosition } from '@domain/geo/polygon';
import type { Bounds } from '@domain/geo/position';

import { parseSettings } from '../../core/settings';
import { ProviderError } from '../http';
import { getMidyearMs, isBelowResolution, type Observation, type Parcel } from '../parcel';
import type { ProviderContext } from '../providerContext';
import { computeCoverShares, type CoverLegend } from '../raster/coverShares';
import { fetchGeoTiffRanges } from '../raster/geoTiff';
import type { Raster } from '../raster/pixelMask';

const settingsSchema = z.object({
  WORLDCOVER_BASE_URL: z
    .url()
    .default('https://esa-worldcover.s3.eu-central-1.amazonaws.com/v200/2021/map'),
});

const YEAR = 2021;
const RESOLUTION_METERS = 10;
const TILE_DEGREES = 3;

const LEGEND: CoverLegend = {
  provider: 'WorldCover',
  nodataCode: 0,
  classByCode: {
    10: 'tree',
    20: 'shrub',
    30: 'grassland',
    40: 'crop',
    50: 'built',
    60: 'bare',
    70: 'snow',
    80: 'water',
    90: 'wetland',
    95: 'wetland', // Mangroves
    100: 'grassland', // Moss and lichen
  },
};

/** A tile is named for its south-west corner, such as "N33W093". */
function formatTileName(west: number, south: number): string {
  const [longitude] = wrapPosition([west, south]);
  const latitudeDigits = String(Math.abs(south)).padStart(2, '0');
  const longitudeDigits = String(Math.abs(longitude)).padStart(3, '0');
  return `${south < 0 ? 'S' : 'N'}${latitudeDigits}${longitude < 0 ? 'W' : 'E'}${longitudeDigits}`;
}

function listTileNames([west, south, east, north]: Bounds): string[] {
  const listTileEdges = (from: number, to: number) =>
    range(Math.floor(from / TILE_DEGREES) * TILE_DEGREES, to, TILE_DEGREES);
  return cross(listTileEdges(west, east), listTileEdges(south, north), formatTileName);
}

/** Returns null for a tile that does not exist, as is the case where there is only ocean. */
async function fetchTile(
  context: ProviderContext,
  tileName: string,
  bounds: Bounds,
  signal: AbortSignal,
): Promise<Raster | null> {
  const baseUrl = parseSettings(settingsSchema, context.getEnvironment()).WORLDCOVER_BASE_URL;
  const url = `${baseUrl}/ESA_WorldCover_10m_${YEAR}_v200_${tileName}_Map.tif`;
  try {
    return await fetchGeoTiffRanges(context, { provider: LEGEND.provider, url, signal }, bounds);
  } catch (error) {
    if (error instanceof ProviderError && error.httpStatus === 404) return null;
    throw error;
  }
}

export async function fetchWorldCover(
  context: ProviderContext,
  parcel: Parcel,
  signal: AbortSignal,
): Promise<Observation<'landcover'> | null> {
  const tiles = await Promise.all(
    listTileNames(parcel.bounds).map(name => fetchTile(context, name, parcel.bounds, signal)),
  );
  const rasters = tiles.filter(tile => tile !== null);
  const classes = rasters.length > 0 ? computeCoverShares(rasters, parcel.polygon, LEGEND) : null;
  if (!classes) return null;
  return {
    observedAtMs: getMidyearMs(YEAR),
    payload: {
      dataset: 'worldcover',
      year: YEAR,
      resolutionMeters: RESOLUTION_METERS,
      classes,
      isNeighborhoodEstimate: isBelowResolution(parcel, RESOLUTION_METERS),
    },
  };
}
