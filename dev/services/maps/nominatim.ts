import { normalizeSearchText } from '@domain/text';

const HALF_EXTENT_DEGREES = 0.015;

const SAMPLE_PLACES: [displayName: string, longitude: number, latitude: number][] = [
  ['Ames, Story County, Iowa, United States', -93.617, 42.027],
  ['Story City, Story County, Iowa, United States', -93.596, 42.187],
  ['Nevada, Story County, Iowa, United States', -93.452, 42.023],
  ['Boone, Boone County, Iowa, United States', -93.88, 42.06],
  ['Des Moines, Polk County, Iowa, United States', -93.625, 41.587],
  ['Madison, Dane County, Wisconsin, United States', -89.384, 43.075],
  ['Northfield, Rice County, Minnesota, United States', -93.161, 44.458],
  ['Crozet, Albemarle County, Virginia, United States', -78.7, 38.07],
  ['Sebastopol, Sonoma County, California, United States', -122.824, 38.402],
  ['Austin, Travis County, Texas, United States', -97.744, 30.271],
  ['Boulder, Boulder County, Colorado, United States', -105.271, 40.015],
  ['Ithaca, Tompkins County, New York, United States', -76.497, 42.44],
  ['Njoro, Nakuru, Kenya', 35.944, -0.33],
  ['Marburg, Hesse, Germany', 8.771, 50.809],
  ['London, England, United Kingdom', -0.128, 51.507],
  ['São Carlos, São Paulo, Brazil', -47.891, -22.018],
];

/** Answers like Nominatim's `/search?format=jsonv2`, which sends coordinates as strings. */
export function searchSamplePlaces(query: string) {
  const words = normalizeSearchText(query).split(/[ ,]+/);
  return SAMPLE_PLACES.filter(([displayName]) =>
    words.every(word => normalizeSearchText(displayName).includes(word)),
  ).map(([displayName, longitude, latitude]) => ({
    lat: String(latitude),
    lon: String(longitude),
    name: displayName.split(',')[0],
    display_name: displayName,
    boundingbox: [latitude, longitude]
      .flatMap(degrees => [degrees - HALF_EXTENT_DEGREES, degrees + HALF_EXTENT_DEGREES])
      .map(degrees => degrees.toFixed(7)),
  }));
}
