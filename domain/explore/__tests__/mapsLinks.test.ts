import { buildAppleMapsUrl, buildGeoUri } from '../mapsLinks';

test('keeps an ampersand inside the Apple Maps label', () => {
  expect(buildAppleMapsUrl({ name: 'Oak & Ash', position: [-93.5, 42.1] })).toBe(
    'https://maps.apple.com/?ll=42.1,-93.5&q=Oak%20%26%20Ash',
  );
});

test('keeps parentheses inside the geo label', () => {
  expect(buildGeoUri({ name: 'Loop (east)', position: [-93.5, 42.1] })).toBe(
    'geo:42.1,-93.5?q=42.1,-93.5(Loop%20%28east%29)',
  );
});
