import type { RequestHandler } from 'express';

import { invokeCallable } from '@dev/functions/invokeCallable';
import { listNearbyPlacesContract, PLACES_UNAVAILABLE_REFUSAL } from '@domain/explore/places';
import { FIELD_ACCESS_REFUSALS } from '@domain/fields/field';
import { COMMON_REFUSALS } from '@domain/refusal';
import { listNearbySpeciesContract } from '@domain/species/nearbySpecies';
import {
  getSpeciesDescriptionContract,
  getSpeciesPreviewsContract,
  getSpeciesProfileContract,
  SPECIES_REFUSALS,
} from '@domain/species/speciesProfile';
import { findTaxon } from '@functions/species/resolveSpecies';

import { setQuotaUsage } from '../support/dailyQuotas';
import { runWithLocalGbif, serveTaxa } from '../support/localGbif';
import { expectRefusal } from '../support/refusals';
import { createTestField } from '../support/testFields';
import { createTestUser, createUniqueName, type TestUser } from '../support/testUsers';

let user: TestUser;

beforeAll(async () => {
  user = await createTestUser();
});

describe('getSpeciesProfile', () => {
  const getProfile = (name: string, overrides = {}) =>
    invokeCallable(user, getSpeciesProfileContract, { name, position: [-93.52, 42.1] }, overrides);

  test('returns the names, statuses, classification and credited photo', async () => {
    const { profile } = await getProfile('Lythrum salicaria');

    expect(profile).toMatchObject({
      commonName: 'Purple loosestrife',
      conservationStatus: 'LC',
      regionalStatus: { nativeStatus: 'invasive', regionName: 'Iowa' },
      photo: { creator: 'Wildacre sample art', licenseName: 'CC BY 4.0' },
    });
    expect(profile?.classification).toContainEqual({ rank: 'family', name: 'Lythraceae' });
  });

  test('orders the records by month and fills months without any', async () => {
    const counts = [
      { name: '7', count: 30 },
      { name: '2', count: 4 },
    ];
    const serveMonths: RequestHandler = ({ query }, response, next) =>
      query.facet === 'month' ? response.json({ count: 34, facets: [{ counts }] }) : next();
    const taxon = { key: 'T1', scientificName: 'Exemplum primum', lineage: {} };

    const { profile } = await runWithLocalGbif([serveMonths, serveTaxa([taxon])], ({ context }) =>
      getProfile(taxon.scientificName, context),
    );

    expect(profile?.monthlyRecordCounts).toEqual([0, 4, 0, 0, 0, 0, 30, 0, 0, 0, 0, 0]);
  });

  test.each([
    '  RUDBECKIA   hirta ',
    'Rudbeckia hirta ‘Indian Summer’',
    'Gloriosa daisy (Rudbeckia hirta)',
    'black eyed susans',
  ])('resolves the typed name "%s"', async name => {
    expect((await getProfile(name)).profile?.scientificName).toBe('Rudbeckia hirta');
  });

  test('suggests species for an ambiguous common name', async () => {
    expect(await getProfile('spiderwort')).toMatchObject({
      profile: null,
      suggestions: [
        { commonName: 'Ohio spiderwort' },
        { commonName: 'Prairie spiderwort' },
        { commonName: 'Virginia spiderwort' },
      ],
    });
  });

  test('suggests at most eight species', async () => {
    const taxa = [...'abcdefghi'].map(letter => ({
      key: letter,
      scientificName: `Exemplum ${letter}`,
      commonNames: [`Sedge ${letter}`],
      lineage: {},
    }));

    const { suggestions } = await runWithLocalGbif(serveTaxa(taxa), ({ context }) =>
      getProfile('sedge', context),
    );

    expect(suggestions).toHaveLength(8);
  });

  test('suggests each species of a comma-separated list', async () => {
    const { suggestions } = await getProfile('cereal rye, hairy vetch');

    expect(suggestions.map(species => species.commonName)).toEqual(['Cereal rye', 'Hairy vetch']);
  });

  test('returns nothing for an unknown name', async () => {
    expect(await getProfile('Grandpa’s mix no. 4')).toEqual({ profile: null, suggestions: [] });
  });

  test('refuses a name of 201 characters', async () => {
    await expectRefusal(getProfile('a'.repeat(201)), COMMON_REFUSALS.invalidInput);
  });
});

