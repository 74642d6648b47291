import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { z } from 'zod';

import { readDevAddresses } from '@dev/addresses';

import { MEMBERS, ROLES, VERIFIED_USERS, type Role } from '../support/accessRoles';
import { CLIENT_WRITTEN_DOCUMENTS, SERVER_WRITTEN_DOCUMENTS } from './storedDocuments';

type Client = ReturnType<ReturnType<RulesTestEnvironment['authenticatedContext']>['firestore']>;
type Filter = Parameters<ReturnType<Client['collection']>['where']>;

const STORED_DOCUMENTS = [...SERVER_WRITTEN_DOCUMENTS, ...CLIENT_WRITTEN_DOCUMENTS];
const denialSchema = z.object({ code: z.literal('permission-denied') });

let environment: RulesTestEnvironment;
let clients: { role: Role; client: Client }[];

function createClient(role: Role): Client {
  if (role === 'signedOut') return environment.unauthenticatedContext().firestore();
  // The unverified caller has the owner's id, so only the missing verification can deny it.
  const userId = role === 'unverified' ? 'owner' : role;
  const claims = { email_verified: role !== 'unverified' };
  return environment.authenticatedContext(userId, claims).firestore();
}

async function listAllowedRoles(operation: (client: Client) => Promise<unknown>): Promise<Role[]> {
  const allowedRoles = await Promise.all(
    clients.map(async ({ role, client }) => {
      try {
        await operation(client);
        return [role];
      } catch (error) {
        if (denialSchema.safeParse(error).success) return [];
        throw error;
      }
    }),
  );
  return allowedRoles.flat();
}

