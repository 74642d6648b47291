import type { Place } from './places';

type Destination = Pick<Place, 'name' | 'position'>;

export function buildAppleMapsUrl({ name, position: [longitude, latitude] }: Destination): string {
  return `https://maps.apple.com/?ll=${latitude},${longitude}&q=${encodeURIComponent(name)}`;
}

/** Returns the `geo:` URI that opens the default maps app on Android. */
export function buildGeoUri({ name, position: [longitude, latitude] }: Destination): string {
  // Parentheses delimit the label, and `encodeURIComponent` keeps them.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return `geo:${latitude},${longitude}?q=${latitude},${longitude}(${label})`;
}
