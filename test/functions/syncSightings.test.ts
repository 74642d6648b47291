import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { saveRecords } from '@dev/functions/saveRecords';
import { dexEntrySchema } from '@domain/dex/dexEntry';
import { parseDocuments } from '@functions/core/documents';

import { buildPhoto } from '../fixtures/records';
import {
  buildCreation,
  buildEdit,
  createRecord,
  prepareSighting,
  readRecords,
  syncMutations,
} from '../support/testRecords';
import { createTestUser, readUser, type TestUser } from '../support/testUsers';

const OAK = 'Quercus alba';
const MAY = '2026-05-01T08:00:00-05:00';
const JUNE = '2026-06-01T08:00:00-05:00';
const JULY = '2026-07-01T08:00:00-05:00';

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

async function readDexEntries() {
  const entries = createDevDependencies().firestore.collection(`users/${user.userId}/dexEntries`);
  return parseDocuments(dexEntrySchema, await entries.get());
}

async function createOakSighting(takenAt: string) {
  return createRecord(user, { ...(await prepareSighting(user, OAK)), takenAt });
}

describe('identification', () => {
  test('supplies the details of a sighting, whatever the client sends', async () => {
    const sighting = await prepareSighting(user, OAK, { correctedFrom: 'Quercus rubra' });
    const alteredSighting = { ...sighting, confidence: 1, health: 'stressed', correctedFrom: null };

    const record = await createRecord(user, alteredSighting);

    expect(record).toMatchObject({
      species: { conservationStatus: 'LC' },
      regionalStatus: { nativeStatus: 'native', regionName: 'Iowa' },
      confidence: 0.9,
      health: 'healthy',
      correctedFrom: 'Quercus rubra',
    });
  });

  test('must belong to the caller', async () => {
    const sighting = await prepareSighting(await createTestUser(), OAK);

    const { results } = await syncMutations(user, buildCreation(sighting));

    expect(results[0]?.rejection?.reason).toBe('identification_required');
  });

  test.each([
    ['list the species', { candidates: [] }],
    ['be of the same media', { mediaId: 'other-media' }],
  ])('must %s', async (_requirement, overrides) => {
    const sighting = await prepareSighting(user, OAK, overrides);

    const { results } = await syncMutations(user, buildCreation(sighting));

    expect(results[0]?.rejection?.reason).toBe('identification_required');
  });

  test('turns an existing photo entry into a sighting', async () => {
    const sighting = await prepareSighting(user, OAK);
    const entry = await createRecord(user, buildPhoto({ media: sighting.media }));

    const { reward } = await syncMutations(user, buildEdit(entry, sighting));

    expect(await readRecords(user)).toMatchObject([{ id: entry.id, type: 'sighting' }]);
    expect(reward.points).toBe(25);
  });
});

describe('points', () => {
  test('two sightings of a new species in one batch earn 5 + 5 + 20', async () => {
    const sightings = [await prepareSighting(user, OAK), await prepareSighting(user, OAK)];

    const { reward } = await saveRecords(user, sightings);

    expect(reward.points).toBe(30);
  });

  test('the same photo earns once', async () => {
    await createRecord(user, await prepareSighting(user, OAK, { mediaHash: 'same' }));

    const { reward } = await saveRecords(user, [
      await prepareSighting(user, OAK, { mediaHash: 'same' }),
    ]);

    expect(reward.points).toBe(0);
  });

  test('deleting a species and saving it again earns no second 20', async () => {
    await syncMutations(user, buildEdit(await createOakSighting(MAY), null));

    await createOakSighting(JUNE);

    expect((await readUser(user)).points).toBe(30);
  });

  test('the tenth species earns its badge', async () => {
    const names = [...'abcdefghij'].map(letter => `Carex ${letter}`);

    const { reward } = await saveRecords(
      user,
      await Promise.all(names.map(name => prepareSighting(user, name))),
    );

    expect(reward.badges).toEqual(['species_10']);
    expect((await readUser(user)).speciesCount).toBe(10);
  });
});

describe('Field Dex', () => {
  test('deleting the last sighting removes the species', async () => {
    await syncMutations(user, buildEdit(await createOakSighting(MAY), null));

    expect(await readDexEntries()).toEqual([]);
    expect((await readUser(user)).speciesCount).toBe(0);
  });

  test.each([
    ['deleting', null],
    ['redating', { takenAt: JULY }],
  ])('%s the first sighting moves the first-seen date and photo', async (_action, changes) => {
    const first = await createOakSighting(MAY);
    const second = await createOakSighting(JUNE);

    await syncMutations(user, buildEdit(first, changes));

    expect(await readDexEntries()).toMatchObject([
      { firstSightingId: second.id, firstSeenAt: JUNE, photoMediaId: second.media?.id },
    ]);
  });

  test('a species that was first heard shows its earliest photo', async () => {
    const photoSighting = await createOakSighting(JUNE);
    const call = await prepareSighting(user, OAK);

    await createRecord(user, {
      ...call,
      takenAt: MAY,
      media: { ...call.media, mimeType: 'audio/mp4' },
    });

    expect(await readDexEntries()).toMatchObject([
      { firstSeenAt: MAY, photoMediaId: photoSighting.media?.id },
    ]);
  });
});
