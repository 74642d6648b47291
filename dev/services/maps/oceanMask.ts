import { geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import landTopology from 'world-atlas/land-110m.json';

/** The coastlines are too coarse for closer tiles, which show farmland everywhere. */
export const MAX_OCEAN_ZOOM = 7;

const LAND = feature(landTopology as unknown as Parameters<typeof feature>[0], 'land');

/** Returns an SVG that covers the ocean of an XYZ tile that is `size` pixels wide. */
export function buildOceanMask(zoom: number, column: number, row: number, size: number): Buffer {
  const halfWorld = (size * 2 ** zoom) / 2;
  const projection = geoMercator()
    .scale(halfWorld / Math.PI)
    .translate([halfWorld - column * size, halfWorld - row * size]);
  const pathData = `M0 0H${size}V${size}H0Z${geoPath(projection)(LAND)}`;
  return Buffer.from(
    `<svg width="${size}" height="${size}"><path d="${pathData}" fill="#16364a" fill-rule="evenodd"/></svg>`,
  );
}
