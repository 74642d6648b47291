import type { RequestHandler } from 'express';

import type { FakeTaxon } from '@dev/services/species/fakeGbifData';
import { createRectangle } from '@domain/geo/polygon';
import { countRecordsBySpecies } from '@functions/providers/gbif/occurrenceSearch';
import { fetchOccurrences } from '@functions/species/occurrences';

import { runWithLocalGbif, serveTaxa } from '../support/localGbif';

const FIELD_POLYGON = createRectangle([-93.523, 42.098, -93.517, 42.102]);

function buildBirds(count: number): FakeTaxon[] {
  return Array.from({ length: count }, (_, index) => buildBird(`communis${index}`, 'LC'));
}

function buildBird(epithet: string, redListCode: string): FakeTaxon {
  return {
    key: epithet,
    scientificName: `Avis ${epithet}`,
    commonNames: [`${epithet} bird`],
    lineage: { CLASS: 'Aves' },
    redListCode,
  };
}

function fetchPayload(handlers: RequestHandler | RequestHandler[]) {
  return runWithLocalGbif(handlers, ({ context, signal }) =>
    fetchOccurrences(context, FIELD_POLYGON, signal),
  );
}

function respondAt(pathSuffix: string, status: number, body: unknown): RequestHandler {
  return (request, response, next) =>
    request.path.endsWith(pathSuffix) ? response.status(status).send(body) : next();
}

test('lists an at-risk species that ranks beyond the first match batch', async () => {
  const payload = await fetchPayload(serveTaxa([...buildBirds(1100), buildBird('rara', 'EN')]));

  expect(payload).toMatchObject({
    speciesCount: 1101,
    atRiskSpecies: [{ scientificName: 'Avis rara', commonName: 'Rara bird' }],
  });
});

test('reads the next facet page when the first one is full', async () => {
  const recordCounts = await runWithLocalGbif(serveTaxa(buildBirds(10_001)), gbif =>
    countRecordsBySpecies(gbif.context, { geoDistance: '42.1,-93.52,5km' }, gbif.signal),
  );

  expect(recordCounts).toHaveLength(10_001);
});

test('drops the extinct status of a species with recent records', async () => {
  const payload = await fetchPayload(serveTaxa([buildBird('extincta', 'EX')]));

  expect(payload.commonSpecies).toMatchObject([{ conservationStatus: null }]);
});

test('reports zero species for an area without records', async () => {
  expect(await fetchPayload(serveTaxa([]))).toMatchObject({ speciesCount: 0, recordCount: 0 });
});

test('keeps the payload when common names fail', async () => {
  const payload = await fetchPayload([
    respondAt('/info', 500, ''),
    serveTaxa([buildBird('rara', 'CR')]),
  ]);

  expect(payload.atRiskSpecies).toMatchObject([{ scientificName: 'Avis rara', commonName: null }]);
});

test('sends no request for a cached area', async () => {
  await runWithLocalGbif(serveTaxa(buildBirds(3)), async ({ context, signal, requestUrls }) => {
    await fetchOccurrences(context, FIELD_POLYGON, signal);
    requestUrls.length = 0;

    await fetchOccurrences(context, FIELD_POLYGON, signal);

    expect(requestUrls).toEqual([]);
  });
});

test('retries once after HTTP 429', async () => {
  let requestCount = 0;
  const rejectFirstRequest: RequestHandler = (_request, response, next) =>
    requestCount++ === 0 ? response.sendStatus(429) : next();

  const payload = await fetchPayload([rejectFirstRequest, serveTaxa(buildBirds(2))]);

  expect(payload.speciesCount).toBe(2);
});

test('fails with timeout when GBIF never responds', async () => {
  const result = runWithLocalGbif(
    () => undefined,
    ({ context }) => fetchOccurrences(context, FIELD_POLYGON, AbortSignal.timeout(100)),
  );

  await expect(result).rejects.toMatchObject({ failureCause: 'timeout' });
});

describe.each(['/occurrence/search', '/species/match'])('a fault of %s', path => {
  test.each([
    ['HTTP 429', 'rate_limited', 429, ''],
    ['HTTP 500', 'provider_error', 500, ''],
    ['an error inside HTTP 200', 'invalid_response', 200, { error: 'Index is rebuilding' }],
    ['an HTML body', 'invalid_response', 200, '<html>Maintenance</html>'],
    ['an empty body', 'invalid_response', 204, ''],
  ])('%s fails with %s', async (_title, failureCause, status, body) => {
    const result = fetchPayload([respondAt(path, status, body), serveTaxa(buildBirds(1))]);

    await expect(result).rejects.toMatchObject({ failureCause });
  });
});

test.each([
  ['records without a facet', '/occurrence/search', { count: 900, results: [], facets: [] }],
  ['fewer matches than keys', '/species/match', []],
  ['no match for any key', '/species/match', [{ diagnostics: { matchType: 'NONE' } }]],
])('fails instead of reporting zero species for %s', async (_title, path, body) => {
  const result = fetchPayload([respondAt(path, 200, body), serveTaxa(buildBirds(1))]);

  await expect(result).rejects.toMatchObject({ failureCause: 'invalid_response' });
});
