import {
  ABSENT_PHOTO,
  AMERICAN_ROBIN,
  buildSeriesPhoto,
  buildPlanting,
  buildSighting,
  RUSTY_PATCHED_BUMBLE_BEE,
} from '@test/fixtures/reportRecords';

import { createLocationFormatter, listPhotoPairs, listSpeciesSeen } from '../journalEvidence';

test('counts sightings by species, with at-risk species first', () => {
  const records = [AMERICAN_ROBIN, AMERICAN_ROBIN, RUSTY_PATCHED_BUMBLE_BEE].map(species =>
    buildSighting(species),
  );

  expect(listSpeciesSeen(records).map(({ last, count }) => [last.species.id, count])).toEqual([
    ['bee', 1],
    ['robin', 2],
  ]);
});

test('pairs the first and last photo of a series', () => {
  const records = ['bare', 'seedlings', 'meadow'].map(text =>
    buildSeriesPhoto('gate', ABSENT_PHOTO, { text }),
  );

  expect(listPhotoPairs(records)).toMatchObject([
    { first: { text: 'bare' }, last: { text: 'meadow' } },
  ]);
});

test('pairs a photo that was identified later with the rest of its series', () => {
  const records = [
    buildSeriesPhoto('gate', ABSENT_PHOTO),
    buildSighting(AMERICAN_ROBIN, { seriesId: 'gate' }),
  ];

  expect(listPhotoPairs(records)).toMatchObject([
    { first: { type: 'photo' }, last: { type: 'sighting' } },
  ]);
});

test('makes no pair from sightings without a series', () => {
  expect(listPhotoPairs([buildSighting(AMERICAN_ROBIN), buildSighting(AMERICAN_ROBIN)])).toEqual(
    [],
  );
});

test('makes no pair from photos of different series', () => {
  expect(
    listPhotoPairs([
      buildSeriesPhoto('gate', ABSENT_PHOTO),
      buildSeriesPhoto('pond', ABSENT_PHOTO),
    ]),
  ).toEqual([]);
});

describe('coordinates', () => {
  const beeSighting = buildSighting(RUSTY_PATCHED_BUMBLE_BEE);
  const formatLocation = createLocationFormatter([beeSighting], []);

  test('are printed for a species that is not at risk', () => {
    expect(formatLocation(buildSighting(AMERICAN_ROBIN))).toBe('42.10000, -93.52000');
  });

  test('are withheld for an at-risk species', () => {
    expect(formatLocation(beeSighting)).toBe('Location withheld');
  });

  test('are withheld for a photo whose note names an at-risk species in another spelling', () => {
    const photo = buildSeriesPhoto('nest', ABSENT_PHOTO, { text: 'Rusty-patched Bumblebee nest' });

    expect(formatLocation(photo)).toBe('Location withheld');
  });

  test('are withheld for each photo of a series in which one names an at-risk species', () => {
    const firstPhoto = buildSeriesPhoto('nest', ABSENT_PHOTO, { text: 'Bare bank' });
    const lastPhoto = buildSeriesPhoto('nest', ABSENT_PHOTO, { text: 'Bombus affinis nest' });

    expect(createLocationFormatter([beeSighting, firstPhoto, lastPhoto], [])(firstPhoto)).toBe(
      'Location withheld',
    );
  });

  test('are withheld for a planting of a species that is recorded nearby as at risk', () => {
    const butternut = {
      ...RUSTY_PATCHED_BUMBLE_BEE,
      scientificName: 'Juglans cinerea',
      commonName: 'Butternut',
    };

    expect(createLocationFormatter([], [butternut])(buildPlanting('butternut'))).toBe(
      'Location withheld',
    );
  });
});
