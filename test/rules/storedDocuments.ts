import { MEMBERS, VERIFIED_USERS, type Role } from '../support/accessRoles';

function defineDocument(path: string, data: object, readers: Role[]) {
  return { path, data, readers };
}

/** One or more documents of every collection, with only the fields that the rules inspect. */
export const SERVER_WRITTEN_DOCUMENTS = [
  defineDocument('users/owner', { points: 0 }, VERIFIED_USERS),
  defineDocument('users/editor', { points: 0 }, VERIFIED_USERS),
  defineDocument('users/owner/dexEntries/monarch', {}, ['owner']),
  defineDocument('users/owner/identifications/photo', {}, ['owner']),
  defineDocument('users/owner/pointEvents/award', {}, ['owner']),
  defineDocument('users/owner/recordTombstones/record', {}, []),
  defineDocument('users/owner/unlisted/document', { userId: 'owner' }, []),
  defineDocument('users/invitee/invitations/meadow', { inviterId: 'owner' }, ['invitee']),

  defineDocument('fields/meadow', { ownerId: 'owner', memberIds: MEMBERS }, MEMBERS),
  defineDocument('fields/meadow/boundary/full', {}, MEMBERS),
  defineDocument(
    'fields/meadow/members/invitee',
    { userId: 'invitee', status: 'invited' },
    MEMBERS,
  ),
  defineDocument('fields/meadow/plans/current', {}, MEMBERS),
  defineDocument('fields/meadow/scores/current', {}, MEMBERS),
  defineDocument('fields/meadow/snapshots/drought', {}, MEMBERS),
  defineDocument('fields/meadow/chatMessages/active', { userId: 'editor' }, ['editor']),
  defineDocument('fields/meadow/chatMessages/removed', { userId: 'removedEditor' }, []),
  defineDocument('fields/meadow/unlisted/document', { userId: 'owner' }, []),

  defineDocument('journalRecords/private', { userId: 'owner', fieldId: null }, ['owner']),
  defineDocument('journalRecords/shared', { userId: 'owner', fieldId: 'meadow' }, MEMBERS),
  defineDocument('journalRecords/orphaned', { userId: 'editor', fieldId: 'deleted' }, ['editor']),
  defineDocument('journalRecords/removed', { userId: 'removedEditor', fieldId: 'meadow' }, [
    'removedEditor',
    ...MEMBERS,
  ]),

  defineDocument('stories/story', { userId: 'owner' }, VERIFIED_USERS),
  defineDocument('species/monarch', {}, VERIFIED_USERS),
  defineDocument('storyVotes/story:editor', { storyId: 'story', userId: 'editor' }, ['editor']),
  defineDocument('friendships/invitee:owner', { userIds: ['owner', 'invitee'] }, [
    'invitee',
    'owner',
  ]),
  defineDocument('consultationRequests/request', { userId: 'owner', fieldId: 'meadow' }, ['owner']),
  defineDocument('media/photo', { ownerId: 'owner' }, ['owner']),

  defineDocument('accountDeletions/owner', {}, []),
  defineDocument('contentReports/report', { userIds: ['owner', 'editor'] }, []),
  defineDocument('handles/robin', { userId: 'owner' }, []),
  defineDocument('providerCache/response', {}, []),
  defineDocument('rateLimits/counter', { userId: 'owner' }, []),
  defineDocument('signInCodes/code', {}, []),
  defineDocument('unlisted/document', { userId: 'owner' }, []),
];

export const CLIENT_WRITTEN_DOCUMENTS = [
  defineDocument('users/owner/settings/preferences', { unitSystem: 'metric' }, ['owner']),
  defineDocument('users/owner/blockedUsers/stranger', { blockedUserId: 'stranger' }, ['owner']),
];