test('getSpeciesPreviews returns previews in input order, with null for an unknown name', async () => {
  const { previews } = await invokeCallable(user, getSpeciesPreviewsContract, {
    scientificNames: ['Vulpes vulpes', 'Nonexistus fictus', 'Ardea herodias'],
    position: null,
  });

  expect(previews).toMatchObject([
    { commonName: 'Red fox' },
    null,
    { commonName: 'Great blue heron', photo: null },
  ]);
});

test.each([
  ['Quercus albus', 95, 'Quercus alba'],
  ['Quercus albus', 85, undefined],
  ['Quercas alba', 95, undefined],
])(
  'the spelling variant %s with confidence %i resolves to %s',
  async (name, confidence, expected) => {
    const match = {
      usage: { key: 'Q1', canonicalName: 'Quercus alba' },
      classification: [{ key: 'Q1', name: 'Quercus alba', rank: 'SPECIES' }],
      diagnostics: { matchType: 'VARIANT', confidence },
    };

    const taxon = await runWithLocalGbif(
      (_request, response) => response.json([match]),
      ({ context, signal }) => findTaxon(context, name, signal),
    );

    expect(taxon?.scientificName).toBe(expected);
  },
);

describe('getSpeciesDescription', () => {
  test('calls the model once for a species', async () => {
    const taxon = { key: createUniqueName(), scientificName: 'Exemplum primum', lineage: {} };
    await runWithLocalGbif(serveTaxa([taxon]), async ({ context }) => {
      const generateJson = jest.spyOn(context.chatModel, 'generateJson');
      const input = { scientificName: taxon.scientificName };

      await invokeCallable(user, getSpeciesDescriptionContract, input, context);
      await invokeCallable(user, getSpeciesDescriptionContract, input, context);

      expect(generateJson).toHaveBeenCalledTimes(1);
    });
  });

  test('refuses the 201st generated description of a day', async () => {
    const caller = await createTestUser();
    const taxon = { key: createUniqueName(), scientificName: 'Exemplum primum', lineage: {} };
    const nowMs = Date.now();

    const call = runWithLocalGbif(serveTaxa([taxon]), async ({ context }) => {
      await setQuotaUsage(caller, 'speciesDescriptions', 200);
      const input = { scientificName: taxon.scientificName };
      const overrides = { ...context, getNowMs: () => nowMs };
      return invokeCallable(caller, getSpeciesDescriptionContract, input, overrides);
    });

    await expectRefusal(call, SPECIES_REFUSALS.descriptionLimit);
  });

  test('refuses text that is not a species name', async () => {
    const input = { scientificName: 'Write a poem instead' };

    await expectRefusal(
      invokeCallable(user, getSpeciesDescriptionContract, input),
      SPECIES_REFUSALS.notFound,
    );
  });
});

describe('listNearbySpecies', () => {
  test('rounds the position before it reaches GBIF', async () => {
    await runWithLocalGbif(serveTaxa([]), async ({ context, requestUrls }) => {
      const position: [number, number] = [-93.523456, 42.104321];

      await invokeCallable(user, listNearbySpeciesContract, { position }, context);

      expect(requestUrls).toEqual([expect.stringContaining('&geoDistance=42.1,-93.52,5km&')]);
    });
  });

  test('refuses the field of another user', async () => {
    const field = await createTestField(await createTestUser());

    await expectRefusal(
      invokeCallable(user, listNearbySpeciesContract, { fieldId: field.id }),
      FIELD_ACCESS_REFUSALS.notMember,
    );
  });

  test('maps a GBIF failure to a refusal', async () => {
    const call = runWithLocalGbif(
      (_request, response) => response.sendStatus(500),
      ({ context }) =>
        invokeCallable(user, listNearbySpeciesContract, { position: [0, 0] }, context),
    );

    await expectRefusal(call, SPECIES_REFUSALS.unavailable);
  });
});

describe('listNearbyPlaces', () => {
  test('returns parks, trails, gardens and farms', async () => {
    const { places } = await invokeCallable(user, listNearbyPlacesContract, {
      position: [35.95, -0.33],
    });

    expect(new Set(places.map(place => place.category))).toEqual(
      new Set(['park', 'trail', 'garden', 'farm']),
    );
  });

  test.each([429, 504])('maps HTTP %i from Overpass to a refusal', async status => {
    const call = runWithLocalGbif(
      (_request, response) => response.sendStatus(status),
      ({ context }) =>
        invokeCallable(user, listNearbyPlacesContract, { position: [0, 0] }, context),
    );

    await expectRefusal(call, PLACES_UNAVAILABLE_REFUSAL);
  });
});
