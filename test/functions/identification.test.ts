import { randomBytes } from 'node:crypto';

import type { Response } from 'express';
import sharp from 'sharp';

import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { uploadMedia } from '@dev/functions/uploadMedia';
import { renderScenePicture, renderSpeciesPicture } from '@dev/samples/pictures';
import { SAMPLE_SPECIES } from '@dev/samples/sampleSpecies';
import { buildCompletion } from '@dev/services/model/wireFormat';
import {
  IDENTIFICATION_REFUSALS,
  identifyBirdCallContract,
} from '@domain/identification/contracts';
import type { Identification } from '@domain/identification/identification';
import { MEDIA_REFUSALS } from '@domain/media/media';
import { MODEL_REFUSALS } from '@domain/model/model';
import { COMMON_REFUSALS, type Refusal } from '@domain/refusal';
import { SPECIES_REFUSALS } from '@domain/species/speciesProfile';
import { readRemainingQuota } from '@functions/core/dailyQuota';
import type { Environment } from '@functions/core/settings';
import { IDENTIFICATION_QUOTA } from '@functions/identification/runIdentification';

import { createFixedModels } from '../fakes/fixedModels';
import { setQuotaUsage } from '../support/dailyQuotas';
import { overrideSettings } from '../support/fakeServices';
import { collectSpecies, IOWA_CAPTURE, uploadTestPhoto } from '../support/identifications';
import { runWithLocalServer } from '../support/localServer';
import { runWithModelServer } from '../support/modelServer';
import { expectRefusal } from '../support/refusals';
import { createTestUser, readUser, type TestUser } from '../support/testUsers';

const MONARCH = { scientificName: 'Danaus plexippus', confidence: 0.9 };
const ROBIN = { scientificName: 'Turdus migratorius', confidence: 0.4 };
const INVENTED_NAME = { scientificName: 'Fictus imaginarius', confidence: 0.99 };

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

function listNames({ candidates }: Identification): string[] {
  return candidates.map(({ species }) => species.scientificName);
}

function readRemainingCount(): Promise<number> {
  const context = { ...createDevDependencies(), userId: user.userId };
  return readRemainingQuota(context, IDENTIFICATION_QUOTA);
}

async function uploadSpeciesPicture(scientificName: string) {
  return uploadTestPhoto(user, await renderSpeciesPicture(scientificName));
}

