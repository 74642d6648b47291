import type { RequestHandler } from 'express';
import { z } from 'zod';

import { PLACES_UNAVAILABLE_REFUSAL } from '@domain/explore/places';
import { listNearbyPlaces } from '@functions/explore/listNearbyPlaces';
import { placeElementSchema } from '@functions/explore/placeElements';
import { findCommonName, searchByCommonName } from '@functions/providers/gbif/commonNames';
import { BACKBONE_CHECKLIST_KEY } from '@functions/providers/gbif/gbifClient';
import { countRecordsBySpecies } from '@functions/providers/gbif/occurrenceSearch';
import { findSpeciesPhoto } from '@functions/providers/gbif/photos';
import { queryOverpass } from '@functions/providers/overpass/queryOverpass';
import { findTaxon } from '@functions/species/resolveSpecies';

import { runWithLocalGbif, type LocalGbif } from '../support/localGbif';
import { expectRefusal } from '../support/refusals';
import { readReferenceFile } from './referenceFiles';

function readGbifSample(fileName: string): string {
  return readReferenceFile(`species/samples/gbif/${fileName}`).toString();
}

function serveBody(body: string, status = 200): RequestHandler {
  return (_request, response) => response.status(status).send(body);
}

describe('name matches', () => {
  // The recordings are single matches; the batch endpoint returns an array of the same objects.
  function matchRecording(fileName: string, backboneFileName = 'match_none.json') {
    const serveMatch: RequestHandler = ({ query }, response) => {
      const isBackbone = query.checklistKey === BACKBONE_CHECKLIST_KEY;
      response.send(`[${readGbifSample(isBackbone ? backboneFileName : fileName)}]`);
    };
    return runWithLocalGbif(serveMatch, ({ context, signal }) =>
      findTaxon(context, 'Recorded name', signal),
    );
  }

  test('reads an exact match', async () => {
    expect(await matchRecording('match_exact.json')).toEqual({
      id: '3K5TS',
      scientificName: 'Helianthus annuus',
      group: 'plants',
      conservationStatus: 'LC',
      classification: [
        { rank: 'kingdom', name: 'Plantae' },
        { rank: 'phylum', name: 'Tracheophyta' },
        { rank: 'class', name: 'Magnoliopsida' },
        { rank: 'order', name: 'Asterales' },
        { rank: 'family', name: 'Asteraceae' },
        { rank: 'genus', name: 'Helianthus' },
      ],
    });
  });

  test('follows a synonym to its unassessed accepted species', async () => {
    expect(await matchRecording('match_synonym.json')).toMatchObject({
      id: '4YVLW',
      scientificName: 'Sphenolobus minutus',
      conservationStatus: null,
    });
  });

  test('groups the house sparrow as a bird', async () => {
    expect(await matchRecording('match_backbone_key_conversion.json')).toMatchObject({
      id: '4DXXM',
      group: 'birds',
    });
  });

  test.each([
    'match_none.json',
    'match_ambiguous.json',
    'match_higher_rank.json',
    'match_usage_key.json',
  ])('finds no species in %s', async fileName => {
    expect(await matchRecording(fileName)).toBeNull();
  });

  test('drops a threatened status that the backbone disputes', async () => {
    const taxon = await matchRecording('match_col_same_species.json', 'match_backbone.json');

    expect(taxon).toMatchObject({ id: 'Q2M4', conservationStatus: null });
  });

  test('keeps a threatened status that the backbone lacks', async () => {
    expect((await matchRecording('match_col_same_species.json'))?.conservationStatus).toBe('EN');
  });
});

