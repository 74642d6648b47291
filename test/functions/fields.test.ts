import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable, type Caller } from '@dev/functions/invokeCallable';
import { buildPolygon, buildShorelineOffsets } from '@dev/samples/samplePolygons';
import { FIELD_ACCESS_REFUSALS, type Field } from '@domain/fields/field';
import {
  createFieldContract,
  deleteFieldContract,
  FIELD_REFUSALS,
  updateFieldContract,
} from '@domain/fields/fieldContracts';
import { countVertices } from '@domain/geo/polygon';
import { encodePolygon } from '@domain/geo/polygonEncoding';
import { updateMembershipContract } from '@domain/members/member';
import { COMMON_REFUSALS } from '@domain/refusal';
import { readFieldBoundary } from '@functions/fields/readFieldBoundary';

import { TEST_CENTER } from '../support/boundaryFiles';
import { setQuotaUsage } from '../support/dailyQuotas';
import { expectRefusal } from '../support/refusals';
import { createTestField, encodeSquare, listOwnedFields } from '../support/testFields';
import { createTestUser, createUniqueName } from '../support/testUsers';

const { firestore } = createDevDependencies();

function createField(caller: Caller, changes: Record<string, string> = {}) {
  const input = { fieldId: createUniqueName(), name: 'Meadow', encodedPolygon: encodeSquare() };
  return invokeCallable(caller, createFieldContract, { ...input, ...changes });
}

function updateField(caller: Caller, field: Field, changes: Record<string, string>) {
  const input = { fieldId: field.id, name: null, encodedPolygon: null };
  return invokeCallable(caller, updateFieldContract, { ...input, ...changes });
}

function deleteField(caller: Caller, field: Field) {
  return invokeCallable(caller, deleteFieldContract, { fieldId: field.id });
}

async function createOwnedField() {
  const owner = await createTestUser();
  return { owner, field: await createTestField(owner) };
}

async function addEditor(field: Field): Promise<Caller> {
  const editor = await createTestUser();
  await firestore.doc(`fields/${field.id}`).update({ memberIds: [field.ownerId, editor.userId] });
  return editor;
}

/** Returns the path of the invitation. */
async function inviteNewUser(owner: Caller, field: Field): Promise<string> {
  const { userId } = await createTestUser();
  await invokeCallable(owner, updateMembershipContract, {
    action: 'invite',
    fieldId: field.id,
    userId,
  });
  return `users/${userId}/invitations/${field.id}`;
}

async function hasDocument(path: string): Promise<boolean> {
  return (await firestore.doc(path).get()).exists;
}

describe('createField', () => {
  test('computes the area on the server', async () => {
    const { field } = await createField(await createTestUser());

    expect(field.areaHa).toBeCloseTo(16, 3);
  });

  test('awards the first-field badge once', async () => {
    const user = await createTestUser();

    const results = [await createField(user), await createField(user)];

    expect(results.map(({ reward }) => reward.badges)).toEqual([['first_field'], []]);
  });

  test('a retry with a changed name updates the field instead of adding one', async () => {
    const user = await createTestUser();
    const { field } = await createField(user);

    await createField(user, { fieldId: field.id, name: 'Orchard' });

    expect(await listOwnedFields(user)).toEqual([{ ...field, name: 'Orchard' }]);
  });

  test('refuses the id of another user’s field', async () => {
    const { field } = await createField(await createTestUser());

    await expectRefusal(
      createField(await createTestUser(), { fieldId: field.id }),
      FIELD_ACCESS_REFUSALS.notMember,
    );
  });

  test('refuses an invalid boundary with its error code', async () => {
    const user = await createTestUser();

    const call = createField(user, { encodedPolygon: encodeSquare({ sideMeters: 5 }) });

    await expect(call).rejects.toMatchObject({ details: { reason: 'area_too_small' } });
    expect(await listOwnedFields(user)).toEqual([]);
  });

  test.each([
    ['a blank name', ' \n '],
    ['a name of 61 characters', 'a'.repeat(61)],
  ])('refuses %s', async (_description, name) => {
    const call = createField(await createTestUser(), { name });

    await expectRefusal(call, COMMON_REFUSALS.invalidInput);
  });

  test('refuses the 51st field of a day', async () => {
    const user = await createTestUser();
    await setQuotaUsage(user, 'fields', 49);
    await createField(user);

    await expectRefusal(createField(user), FIELD_REFUSALS.dailyLimit);
  });

  test('stores all of 100,000 vertices', async () => {
    const polygon = buildPolygon(TEST_CENTER, buildShorelineOffsets(100_000, 5000));

    const { field } = await createField(await createTestUser(), {
      encodedPolygon: encodePolygon(polygon),
    });

    expect(countVertices(await readFieldBoundary({ firestore }, field.id))).toBe(100_000);
  });
});

