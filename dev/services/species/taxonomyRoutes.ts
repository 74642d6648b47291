import type { Router } from 'express';
import { z } from 'zod';

import { getCommonNameKey } from '@domain/species/speciesNames';

import type { FakeTaxon } from './fakeGbifData';

const AUTONYM_KEY_SUFFIX = '-SSP';
const NO_MATCH = { diagnostics: { matchType: 'NONE', confidence: 100 }, synonym: false };

const matchQueriesSchema = z
  .array(z.object({ usageKey: z.string().default(''), scientificName: z.string().default('') }))
  .min(1)
  .max(1000);

function buildMatch(taxon: FakeTaxon, isAutonymQuery: boolean) {
  const { key, scientificName, redListCode } = taxon;
  const ancestors = Object.entries({ ...taxon.lineage, GENUS: scientificName.split(' ')[0] });
  const isAutonymMatch = isAutonymQuery && taxon.autonymRegisterRows !== undefined;
  const autonym = { key: key + AUTONYM_KEY_SUFFIX, name: scientificName, rank: 'SUBSPECIES' };
  return {
    usage: { key, canonicalName: scientificName },
    classification: [
      ...ancestors.map(([rank, name]) => ({ key: name, name, rank })),
      { key, name: scientificName, rank: 'SPECIES' },
      ...(isAutonymMatch ? [autonym] : []),
    ],
    diagnostics: {
      matchType: isAutonymQuery === isAutonymMatch ? 'EXACT' : 'HIGHERRANK',
      confidence: 98,
    },
    additionalStatus: redListCode
      ? [{ datasetAlias: 'IUCN', statusCode: redListCode, sourceId: key }]
      : undefined,
  };
}

function buildVernacularNames({ commonNames = [] }: FakeTaxon) {
  return commonNames.map(vernacularName => ({ vernacularName, language: 'eng' }));
}

function buildDistributions({ nativeRegionCodes = [], introducedRegionCodes = [] }: FakeTaxon) {
  return [
    ...nativeRegionCodes.map(code => ({ locationId: `TDWG:${code}` })),
    ...introducedRegionCodes.map(code => ({
      locationId: `TDWG:${code}`,
      establishmentMeans: 'INTRODUCED',
    })),
  ];
}

/** Name matching, common names, and the WCVP and GRIIS checklists. */
export function addTaxonomyRoutes(router: Router, taxa: FakeTaxon[]): void {
  const taxonByKey = new Map(taxa.map(taxon => [taxon.key, taxon]));
  const taxonByName = new Map([
    ...taxa.flatMap(taxon => (taxon.synonyms ?? []).map(name => [name, taxon] as const)),
    ...taxa.map(taxon => [taxon.scientificName, taxon] as const),
  ]);

  router.post('/v2/species/match', (request, response) => {
    const matches = matchQueriesSchema.parse(request.body).map(({ usageKey, scientificName }) => {
      const [speciesName = '', subspeciesEpithet] = scientificName.split(' subsp. ');
      const taxon = taxonByKey.get(usageKey) ?? taxonByName.get(speciesName);
      return taxon ? buildMatch(taxon, subspeciesEpithet !== undefined) : NO_MATCH;
    });
    response.json(matches);
  });

  router.get('/v2/taxon/:checklistKey/:taxonKey/info', (request, response) => {
    const taxon = taxonByKey.get(request.params.taxonKey);
    if (!taxon) return response.sendStatus(404);
    return response.json({ taxonID: taxon.key, vernacularNames: buildVernacularNames(taxon) });
  });

  router.get('/v2/taxon/:checklistKey/:taxonKey/relatedInfo', ({ params }, response) => {
    const taxon = taxonByKey.get(params.taxonKey.replace(AUTONYM_KEY_SUFFIX, ''));
    if (!taxon) return response.sendStatus(404);
    const rows = taxon.key === params.taxonKey ? taxon.registerRows : taxon.autonymRegisterRows;
    return response.json({
      griis: rows?.map(row => ({ ...row, establishmentMeans: 'INTRODUCED' })),
    });
  });

  router.get('/v1/species/search', (request, response) => {
    const searchKey = getCommonNameKey(z.string().parse(request.query.q));
    const results = taxa
      .filter(taxon => taxon.commonNames?.some(name => getCommonNameKey(name).includes(searchKey)))
      .map(taxon => ({
        canonicalName: taxon.scientificName,
        vernacularNames: buildVernacularNames(taxon),
      }));
    response.json({ endOfRecords: true, results });
  });

  // Version 1 keys are numbers, so the index of a taxon serves as its key.
  router.get('/v1/species', (request, response) => {
    const taxon = taxonByName.get(z.string().parse(request.query.name));
    const results = taxon ? [{ key: taxa.indexOf(taxon), taxonomicStatus: 'ACCEPTED' }] : [];
    response.json({ endOfRecords: true, results });
  });

  router.get('/v1/species/:taxonIndex/distributions', (request, response) => {
    const taxon = taxa[Number(request.params.taxonIndex)];
    response.json({ endOfRecords: true, results: taxon ? buildDistributions(taxon) : [] });
  });
}
