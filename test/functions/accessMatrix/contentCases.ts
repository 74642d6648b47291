import { randomBytes } from 'node:crypto';

import { publishSampleStory } from '@dev/functions/community';
import { saveRecords, uploadRecordPhoto } from '@dev/functions/saveRecords';
import { uploadMedia } from '@dev/functions/uploadMedia';
import { setAvatarContract } from '@domain/accounts/user';
import { identifyBirdCallContract, identifyPhotoContract } from '@domain/identification/contracts';
import { NEW_RECORD_BASE } from '@domain/journal/revisions';
import { syncJournalContract, type RecordMutation } from '@domain/journal/sync';
import {
  createMediaUploadContract,
  deleteMediaContract,
  getMediaUrlsContract,
} from '@domain/media/media';
import { publishStoryContract, updateStoryContract } from '@domain/stories/story';

import { createFixedModels } from '../../fakes/fixedModels';
import { buildNote } from '../../fixtures/records';
import { MEMBERS, VERIFIED_USERS } from '../../support/accessRoles';
import { IOWA_CAPTURE } from '../../support/identifications';
import { createUniqueName, type TestUser } from '../../support/testUsers';
import { defineCase, type Scenario } from './accessCase';

const uploadPhoto = (user: TestUser) => uploadMedia(user, randomBytes(8), 'image/jpeg');
const uploadAudio = (user: TestUser) => uploadMedia(user, randomBytes(8), 'audio/mp4', 6000);

/** Saves a photo entry of the owner in the field. Returns the id of both the record and its media. */
async function saveFieldPhoto({ owner, fieldId }: Scenario): Promise<string> {
  const media = await uploadRecordPhoto(owner, randomBytes(8));
  const { id } = media;
  await saveRecords(owner, [{ ...buildNote({ fieldId }), type: 'photo', id, seriesId: id, media }]);
  return id;
}

function buildSyncInput(
  { userId }: TestUser,
  change: Pick<RecordMutation, 'recordId' | 'content'>,
) {
  return { userId, mutations: [{ ...NEW_RECORD_BASE, mutationId: createUniqueName(), ...change }] };
}

/** Requests that name a record, a media object or a story of the owner. */
export const CONTENT_CASES = [
  defineCase(syncJournalContract, {
    variant: 'adding an entry to the field',
    allowedRoles: MEMBERS,
    hasInputPerCaller: true,
    buildInput: ({ fieldId }, caller) =>
      buildSyncInput(caller, { recordId: createUniqueName(), content: buildNote({ fieldId }) }),
    isGranted: ({ results }) => results.some(result => result.record?.fieldId),
  }),
  defineCase(syncJournalContract, {
    variant: 'deleting an entry of the owner',
    allowedRoles: ['owner'],
    hasInputPerCaller: true,
    buildInput: async (scenario, caller) =>
      buildSyncInput(caller, { recordId: await saveFieldPhoto(scenario), content: null }),
    // A rejection that returned the record would disclose its coordinates.
    isGranted: ({ results }) => results.some(result => !result.rejection || result.record),
  }),
  defineCase(syncJournalContract, {
    variant: 'with the outbox of the owner',
    allowedRoles: ['owner'],
    buildInput: ({ owner }) =>
      buildSyncInput(owner, { recordId: createUniqueName(), content: null }),
  }),

  defineCase(getMediaUrlsContract, {
    variant: 'for a photo in the field journal',
    allowedRoles: MEMBERS,
    buildInput: async scenario => ({ mediaIds: [await saveFieldPhoto(scenario)] }),
    isGranted: ({ urlByMediaId }) => Object.keys(urlByMediaId).length > 0,
  }),
  defineCase(getMediaUrlsContract, {
    variant: 'for an unattached upload',
    allowedRoles: ['owner'],
    buildInput: async ({ owner }) => ({ mediaIds: [(await uploadPhoto(owner)).id] }),
    isGranted: ({ urlByMediaId }) => Object.keys(urlByMediaId).length > 0,
  }),
  defineCase(createMediaUploadContract, {
    variant: 'with the id of an existing upload',
    allowedRoles: ['owner'],
    buildInput: ({ owner }) => uploadAudio(owner),
  }),
  defineCase(deleteMediaContract, {
    allowedRoles: ['owner'],
    buildInput: async ({ owner }) => ({ mediaId: (await uploadPhoto(owner)).id }),
  }),
  defineCase(setAvatarContract, {
    allowedRoles: ['owner'],
    buildInput: async ({ owner }) => ({ mediaId: (await uploadPhoto(owner)).id }),
  }),
  defineCase(identifyPhotoContract, {
    allowedRoles: ['owner'],
    async buildInput({ owner }) {
      return { ...IOWA_CAPTURE, mediaId: (await uploadPhoto(owner)).id, correction: null };
    },
    overrides: createFixedModels([]),
  }),
  defineCase(identifyBirdCallContract, {
    allowedRoles: ['owner'],
    buildInput: async ({ owner }) => ({ ...IOWA_CAPTURE, mediaId: (await uploadAudio(owner)).id }),
    overrides: createFixedModels([]),
  }),

  defineCase(publishStoryContract, {
    allowedRoles: ['owner'],
    async buildInput({ owner }) {
      return { mediaId: (await uploadAudio(owner)).id, title: 'Hedgerows', waveform: [0.5] };
    },
  }),
  defineCase(updateStoryContract, {
    variant: 'vote',
    allowedRoles: VERIFIED_USERS,
    async buildInput({ stranger }) {
      return { action: 'vote', storyId: (await publishSampleStory(stranger)).story.id, value: 1 };
    },
  }),
  defineCase(updateStoryContract, {
    variant: 'delete',
    allowedRoles: ['owner'],
    async buildInput({ owner }) {
      return { action: 'delete', storyId: (await publishSampleStory(owner)).story.id };
    },
  }),
];