describe('identifyPhoto', () => {
  test('returns the species, flags and health of a re-encoded plant photo', async () => {
    const original = await renderSpeciesPicture('Lythrum salicaria');
    const bytes = await sharp(original).resize(400).jpeg({ quality: 70 }).toBuffer();
    const { identifyPhoto } = await uploadTestPhoto(user, bytes);

    const result = await identifyPhoto();

    expect(result).toMatchObject({ outcome: 'identified', health: 'healthy' });
    expect(result.candidates[0]).toMatchObject({
      species: { scientificName: 'Lythrum salicaria', commonName: 'Purple loosestrife' },
      confidence: 0.89,
      regionalStatus: { nativeStatus: 'invasive', regionName: 'Iowa' },
    });
  });

  test('sends the model the region and month, not the coordinates', async () => {
    const { identifyPhoto } = await uploadTestPhoto(user);
    const { chatModel } = createFixedModels([MONARCH]);
    const generateJson = jest.spyOn(chatModel, 'generateJson');

    await identifyPhoto({ takenAt: '2026-06-30T23:30:00-05:00' }, { chatModel });

    expect(generateJson.mock.calls[0]?.[0].turns[0]?.text).toBe(
      '{"region":"Iowa, United States of America","month":"June","nameHint":null}',
    );
  });

  test('gives an animal no health state', async () => {
    const { identifyPhoto } = await uploadSpeciesPicture('Danaus plexippus');

    expect(await identifyPhoto()).toMatchObject({ health: null, healthNote: null });
  });

  test('leaves the native status unknown without a position', async () => {
    const { identifyPhoto } = await uploadSpeciesPicture('Lythrum salicaria');

    const { candidates } = await identifyPhoto({ position: null });

    expect(candidates[0]?.regionalStatus).toEqual({ nativeStatus: 'unknown', regionName: null });
  });

  test('finds no organism in a landscape', async () => {
    const { identifyPhoto } = await uploadTestPhoto(user, await renderScenePicture('meadow'));

    expect(await identifyPhoto()).toMatchObject({ outcome: 'no_organism', candidates: [] });
  });

  test('drops a name that GBIF does not resolve', async () => {
    const { identifyPhoto } = await uploadTestPhoto(user);

    const result = await identifyPhoto({}, createFixedModels([INVENTED_NAME, ROBIN]));

    expect(listNames(result)).toEqual(['Turdus migratorius']);
  });

  test('returns at most five candidates', async () => {
    const { identifyPhoto } = await uploadTestPhoto(user);
    const scoredNames = SAMPLE_SPECIES.slice(0, 6).map(({ scientificName }) => ({
      scientificName,
      confidence: 0.1,
    }));

    const { candidates } = await identifyPhoto({}, createFixedModels(scoredNames));

    expect(candidates).toHaveLength(5);
  });

  test('reports no match when no name resolves', async () => {
    const { identifyPhoto } = await uploadTestPhoto(user);
    const models = createFixedModels([{ scientificName: ' ', confidence: 0.9 }]);

    expect(await identifyPhoto({}, models)).toMatchObject({ outcome: 'no_match', candidates: [] });
  });

  test('offers the new-species points only for a species that has not earned them', async () => {
    await collectSpecies(user, MONARCH.scientificName);
    const { identifyPhoto } = await uploadTestPhoto(user);

    const result = await identifyPhoto({}, createFixedModels([MONARCH, ROBIN]));

    expect(result.pointsByScientificName).toEqual({
      'Danaus plexippus': 5,
      'Turdus migratorius': 25,
    });
  });

  test('offers no points for a second upload of a saved photo', async () => {
    const bytes = randomBytes(64);
    await collectSpecies(user, MONARCH.scientificName, bytes);
    const { identifyPhoto } = await uploadTestPhoto(user, bytes);

    const result = await identifyPhoto({}, createFixedModels([ROBIN]));

    expect(result.pointsByScientificName).toEqual({ 'Turdus migratorius': 0 });
  });

  test('a photo saved as two species earns points once', async () => {
    const bytes = randomBytes(64);

    await collectSpecies(user, MONARCH.scientificName, bytes);
    await collectSpecies(user, ROBIN.scientificName, bytes);

    expect((await readUser(user)).points).toBe(25);
  });

  test('refuses the photo of another user', async () => {
    const { media } = await uploadTestPhoto(await createTestUser());
    const { identifyPhoto } = await uploadTestPhoto(user);

    await expectRefusal(identifyPhoto({ mediaId: media.id }), MEDIA_REFUSALS.accessDenied);
  });

  test('refuses the 101st identification of a day', async () => {
    const { identifyPhoto } = await uploadTestPhoto(user);
    const nowMs = Date.now();
    const clock = { getNowMs: () => nowMs };
    await setQuotaUsage(user, 'identifications', 99);

    await identifyPhoto({}, clock);

    await expectRefusal(identifyPhoto({}, clock), IDENTIFICATION_REFUSALS.dailyLimit);
  });
});

