export const CAMERA_SAMPLE_SPECIES = [
  'Tradescantia ohiensis',
  'Danaus plexippus',
  'Lythrum salicaria',
  'Turdus migratorius',
  'Bombus affinis',
  'Echinacea purpurea',
];

export function getSpeciesPicturePath(scientificName: string): string {
  return `/pictures/species/${encodeURIComponent(scientificName)}.jpg`;
}

/** Paths, on the fake services' server, of the pictures that the sample camera shows. */
export const CAMERA_SAMPLE_PATHS = [
  ...CAMERA_SAMPLE_SPECIES.map(getSpeciesPicturePath),
  '/pictures/scenes/meadow.jpg',
];