describe('updateField', () => {
  test('renames without changing the boundary', async () => {
    const { owner, field } = await createOwnedField();

    await updateField(owner, field, { name: '  Río   Verde ' });

    expect(await listOwnedFields(owner)).toMatchObject([{ name: 'Río Verde', boundaryVersion: 1 }]);
  });

  test('renames the field in a pending invitation', async () => {
    const { owner, field } = await createOwnedField();
    const invitationPath = await inviteNewUser(owner, field);

    await updateField(owner, field, { name: 'Orchard' });

    expect((await firestore.doc(invitationPath).get()).get('fieldName')).toBe('Orchard');
  });

  test('a new boundary updates the area', async () => {
    const { owner, field } = await createOwnedField();

    await updateField(owner, field, { encodedPolygon: encodeSquare({ sideMeters: 200 }) });

    expect((await listOwnedFields(owner))[0]?.areaHa).toBeCloseTo(4);
  });

  test.each([
    ['a new', 2, 200],
    ['an identical', 1, 400],
  ])('%s boundary has version %d', async (_description, boundaryVersion, sideMeters) => {
    const { owner, field } = await createOwnedField();

    await updateField(owner, field, { encodedPolygon: encodeSquare({ sideMeters }) });

    expect(await listOwnedFields(owner)).toMatchObject([{ boundaryVersion }]);
  });

  test('a new boundary discards the snapshots of the old one', async () => {
    const { owner, field } = await createOwnedField();
    const snapshotPath = `fields/${field.id}/snapshots/drought`;
    await firestore.doc(snapshotPath).set({ boundaryVersion: 1 });

    await updateField(owner, field, { encodedPolygon: encodeSquare({ sideMeters: 200 }) });

    expect(await hasDocument(snapshotPath)).toBe(false);
  });

  test('refuses an editor', async () => {
    const { field } = await createOwnedField();
    const editor = await addEditor(field);

    await expectRefusal(
      updateField(editor, field, { name: 'Mine' }),
      FIELD_ACCESS_REFUSALS.notOwner,
    );
  });
});

describe('deleteField', () => {
  test('deletes the field and its subcollections', async () => {
    const { owner, field } = await createOwnedField();

    await deleteField(owner, field);

    expect(await listOwnedFields(owner)).toEqual([]);
    expect(await firestore.doc(`fields/${field.id}`).listCollections()).toEqual([]);
  });

  test('keeps an editor’s journal record, without a field', async () => {
    const { owner, field } = await createOwnedField();
    const editor = await addEditor(field);
    const record = firestore.collection('journalRecords').doc();
    await record.set({ userId: editor.userId, fieldId: field.id });

    await deleteField(owner, field);

    expect((await record.get()).data()).toEqual({ userId: editor.userId, fieldId: null });
  });

  test('deletes a pending invitation', async () => {
    const { owner, field } = await createOwnedField();
    const invitationPath = await inviteNewUser(owner, field);

    await deleteField(owner, field);

    expect(await hasDocument(invitationPath)).toBe(false);
  });

  test('succeeds when it is repeated', async () => {
    const { owner, field } = await createOwnedField();
    await deleteField(owner, field);

    await expect(deleteField(owner, field)).resolves.toBeNull();
  });

  test('refuses an editor', async () => {
    const { field } = await createOwnedField();
    const editor = await addEditor(field);

    await expectRefusal(deleteField(editor, field), FIELD_ACCESS_REFUSALS.notOwner);
  });
});
