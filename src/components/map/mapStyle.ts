import type { SatelliteImagery } from '@/config/satelliteImagery';
import type { MapStyle } from '@/platform/map';
import { colors } from '@/theme';
import mapImages from '@assets/mapImages.json';

export type PinIconName = keyof typeof mapImages.pinIcons;

const MAX_TILE_ZOOM = 19;
/** A camera that frames a shape stops here, where each tile is shown at its own size. */
export const MAX_FITTED_ZOOM = MAX_TILE_ZOOM - 1;
export const DEFAULT_MAP_PADDING = 24;

export function getDigitImageName(digit: string, shade: 'dark' | 'light'): string {
  return `${shade}-${digit}`;
}

export const MAP_IMAGES: Record<string, string> = Object.fromEntries([
  ...Object.entries(mapImages.pinIcons),
  ...(['dark', 'light'] as const).flatMap(shade =>
    Object.entries(mapImages[`${shade}Digits`]).map(
      ([digit, uri]) => [getDigitImageName(digit, shade), uri] as const,
    ),
  ),
]);

/** The style needs no download, so overlays are drawn on the background color with no signal. */
export function buildMapStyle({ tileUrlTemplate }: SatelliteImagery): MapStyle {
  return {
    version: 8,
    sources: {
      imagery: { type: 'raster', tiles: [tileUrlTemplate], tileSize: 256, maxzoom: MAX_TILE_ZOOM },
    },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': colors.primaryStrong } },
      { id: 'imagery', type: 'raster', source: 'imagery' },
    ],
  };
}
