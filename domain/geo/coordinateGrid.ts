/** Boundaries are stored on a grid of 1e-8 degrees, which is about 1 mm. */
const GRID_UNITS_PER_DEGREE = 1e8;

export function toGridUnits(degrees: number): number {
  return Math.round(degrees * GRID_UNITS_PER_DEGREE);
}

export function toDegrees(gridUnits: number): number {
  return gridUnits / GRID_UNITS_PER_DEGREE;
}
