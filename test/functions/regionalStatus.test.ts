import type { RequestHandler } from 'express';

import type { FakeTaxon } from '@dev/services/species/fakeGbifData';
import type { Position } from '@domain/geo/position';
import type { SpeciesGroup } from '@domain/species/species';
import { US_REGISTER_KEYS } from '@functions/providers/gbif/invasiveRegisters';
import { createStatusResolver } from '@functions/species/regionalStatus';

import { runWithLocalGbif, serveTaxa } from '../support/localGbif';

const IOWA: Position = [-93.52, 42.1];
const HAWAII: Position = [-155.5, 19.6];
const KENYA: Position = [35.95, -0.33];
const MADRID: Position = [-3.7, 40.4];
const TAXON: FakeTaxon = { key: 'T1', scientificName: 'Exemplum primum', lineage: {} };

function resolveStatus(handler: RequestHandler, group: SpeciesGroup, position: Position) {
  const species = { id: TAXON.key, scientificName: TAXON.scientificName, group };
  return runWithLocalGbif(handler, ({ context, signal }) =>
    createStatusResolver(context, position, signal)(species),
  );
}

test('names the state that a plant is native to', async () => {
  const gbif = serveTaxa([{ ...TAXON, nativeRegionCodes: ['IOW'] }]);

  expect(await resolveStatus(gbif, 'plants', IOWA)).toEqual({
    nativeStatus: 'native',
    regionName: 'Iowa',
  });
});

test('uses the register of a country outside North America', async () => {
  const registerRows = [{ countryCode: 'KE', locality: 'Kenya', isInvasive: true }];

  expect(await resolveStatus(serveTaxa([{ ...TAXON, registerRows }]), 'plants', KENYA)).toEqual({
    nativeStatus: 'invasive',
    regionName: 'Kenya',
  });
});

test.each([
  ['Hawaii', 'introduced', HAWAII],
  ['Iowa', 'likely_native', IOWA],
])('an insect in the Hawaiian register, seen in %s, is %s', async (_name, expected, position) => {
  const registerRows = [{ countryCode: 'US', datasetKey: US_REGISTER_KEYS.hawaii }];

  const status = await resolveStatus(serveTaxa([{ ...TAXON, registerRows }]), 'insects', position);

  expect(status.nativeStatus).toBe(expected);
});

test('does not apply the register of an island to its mainland', async () => {
  const registerRows = [{ countryCode: 'ES', locality: 'Gran Canaria', isInvasive: true }];

  const status = await resolveStatus(serveTaxa([{ ...TAXON, registerRows }]), 'birds', MADRID);

  expect(status.nativeStatus).toBe('unknown');
});

test('does not presume a bird native without nearby records', async () => {
  expect((await resolveStatus(serveTaxa([TAXON], 0), 'birds', IOWA)).nativeStatus).toBe('unknown');
});

test('does not presume an amphibian native', async () => {
  expect((await resolveStatus(serveTaxa([TAXON]), 'amphibians', IOWA)).nativeStatus).toBe(
    'unknown',
  );
});

test('does not read an error inside HTTP 200 as absence from the register', async () => {
  const gbif = serveTaxa([TAXON]);
  const failRegister: RequestHandler = (request, response, next) =>
    request.path.endsWith('/relatedInfo')
      ? response.json({ error: 'Service Unavailable' })
      : gbif(request, response, next);

  await expect(resolveStatus(failRegister, 'birds', IOWA)).rejects.toMatchObject({
    failureCause: 'invalid_response',
  });
});
