import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { addEditor } from '@dev/functions/memberships';
import { FIELD_ACCESS_REFUSALS, type Field } from '@domain/fields/field';
import { deleteFieldContract, updateFieldContract } from '@domain/fields/fieldContracts';
import { fieldScoresSchema, getScoresPath } from '@domain/scores/score';
import { REFRESH_SNAPSHOT_CONTRACTS } from '@domain/snapshots/contracts';
import type { SnapshotKind } from '@domain/snapshots/payloads';
import { snapshotSchema } from '@domain/snapshots/snapshot';
import { HOUR_MS } from '@domain/time';
import type { FunctionDependencies } from '@functions/core/context';
import { parseDocument } from '@functions/core/documents';
import { overrideSettings } from '@test/support/fakeServices';
import { runWithLocalServer } from '@test/support/localServer';
import { expectRefusal } from '@test/support/refusals';
import { createTestField, encodeSquare } from '@test/support/testFields';
import { ingestTestField } from '@test/support/testSnapshots';
import { createTestUser, createUniqueName, type TestUser } from '@test/support/testUsers';

const { firestore } = createDevDependencies();
const START_MS = Date.now();

let owner: TestUser;
let field: Field;
let nowMs: number;

beforeAll(async () => {
  owner = await createTestUser();
});

beforeEach(async () => {
  field = await createTestField(owner);
  nowMs = START_MS;
});

afterEach(() => jest.restoreAllMocks());

function refreshKind(kind: SnapshotKind, overrides: Partial<FunctionDependencies> = {}) {
  const dependencies = { getNowMs: () => nowMs, ...overrides };
  return invokeCallable(
    owner,
    REFRESH_SNAPSHOT_CONTRACTS[kind],
    { fieldId: field.id },
    dependencies,
  );
}

/** Refreshes `kind` from a provider that runs `onRequest` and then responds with HTTP 500. */
function refreshDuringOutage(
  kind: SnapshotKind,
  settingName: string,
  onRequest?: () => Promise<unknown>,
) {
  return runWithLocalServer(
    async (_request, response) => {
      await onRequest?.();
      response.sendStatus(500);
    },
    url => refreshKind(kind, overrideSettings({ [settingName]: `${url}/${createUniqueName()}` })),
  );
}

function refreshSoilDuringOutage(onRequest?: () => Promise<unknown>) {
  return refreshDuringOutage('soil', 'SOIL_DATA_ACCESS_URL', onRequest);
}

async function readSnapshot(kind: SnapshotKind) {
  const document = await firestore.doc(`fields/${field.id}/snapshots/${kind}`).get();
  return parseDocument(snapshotSchema, document);
}

async function readScores(fieldId: string) {
  return fieldScoresSchema.parse((await firestore.doc(getScoresPath(fieldId)).get()).data()).scores;
}

function editBoundary() {
  const encodedPolygon = encodeSquare({ sideMeters: 500 });
  return invokeCallable(owner, updateFieldContract, {
    fieldId: field.id,
    name: null,
    encodedPolygon,
  });
}

test('stores the payload with its source, dates and boundary version', async () => {
  const output = await refreshKind('vegetation');

  expect(output).toEqual({ isAlreadyCurrent: false, status: 'ok' });
  expect(await readSnapshot('vegetation')).toMatchObject({
    source: 'Rangeland Analysis Platform',
    boundaryVersion: 1,
    fetchedAtMs: START_MS,
    observedAtMs: Date.UTC(2025, 6, 1),
    payload: { totalCoverPercent: 88, forageKgPerHa: 4120 },
  });
});

test('lets an editor refresh', async () => {
  const editor = await createTestUser();
  await addEditor(owner, field.id, editor);

  await ingestTestField(editor, field.id, ['soil']);

  expect(await readSnapshot('soil')).toMatchObject({ status: 'ok' });
});

test('refuses a user who is not a member', async () => {
  const call = ingestTestField(await createTestUser(), field.id, ['soil']);

  await expectRefusal(call, FIELD_ACCESS_REFUSALS.notMember);
});

test.each([
  [5.99, true],
  [6, false],
])('drought after %d hours has isAlreadyCurrent %s', async (elapsedHours, expected) => {
  await refreshKind('drought');
  nowMs += elapsedHours * HOUR_MS;

  expect((await refreshKind('drought')).isAlreadyCurrent).toBe(expected);
});

test('fetches a static kind again after a boundary edit', async () => {
  await refreshKind('soil');
  await editBoundary();

  await refreshKind('soil');

  expect(await readSnapshot('soil')).toMatchObject({ status: 'ok', boundaryVersion: 2 });
});

test('allows an immediate retry after a failure', async () => {
  await refreshSoilDuringOutage();

  expect(await refreshKind('soil')).toEqual({ isAlreadyCurrent: false, status: 'ok' });
});

test('marks the snapshot failed when the timeout of 15 seconds expires', async () => {
  const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());

  await refreshKind('soil');

  expect(timeout).toHaveBeenCalledWith(15_000);
  expect(await readSnapshot('soil')).toMatchObject({ status: 'failed', failureCause: 'timeout' });
});

describe('a failure after a success', () => {
  beforeEach(async () => {
    await refreshKind('landcover');
    await refreshKind('vegetation');
    nowMs += 7 * HOUR_MS;
    await refreshDuringOutage('vegetation', 'RAP_BASE_URL');
  });

  test('keeps the last good payload with its age', async () => {
    expect(await readSnapshot('vegetation')).toMatchObject({
      status: 'failed',
      fetchedAtMs: START_MS + 7 * HOUR_MS,
      payloadFetchedAtMs: START_MS,
      payload: { totalCoverPercent: 88 },
    });
  });

  test('removes the payload from the scores', async () => {
    const scores = await readScores(field.id);

    const pollinatorScore = scores.find(({ landUse }) => landUse === 'pollinator_habitat');
    expect(pollinatorScore?.factors).toHaveLength(2);
  });
});

test('discards a result for a boundary that was edited during the fetch', async () => {
  await refreshSoilDuringOutage(editBoundary);

  expect(await readSnapshot('soil')).toBeNull();
});

test('leaves no document of a field that was deleted during the fetch', async () => {
  const call = refreshSoilDuringOutage(() =>
    invokeCallable(owner, deleteFieldContract, { fieldId: field.id }),
  );

  await expectRefusal(call, FIELD_ACCESS_REFUSALS.notMember);
  expect(await firestore.doc(`fields/${field.id}`).listCollections()).toEqual([]);
});

test('keeps the success of a concurrent request over its own later failure', async () => {
  await refreshSoilDuringOutage(() => refreshKind('soil'));

  expect(await readSnapshot('soil')).toMatchObject({ status: 'ok' });
});

describe('after a failure of the geocoder', () => {
  beforeEach(() => refreshDuringOutage('ecoregion', 'GBIF_GEOCODER_URL'));

  test('the ecoregion has a country and no state name', async () => {
    expect(await readSnapshot('ecoregion')).toMatchObject({
      payload: { countryCode: 'US', stateName: null },
    });
  });

  test('a refresh six hours later adds the state name', async () => {
    nowMs += 6 * HOUR_MS;

    await refreshKind('ecoregion');

    expect(await readSnapshot('ecoregion')).toMatchObject({ payload: { stateName: 'Iowa' } });
  });
});