beforeAll(async () => {
  // The SDK logs each denied write.
  setLogLevel('silent');
  const { host, ports } = readDevAddresses();
  environment = await initializeTestEnvironment({
    projectId: 'demo-wildacre-rules',
    firestore: { host, port: ports.firestore, rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(async context => {
    const firestore = context.firestore();
    await Promise.all(STORED_DOCUMENTS.map(({ path, data }) => firestore.doc(path).set(data)));
  });
  clients = ROLES.map(role => ({ role, client: createClient(role) }));
});

afterAll(() => environment.cleanup());

test.each(STORED_DOCUMENTS)('$path is readable by $readers', async ({ path, readers }) => {
  expect(await listAllowedRoles(client => client.doc(path).get())).toEqual(readers);
});

describe('list queries', () => {
  test.each<[string, Filter | null, Role[]]>([
    ['users', null, VERIFIED_USERS],
    ['users', ['searchTerms', 'array-contains', 'ro'], VERIFIED_USERS],
    ['users/owner/settings', null, []],
    ['users/owner/blockedUsers', null, ['owner']],
    ['users/owner/dexEntries', null, ['owner']],
    ['users/owner/identifications', null, ['owner']],
    ['users/owner/pointEvents', null, ['owner']],
    ['users/owner/recordTombstones', null, []],
    ['users/invitee/invitations', null, ['invitee']],
    ['fields', null, []],
    ['fields', ['ownerId', '==', 'owner'], []],
    ['fields', ['memberIds', 'array-contains', 'editor'], ['editor']],
    ['fields/meadow/boundary', null, MEMBERS],
    ['fields/meadow/members', null, MEMBERS],
    ['fields/meadow/plans', null, MEMBERS],
    ['fields/meadow/scores', null, MEMBERS],
    ['fields/meadow/snapshots', null, MEMBERS],
    ['fields/meadow/chatMessages', null, []],
    ['fields/meadow/chatMessages', ['userId', '==', 'editor'], ['editor']],
    ['fields/meadow/chatMessages', ['userId', '==', 'removedEditor'], []],
    ['journalRecords', null, []],
    ['journalRecords', ['fieldId', '==', null], []],
    ['journalRecords', ['fieldId', '==', 'meadow'], MEMBERS],
    ['journalRecords', ['userId', '==', 'removedEditor'], ['removedEditor']],
    ['stories', null, VERIFIED_USERS],
    ['species', null, []],
    ['storyVotes', ['storyId', '==', 'story'], []],
    ['storyVotes', ['userId', '==', 'editor'], ['editor']],
    ['friendships', null, []],
    ['friendships', ['userIds', 'array-contains', 'owner'], ['owner']],
    ['consultationRequests', ['fieldId', '==', 'meadow'], []],
    ['consultationRequests', ['userId', '==', 'owner'], ['owner']],
    ['media', null, []],
    ['media', ['ownerId', '==', 'owner'], ['owner']],
    ['accountDeletions', null, []],
    ['contentReports', ['userIds', 'array-contains', 'owner'], []],
    ['handles', ['userId', '==', 'owner'], []],
    ['providerCache', null, []],
    ['rateLimits', ['userId', '==', 'owner'], []],
    ['signInCodes', null, []],
  ])('%s with filter %j is allowed for %j', async (path, filter, expectedRoles) => {
    const allowedRoles = await listAllowedRoles(client => {
      const page = client.collection(path).limit(100);
      return (filter ? page.where(...filter) : page).get();
    });

    expect(allowedRoles).toEqual(expectedRoles);
  });

  test.each(['users', 'stories'])('%s cannot be listed without a limit', async path => {
    expect(await listAllowedRoles(client => client.collection(path).get())).toEqual([]);
  });

  test.each(['users', 'stories'])('%s cannot be listed with a limit of 101', async path => {
    expect(await listAllowedRoles(client => client.collection(path).limit(101).get())).toEqual([]);
  });

  test.each(['blockedUsers', 'boundary', 'chatMessages', 'invitations', 'members'])(
    'the collection group %s is denied',
    async name => {
      const allowedRoles = await listAllowedRoles(client =>
        client.collectionGroup(name).where('userId', '==', 'owner').limit(1).get(),
      );

      expect(allowedRoles).toEqual([]);
    },
  );
});

describe.each(SERVER_WRITTEN_DOCUMENTS)('$path', ({ path, data }) => {
  test('has no sibling that a client can create', async () => {
    expect(await listAllowedRoles(client => client.doc(`${path}2`).set(data))).toEqual([]);
  });

  test('cannot be updated by a client', async () => {
    expect(await listAllowedRoles(client => client.doc(path).set(data))).toEqual([]);
  });

  test('cannot be deleted by a client', async () => {
    expect(await listAllowedRoles(client => client.doc(path).delete())).toEqual([]);
  });
});

describe('client writes', () => {
  test.each<[string, object, Role[]]>([
    ['users/owner', { points: 500 }, []],
    ['users/owner', { badges: [{ code: 'species_50', earnedAtMs: 1 }] }, []],
    ['users/stranger', { points: 500 }, []],
    ['fields/meadow', { memberIds: ['owner', 'editor', 'stranger'] }, []],
    ['fields/meadow/members/invitee', { role: 'owner', status: 'active' }, []],
    ['users/owner/settings/preferences', { unitSystem: 'imperial' }, ['owner']],
    ['users/owner/settings/preferences', { unitSystem: 'nautical' }, []],
    ['users/owner/settings/preferences', { unitSystem: 'metric', points: 500 }, []],
    ['users/owner/settings/other', { unitSystem: 'metric' }, []],
    ['users/owner/blockedUsers/editor', { blockedUserId: 'editor' }, ['owner']],
    ['users/owner/blockedUsers/editor', { blockedUserId: 'invitee' }, []],
    ['users/owner/blockedUsers/editor', { blockedUserId: 'editor', note: 'extra' }, []],
    ['users/owner/blockedUsers/absent', { blockedUserId: 'absent' }, []],
    ['users/owner/blockedUsers/owner', { blockedUserId: 'owner' }, []],
    // The stranger has no profile, like a deleted account whose token is still valid.
    ['users/stranger/settings/preferences', { unitSystem: 'metric' }, []],
    ['users/stranger/blockedUsers/owner', { blockedUserId: 'owner' }, []],
  ])('merging into %s the data %j is allowed for %j', async (path, data, expectedRoles) => {
    const allowedRoles = await listAllowedRoles(client =>
      client.doc(path).set(data, { merge: true }),
    );

    expect(allowedRoles).toEqual(expectedRoles);
  });

  test('only its owner deletes from a block list', async () => {
    const allowedRoles = await listAllowedRoles(client =>
      client.doc('users/owner/blockedUsers/editor').delete(),
    );

    expect(allowedRoles).toEqual(['owner']);
  });
});
