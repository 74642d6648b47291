import { buildTestDexEntry } from '@test/fixtures/dexEntries';

import {
  countEntriesByGroup,
  filterDexEntries,
  findNextSpeciesBadge,
  type DexFilter,
} from '../dexListing';

const ENTRIES = [
  buildTestDexEntry('Rudbeckia hirta', 'Black-eyed Susan', 'plants', '2026-07-14T09:00:00+03:00'),
  buildTestDexEntry(
    'Emydoidea blandingii',
    'Blanding’s turtle',
    'reptiles',
    '2026-07-14T08:00:00-05:00',
  ),
  buildTestDexEntry('Fuligo septica', null, 'other', '2026-05-01T12:00:00Z'),
];

function listMatchingNames(filter: Partial<DexFilter>): string[] {
  const entries = filterDexEntries(ENTRIES, { group: null, searchText: '', ...filter });
  return entries.map(entry => entry.species.scientificName);
}

test('sorts by descending firstSeenAt across UTC offsets', () => {
  expect(listMatchingNames({})).toEqual([
    'Emydoidea blandingii',
    'Rudbeckia hirta',
    'Fuligo septica',
  ]);
});

test('filters by the fallback group', () => {
  expect(listMatchingNames({ group: 'other' })).toEqual(['Fuligo septica']);
});

test.each([
  [' black eyed SUSANS', 'Rudbeckia hirta'],
  ["blanding's", 'Emydoidea blandingii'],
  ['septica', 'Fuligo septica'],
])('a search for "%s" finds %s', (searchText, expectedName) => {
  expect(listMatchingNames({ searchText })).toEqual([expectedName]);
});

test('counts only the groups that have entries', () => {
  expect(countEntriesByGroup(ENTRIES)).toEqual([
    { group: 'plants', count: 1 },
    { group: 'reptiles', count: 1 },
    { group: 'other', count: 1 },
  ]);
});

test.each([
  [9, 'species_10'],
  [10, 'species_50'],
  [50, null],
])('the next badge at %i species is %s', (speciesCount, expectedCode) => {
  expect(findNextSpeciesBadge(speciesCount)).toBe(expectedCode);
});