describe('a correction', () => {
  test.each([
    ['  virginia   SPIDERWORT ', 'Tradescantia virginiana'],
    ['Tradescantia bracteata', 'Tradescantia bracteata'],
  ])('with the hint "%s" ranks %s first', async (nameHint, expectedName) => {
    const { identifyPhoto } = await uploadSpeciesPicture('Tradescantia ohiensis');
    const { id } = await identifyPhoto();

    const result = await identifyPhoto({
      correction: { identificationId: id, nameHint },
    });

    expect(listNames(result)[0]).toBe(expectedName);
  });

  test('keeps the first name in correctedFrom after a second correction', async () => {
    const { identifyPhoto } = await uploadSpeciesPicture('Tradescantia ohiensis');
    const first = await identifyPhoto();
    const second = await identifyPhoto({
      correction: { identificationId: first.id, nameHint: 'Tradescantia virginiana' },
    });

    const third = await identifyPhoto({
      correction: { identificationId: second.id, nameHint: 'Tradescantia bracteata' },
    });

    expect(third.correctedFrom).toBe('Tradescantia ohiensis');
  });

  test('reports a name that does not match the photo', async () => {
    const { identifyPhoto } = await uploadSpeciesPicture('Tradescantia ohiensis');
    const { id } = await identifyPhoto();

    const result = await identifyPhoto({
      correction: { identificationId: id, nameHint: 'Red fox' },
    });

    expect(result.outcome).toBe('hint_mismatch');
  });

  test('reports no match when GBIF lacks the hinted species', async () => {
    const { identifyPhoto } = await uploadTestPhoto(user);
    const { id } = await identifyPhoto();
    const correction = { identificationId: id, nameHint: INVENTED_NAME.scientificName };

    const result = await identifyPhoto({ correction }, createFixedModels([INVENTED_NAME, ROBIN]));

    expect(result.outcome).toBe('no_match');
  });

  test('is refused for the identification of another photo', async () => {
    const { id } = await (await uploadTestPhoto(user)).identifyPhoto();
    const { identifyPhoto } = await uploadTestPhoto(user);

    await expectRefusal(
      identifyPhoto({ correction: { identificationId: id, nameHint: 'Monarch' } }),
      IDENTIFICATION_REFUSALS.unknownIdentification,
    );
  });
});

describe('a failure uses none of the daily limit', () => {
  const modelRefusal = { choices: [{ message: { content: null, refusal: 'I cannot help.' } }] };

  test.each<[string, Refusal, (response: Response) => unknown, Environment]>([
    ['timeout', MODEL_REFUSALS.timeout, () => undefined, { MODEL_TIMEOUT_MS: '100' }],
    ['refusal', MODEL_REFUSALS.refused, response => response.json(modelRefusal), {}],
    [
      'truncation',
      MODEL_REFUSALS.truncated,
      response => response.json(buildCompletion('{"hasOrg', 'length')),
      {},
    ],
    [
      'invalid JSON',
      MODEL_REFUSALS.invalidResponse,
      response => response.json(buildCompletion('It is a daisy.')),
      {},
    ],
    ['HTTP 429', MODEL_REFUSALS.rateLimited, response => response.sendStatus(429), {}],
    ['missing address', COMMON_REFUSALS.notConfigured, () => undefined, { MODEL_BASE_URL: '' }],
  ])('model %s', async (_failure, expectedRefusal, respond, settings) => {
    const { identifyPhoto } = await uploadTestPhoto(user);

    const call = runWithModelServer(
      (_request, response) => respond(response),
      chatModel => identifyPhoto({}, { chatModel }),
      settings,
    );

    await expectRefusal(call, expectedRefusal);
    expect(await readRemainingCount()).toBe(100);
  });

  test('GBIF outage', async () => {
    const { identifyPhoto } = await uploadTestPhoto(user);

    const call = runWithLocalServer(
      (_request, response) => response.sendStatus(500),
      baseUrl => identifyPhoto({}, overrideSettings({ GBIF_BASE_URL: baseUrl })),
    );

    await expectRefusal(call, SPECIES_REFUSALS.unavailable);
    expect(await readRemainingCount()).toBe(100);
  });
});

describe('identifyBirdCall', () => {
  test('keeps only the classes that GBIF places among the birds', async () => {
    const { id } = await uploadMedia(user, randomBytes(64), 'audio/mp4', 8000);
    const request = { ...IOWA_CAPTURE, mediaId: id };
    const models = createFixedModels([MONARCH, ROBIN]);

    const result = await invokeCallable(user, identifyBirdCallContract, request, models);

    expect(listNames(result)).toEqual(['Turdus migratorius']);
  });

  test('refuses a photo', async () => {
    const { media } = await uploadTestPhoto(user);

    await expectRefusal(
      invokeCallable(user, identifyBirdCallContract, { ...IOWA_CAPTURE, mediaId: media.id }),
      IDENTIFICATION_REFUSALS.wrongMediaType,
    );
  });
});
