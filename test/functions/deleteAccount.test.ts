import { randomUUID } from 'node:crypto';

import { readDevAddresses, DEV_PROJECT_ID } from '@dev/addresses';
import { castVote, createFriendship, publishSampleStory } from '@dev/functions/community';
import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { addEditor, inviteEditor } from '@dev/functions/memberships';
import { saveRecords } from '@dev/functions/saveRecords';
import { uploadMedia } from '@dev/functions/uploadMedia';
import { deleteAccountContract, setAvatarContract } from '@domain/accounts/user';
import { askAdvisorContract } from '@domain/advisors/chat';
import { reportContentContract } from '@domain/community/contentReport';
import { requestConsultationContract } from '@domain/consultations/consultation';
import { resumeAccountDeletions } from '@functions/accounts/deleteAccount';
import type { FunctionDependencies } from '@functions/core/context';

import { collectSpecies } from '../support/identifications';
import { blockUser } from '../support/testBlocks';
import { createTestField } from '../support/testFields';
import { ingestTestField } from '../support/testSnapshots';
import { createTestUser, setPoints, type TestUser } from '../support/testUsers';

const dependencies = createDevDependencies();

function deleteAccount(user: TestUser, overrides?: Partial<FunctionDependencies>) {
  return invokeCallable(user, deleteAccountContract, { confirmation: 'DELETE' }, overrides);
}

async function hasAccount({ userId }: TestUser): Promise<boolean> {
  return (await dependencies.auth.getUsers([{ uid: userId }])).users.length > 0;
}

/** Returns the path and content of every document in the database, as JSON. */
async function dumpDatabase(): Promise<string> {
  const { host, ports } = readDevAddresses();
  const response = await fetch(
    `http://${host}:${ports.firestore}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  return response.text();
}

async function saveNote(author: TestUser, fieldId: string): Promise<string> {
  const id = randomUUID();
  await saveRecords(author, [
    {
      id,
      type: 'note',
      fieldId,
      text: 'Mowed',
      takenAt: '2026-07-14T08:00:00Z',
      location: null,
      media: null,
    },
  ]);
  return id;
}

describe('deleting an account that used every feature', () => {
  let user: TestUser;
  let collaborator: TestUser;
  let ownFieldId: string;
  let collaboratorNoteId: string;
  let collaboratorStoryId: string;

  async function createFieldData() {
    const sharedFieldId = (await createTestField(collaborator)).id;
    ownFieldId = (await createTestField(user)).id;
    await ingestTestField(user, ownFieldId, ['drought']);
    await addEditor(user, ownFieldId, collaborator);
    await addEditor(collaborator, sharedFieldId, user);
    await inviteEditor(user, ownFieldId, await createTestUser());
    await inviteEditor(collaborator, (await createTestField(collaborator)).id, user);
    await saveNote(user, sharedFieldId);
    collaboratorNoteId = await saveNote(collaborator, ownFieldId);
    await collectSpecies(user, 'Danaus plexippus');
    await invokeCallable(user, askAdvisorContract, {
      fieldId: sharedFieldId,
      agent: 'soil_water',
      requestId: 'first',
      question: 'Is it dry?',
      unitSystem: 'metric',
    });
  }

  async function createCommunityData() {
    collaboratorStoryId = (await publishSampleStory(collaborator)).story.id;
    await castVote(user, collaboratorStoryId, 1);
    await castVote(collaborator, (await publishSampleStory(user)).story.id, 1);
    await createFriendship(user, collaborator);
    await blockUser(await createTestUser(), user);
    await invokeCallable(collaborator, reportContentContract, {
      target: { type: 'profile', id: user.userId },
      reason: 'spam',
      details: '',
    });
    const avatar = await uploadMedia(user, Buffer.from('avatar'), 'image/jpeg');
    await invokeCallable(user, setAvatarContract, { mediaId: avatar.id });
    await setPoints(user, 500);
    await invokeCallable(user, requestConsultationContract, {
      requestId: 'first',
      message: 'Where do I start?',
      field: null,
    });
  }

  beforeAll(async () => {
    [user, collaborator] = await Promise.all([createTestUser(), createTestUser()]);
    await createFieldData();
    await createCommunityData();
    await deleteAccount(user);
  });

  test('leaves no document that references the user or their field', async () => {
    const dump = await dumpDatabase();

    const remainingIds = [user.userId, ownFieldId, collaborator.userId].filter(id =>
      dump.includes(id),
    );

    expect(remainingIds).toEqual([collaborator.userId]);
  });

  test('leaves no object in the bucket', async () => {
    const [objects] = await (await dependencies.loadBucket()).getFiles();

    expect(objects.map(({ name }) => name).filter(name => name.includes(user.userId))).toEqual([]);
  });

  test('removes the credentials', async () => {
    expect(await hasAccount(user)).toBe(false);
  });

  test('keeps the entry of a collaborator, without a field', async () => {
    const note = await dependencies.firestore.doc(`journalRecords/${collaboratorNoteId}`).get();

    expect(note.data()).toMatchObject({ text: 'Mowed', fieldId: null });
  });

  test('withdraws the votes of the user', async () => {
    const story = await dependencies.firestore.doc(`stories/${collaboratorStoryId}`).get();

    expect(story.data()).toMatchObject({ upvoteCount: 0 });
  });

  test('can be repeated', async () => {
    await expect(deleteAccount(user)).resolves.toBeNull();
  });
});

describe('resumeAccountDeletions', () => {
  const storageError = new Error('Storage is unavailable');

  async function createPartlyDeletedUser(): Promise<TestUser> {
    const user = await createTestUser();
    const loadBucket = () => Promise.reject(storageError);
    await expect(deleteAccount(user, { loadBucket })).rejects.toThrow(storageError);
    return user;
  }

  test('finishes an interrupted deletion', async () => {
    const user = await createPartlyDeletedUser();

    await resumeAccountDeletions(dependencies);

    expect(await hasAccount(user)).toBe(false);
  });

  test('continues with the next deletion when one fails', async () => {
    const users = await Promise.all([createPartlyDeletedUser(), createPartlyDeletedUser()]);
    const loadBucket = jest.fn(dependencies.loadBucket).mockRejectedValueOnce(storageError);

    await expect(resumeAccountDeletions({ ...dependencies, loadBucket })).rejects.toThrow();

    expect(await Promise.all(users.map(hasAccount))).toContain(false);
  });
});
