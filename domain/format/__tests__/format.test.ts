import { DAY_MS, HOUR_MS } from '../../time';
import { formatAge, formatDuration, formatUtcDate } from '../dates';
import { toFileBaseName } from '../fileNames';
import { formatNumber, formatShare } from '../numbers';
import { formatArea, formatAreaInBothUnits, formatLength } from '../units';

test('groups thousands', () => {
  expect(formatNumber(1234567.891, 1)).toBe('1,234,567.9');
});

test('omits the sign of a negative value that rounds to zero', () => {
  expect(formatNumber(-0.2)).toBe('0');
});

test('does not round a small nonzero share to 0%', () => {
  expect(formatShare(0.002)).toBe('<1%');
});

test('puts the selected unit system first', () => {
  expect(formatAreaInBothUnits(12.4, 'imperial')).toBe('30.6 ac · 12.4 ha');
});

test('keeps two decimals for the minimum area', () => {
  expect(formatArea(0.01, 'metric')).toBe('0.01 ha');
});

test('does not round a small nonzero area to zero', () => {
  expect(formatArea(0.004, 'metric')).toBe('<0.01 ha');
});

test.each([
  [380, 'metric', '380 m'],
  [999.7, 'metric', '1 km'],
  [2540, 'metric', '2.5 km'],
  [100, 'imperial', '328 ft'],
  [50_000, 'imperial', '31 mi'],
] as const)('formats %d meters in %s units as %s', (meters, unitSystem, expected) => {
  expect(formatLength(meters, unitSystem)).toBe(expected);
});

test.each([
  [10_000, 'just now'],
  [2 * HOUR_MS, '2 h ago'],
  [DAY_MS, '1 day ago'],
  [7 * DAY_MS, '7 days ago'],
])('formats an age of %d ms as %s', (ageMs, expected) => {
  expect(formatAge(0, ageMs)).toBe(expected);
});

test('pads the seconds of a duration', () => {
  expect(formatDuration(125_400)).toBe('2:05');
});

test('formats the UTC date of a time near midnight', () => {
  expect(formatUtcDate(Date.parse('2026-07-14T23:59:00Z'))).toBe('14 Jul 2026');
});

test.each([
  ['Peña Prairie', 'Peña-Prairie'],
  ['North/South: lot #2', 'North-South-lot-2'],
  ['???', 'field'],
])('converts the name "%s" to the file base name %s', (name, expected) => {
  expect(toFileBaseName(name)).toBe(expected);
});
