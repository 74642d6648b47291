import { parseCoordinates } from '../parseCoordinates';

test.each([
  '42.1, -93.52',
  '42.1,-93.52',
  ' (42.1 −93.52) ',
  '42,1; -93,52',
  '42,1, -93,52',
  '-93.52, 42.1',
  '42.1° N, 93.52° W',
  '42.1n 93.52w',
  'W 93.52 N 42.1',
  `42°06'00.0"N 93°31'12.0"W`,
  '42°06′00″N, 93°31′12″W',
  '42°06’00”N 93°31’12”W',
  'N42 06.000 W093 31.200',
  '42 6 0, -93 31 12',
  'Lat: 42.1, Long: -93.52',
  'geo:42.1,-93.52',
  'https://maps.example/place/@42.1,-93.52,15z',
  'https://maps.example/?q=42.1%2C-93.52',
  'https://maps.example/search/42.1,+-93.52',
  'https://maps.example/#map=15/42.1/-93.52',
])('parses %s', text => {
  expect(parseCoordinates(text)).toEqual([expect.closeTo(-93.52, 6), expect.closeTo(42.1, 6)]);
});

test.each([
  'geo:0,0?q=42.1,-93.52(Farm)',
  'https://maps.example/place/Farm/@42.2,-93.6,12z/data=!3d42.1!4d-93.52',
  'https://maps.example/?mlat=42.1&mlon=-93.52#map=12/42.2/-93.6',
])('prefers the marker to the view center in %s', text => {
  expect(parseCoordinates(text)).toEqual([-93.52, 42.1]);
});

test('keeps the sign of an angle between 0 and -1 degrees', () => {
  expect(parseCoordinates(`-0°30' 35°30'`)).toEqual([35.5, -0.5]);
});

test.each([
  '',
  'Ames, Iowa',
  '50010',
  '114 55',
  '12 West 5',
  '42.1',
  '95.0, 100.0',
  '42.1 N 93.52 S',
  `42°61'N 93°31'W`,
])('returns null for "%s"', text => {
  expect(parseCoordinates(text)).toBeNull();
});