describe('occurrence searches', () => {
  const countRecords = ({ context, signal }: LocalGbif) =>
    countRecordsBySpecies(context, { geoDistance: '50,10,5km' }, signal);

  test('reads the buckets of a facet', async () => {
    const gbif = serveBody(readGbifSample('occurrence_facet.json'));

    expect(await runWithLocalGbif(gbif, countRecords)).toEqual([
      { speciesId: 'PRESENT', recordCount: 3_810_367_457 },
      { speciesId: 'ABSENT', recordCount: 129_301_221 },
    ]);
  });

  test('reads an empty page', async () => {
    const gbif = serveBody(readGbifSample('occurrence_search_key_mismatch.json'));

    expect(await runWithLocalGbif(gbif, countRecords)).toEqual([]);
  });

  test('fails on a plain text error', async () => {
    const gbif = serveBody(readGbifSample('occurrence_error_wkt.txt'), 400);

    await expect(runWithLocalGbif(gbif, countRecords)).rejects.toMatchObject({
      failureCause: 'provider_error',
    });
  });

  function findPhoto(searchName: string, settings = {}) {
    const gbif = serveBody(readGbifSample(`occurrence_search_${searchName}.json`));
    return runWithLocalGbif(gbif, ({ context, signal }) => {
      const getEnvironment = () => ({ ...context.getEnvironment(), ...settings });
      return findSpeciesPhoto({ ...context, getEnvironment }, 'Q2M4', signal);
    });
  }

  test.each([
    ['polygon', 5938027313],
    ['obscured', 6236531648],
    ['subspecies', 6452694800],
    ['iucn_filter', 5938063987],
    ['iucn_conflict', 6151711948],
  ])('credits the licensed photo of the %s search', async (searchName, occurrenceKey) => {
    expect(await findPhoto(searchName)).toMatchObject({
      creator: 'Observer 1',
      licenseName: 'CC BY-NC 4.0',
      sourceUrl: `https://www.gbif.org/occurrence/${occurrenceKey}`,
    });
  });

  test.each(['absent', 'date_range', 'geo_distance', 'key_mismatch', 'partial_date'])(
    'finds no licensed photo in the %s search',
    async searchName => {
      expect(await findPhoto(searchName)).toBeNull();
    },
  );

  test('skips a non-commercial photo when the operator excludes them', async () => {
    expect(await findPhoto('obscured', { GBIF_EXCLUDE_NONCOMMERCIAL: 'true' })).toBeNull();
  });
});

describe('common names', () => {
  test('selects "House sparrow" from 100 names', async () => {
    // Version 2 has no recording. Its rows have the properties of these version 1 rows.
    const page = z
      .object({ results: z.unknown() })
      .parse(JSON.parse(readGbifSample('species_vernacular_names.json')));
    const gbif = serveBody(JSON.stringify({ taxonID: '4DXXM', vernacularNames: page.results }));

    const commonName = await runWithLocalGbif(gbif, ({ context, signal }) =>
      findCommonName(context, '4DXXM', signal),
    );

    expect(commonName).toBe('House sparrow');
  });

  test('reads a species search', async () => {
    const gbif = serveBody(readGbifSample('species_search.json'));

    const [firstResult] = await runWithLocalGbif(gbif, ({ context, signal }) =>
      searchByCommonName(context, 'sunflower', signal),
    );

    expect(firstResult).toEqual({ scientificName: 'Helianthus annuus', commonNames: [] });
  });
});

describe('Overpass', () => {
  function serveOverpassSample(fileName: string, status = 200) {
    return serveBody(
      readReferenceFile(`environment/samples/overpass/${fileName}`).toString(),
      status,
    );
  }

  test('reads the coordinates of nodes and the center of a way', async () => {
    const { elements } = await runWithLocalGbif(serveOverpassSample('way_center.json'), overpass =>
      queryOverpass(overpass.context, '[out:json];', placeElementSchema, overpass.signal),
    );

    expect(elements.slice(-2)).toMatchObject([
      { type: 'node', lat: 41.8955543, lon: 12.5032362 },
      { type: 'way', center: { lat: 41.8954998, lon: 12.5032265 }, tags: { shop: 'florist' } },
    ]);
  });

  test.each([
    ['remark_timeout.json', 200],
    ['bad_request.html', 400],
  ])('reports %s as a failure, not as no places', async (fileName, status) => {
    const call = runWithLocalGbif(serveOverpassSample(fileName, status), ({ context }) =>
      listNearbyPlaces(context, { position: [12.5, 41.9] }),
    );

    await expectRefusal(call, PLACES_UNAVAILABLE_REFUSAL);
  });
});
