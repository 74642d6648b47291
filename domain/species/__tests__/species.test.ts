import fc from 'fast-check';

import { sumValues } from '../../math';
import { getSpeciesGroup } from '../classification';
import { decideNativeStatus } from '../nativeStatus';
import { summarizeOccurrences } from '../nearbySpecies';
import { conservationStatusSchema, speciesGroupSchema, type NearbySpecies } from '../species';
import { selectCommonName } from '../speciesNames';
import { getSpeciesPreviewsContract } from '../speciesProfile';
import { formatConservationStatus } from '../statusLabels';

const INVASIVE = { isInvasive: true, isPartial: false };
const ESTABLISHED = { isInvasive: false, isPartial: false };
const INVASIVE_SUBSPECIES = { isInvasive: true, isPartial: true };

function buildSpecies(overrides: Partial<NearbySpecies>): NearbySpecies {
  return {
    id: 'T1',
    scientificName: 'Exemplum primum',
    commonName: null,
    group: 'birds',
    conservationStatus: null,
    recordCount: 1,
    ...overrides,
  };
}

test.each([
  ['native', [], 'native'],
  ['native', [INVASIVE_SUBSPECIES], 'unknown'],
  ['introduced', [], 'introduced'],
  ['introduced', [INVASIVE_SUBSPECIES], 'invasive'],
  [null, [INVASIVE], 'invasive'],
  [null, [ESTABLISHED], 'introduced'],
  [null, [INVASIVE_SUBSPECIES], 'unknown'],
  [null, [], 'unknown'],
] as const)('plant range %s with listings %j is %s', (plantRange, listings, expected) => {
  expect(decideNativeStatus({ plantRange, listings })).toBe(expected);
});

test.each([
  [['Animalia', 'Vertebrata', 'Osteichthyes', 'Aves'], 'birds'],
  [['Animalia', 'Vertebrata', 'Teleostei'], 'fishes'],
  [['Protozoa', 'Myxomycetes'], 'other'],
])('groups %j as %s', (ancestorNames, expected) => {
  expect(getSpeciesGroup(ancestorNames)).toBe(expected);
});

test('selects the most frequent common name in sentence case', () => {
  expect(selectCommonName(['Bog Bean', 'Marsh Trefoil', 'marsh trefoil'])).toBe('Marsh trefoil');
});

test('does not label an unassessed species as not at risk', () => {
  expect(formatConservationStatus(null)).toBe('Risk not assessed');
});

test.each([
  [12, true],
  [13, false],
])('a preview request for %i names is valid: %s', (length, expected) => {
  const input = { scientificNames: Array.from({ length }, () => 'Quercus alba'), position: null };

  expect(getSpeciesPreviewsContract.input.safeParse(input).success).toBe(expected);
});

test('flags vulnerable or worse, most threatened first', () => {
  const species = (['NT', 'VU', null, 'CR', 'EN'] as const).map(conservationStatus =>
    buildSpecies({ conservationStatus }),
  );

  const { atRiskSpecies } = summarizeOccurrences(species);

  expect(atRiskSpecies.map(member => member.conservationStatus)).toEqual(['CR', 'EN', 'VU']);
});

test('counts every species in exactly one group', () => {
  const traits = fc.record({
    group: fc.constantFrom(...speciesGroupSchema.options),
    conservationStatus: fc.constantFrom(null, ...conservationStatusSchema.options),
  });

  const property = fc.property(fc.array(traits.map(buildSpecies)), species => {
    const { groups } = summarizeOccurrences(species);
    expect(sumValues(groups.map(group => group.speciesCount))).toBe(species.length);
  });
  fc.assert(property, { seed: 1 });
});
