import { requestFriendship } from '@dev/functions/community';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { requestSignInCodeContract, verifySignInCodeContract } from '@domain/accounts/signIn';
import { deleteAccountContract, saveProfileContract } from '@domain/accounts/user';
import { getChatQuotaContract } from '@domain/advisors/chat';
import { reportContentContract } from '@domain/community/contentReport';
import { FRIENDSHIP_REFUSALS, updateFriendshipContract } from '@domain/community/friendship';
import { getStandingContract } from '@domain/community/leaderboard';
import { listNearbyPlacesContract } from '@domain/explore/places';
import { createFieldContract } from '@domain/fields/fieldContracts';
import { searchPlacesContract } from '@domain/fields/placeSearch';
import { listNearbySpeciesContract } from '@domain/species/nearbySpecies';
import {
  getSpeciesDescriptionContract,
  getSpeciesPreviewsContract,
  getSpeciesProfileContract,
} from '@domain/species/speciesProfile';

import { ROLES, VERIFIED_USERS } from '../../support/accessRoles';
import { readSignInCode } from '../../support/fakeServices';
import { IOWA_CAPTURE } from '../../support/identifications';
import { encodeSquare } from '../../support/testFields';
import { createUniqueName } from '../../support/testUsers';
import { defineCase } from './accessCase';

const { position } = IOWA_CAPTURE;
const MONARCH = 'Danaus plexippus';

const createUniqueEmail = () => `${createUniqueName()}@wildacre.example`;

/** Requests about the caller's own account or about public data. */
export const ACCOUNT_CASES = [
  defineCase(requestSignInCodeContract, {
    allowedRoles: ROLES,
    hasInputPerCaller: true,
    buildInput: () => ({ email: createUniqueEmail() }),
  }),
  defineCase(verifySignInCodeContract, {
    allowedRoles: ROLES,
    hasInputPerCaller: true,
    async buildInput() {
      const email = createUniqueEmail();
      await invokeCallable(null, requestSignInCodeContract, { email });
      return { email, code: await readSignInCode(email), password: 'test-password' };
    },
  }),
  defineCase(saveProfileContract, {
    allowedRoles: VERIFIED_USERS,
    hasInputPerCaller: true,
    buildInput: (_, { handle }) => ({ handle, displayName: 'Robin', region: 'Iowa' }),
  }),
  defineCase(deleteAccountContract, {
    allowedRoles: VERIFIED_USERS,
    buildInput: () => ({ confirmation: 'DELETE' as const }),
    invalidates: 'users',
  }),
  defineCase(createFieldContract, {
    variant: 'with a new id',
    allowedRoles: VERIFIED_USERS,
    hasInputPerCaller: true,
    buildInput: () => ({
      fieldId: createUniqueName(),
      name: 'Bog',
      encodedPolygon: encodeSquare(),
    }),
  }),
  defineCase(getChatQuotaContract, { allowedRoles: VERIFIED_USERS, buildInput: () => ({}) }),

  defineCase(getStandingContract, { allowedRoles: VERIFIED_USERS, buildInput: () => null }),
  defineCase(updateFriendshipContract, {
    variant: 'accepting a request to the owner',
    allowedRoles: ['owner'],
    async buildInput({ stranger, owner }) {
      await requestFriendship(stranger, owner);
      return { action: 'accept', userId: stranger.userId };
    },
    denial: FRIENDSHIP_REFUSALS.requestNotFound,
  }),
  defineCase(reportContentContract, {
    allowedRoles: VERIFIED_USERS,
    buildInput: ({ owner }) => ({
      target: { type: 'profile', id: owner.userId },
      reason: 'spam',
      details: 'Advertises seed',
    }),
  }),

  defineCase(searchPlacesContract, {
    allowedRoles: VERIFIED_USERS,
    buildInput: () => ({ query: 'Ames' }),
  }),
  defineCase(listNearbyPlacesContract, {
    allowedRoles: VERIFIED_USERS,
    buildInput: () => ({ position }),
  }),
  defineCase(listNearbySpeciesContract, {
    variant: 'around a position',
    allowedRoles: VERIFIED_USERS,
    buildInput: () => ({ position }),
  }),
  defineCase(getSpeciesPreviewsContract, {
    allowedRoles: VERIFIED_USERS,
    buildInput: () => ({ scientificNames: [MONARCH], position }),
  }),
  defineCase(getSpeciesProfileContract, {
    allowedRoles: VERIFIED_USERS,
    buildInput: () => ({ name: MONARCH, position }),
  }),
  defineCase(getSpeciesDescriptionContract, {
    allowedRoles: VERIFIED_USERS,
    buildInput: () => ({ scientificName: MONARCH }),
  }),
];
