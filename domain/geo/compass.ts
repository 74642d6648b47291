const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

/** Returns the nearest of eight directions. `bearingDegrees` is from -360 to 360. */
export function formatCompassDirection(bearingDegrees: number): string {
  return COMPASS_DIRECTIONS.at(Math.round(bearingDegrees / 45) % COMPASS_DIRECTIONS.length) ?? '';
}
