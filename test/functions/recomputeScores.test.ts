import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { computeScores } from '@domain/scores/computeScores';
import { getScoresPath } from '@domain/scores/score';
import { recomputeScores } from '@functions/scores/recomputeScores';

import { buildSnapshots, PARCELS } from '../fixtures/parcels';
import { storeSnapshots } from '../support/storeFieldData';
import { createTestField } from '../support/testFields';
import { createTestUser, createUniqueName } from '../support/testUsers';

const context = createDevDependencies();
const ownerPromise = createTestUser();

async function readDocument(path: string) {
  return (await context.firestore.doc(path).get()).data();
}

test('stores the scores of all eleven snapshots when they arrive concurrently', async () => {
  const field = await createTestField(await ownerPromise);

  await Promise.all(
    buildSnapshots(PARCELS.creekRowCrops).map(async snapshot => {
      await storeSnapshots(field.id, [snapshot]);
      await recomputeScores(context, field.id);
    }),
  );

  expect(await readDocument(getScoresPath(field.id))).toMatchObject({
    boundaryVersion: 1,
    scores: computeScores(PARCELS.creekRowCrops),
  });
});

test.each([
  ['bestUse', 'reforestation'],
  ['lastIngestAtMs', 5000],
])('sets %s of the field', async (propertyName, expectedValue) => {
  const field = await createTestField(await ownerPromise);
  await storeSnapshots(field.id, buildSnapshots(PARCELS.clearedPasture, { fetchedAtMs: 5000 }));

  await recomputeScores(context, field.id);

  expect(await readDocument(`fields/${field.id}`)).toHaveProperty(propertyName, expectedValue);
});

test.each([
  ['of an older boundary', { boundaryVersion: 0 }],
  ['that failed but keep an earlier payload', { status: 'failed', failureCause: 'timeout' }],
] as const)('ignores snapshots %s', async (_description, overrides) => {
  const field = await createTestField(await ownerPromise);
  await storeSnapshots(field.id, buildSnapshots(PARCELS.clearedPasture, overrides));

  await recomputeScores(context, field.id);

  expect(await readDocument(getScoresPath(field.id))).toMatchObject({
    scores: Array.from({ length: 6 }, () => ({ score: null })),
  });
});

test('writes nothing for a deleted field', async () => {
  const fieldId = createUniqueName();

  await recomputeScores(context, fieldId);

  expect(await readDocument(getScoresPath(fieldId))).toBeUndefined();
});
