import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { askAdvisorContract } from '@domain/advisors/chat';
import { requestConsultationContract } from '@domain/consultations/consultation';
import {
  createFieldContract,
  deleteFieldContract,
  updateFieldContract,
} from '@domain/fields/fieldContracts';
import { MEMBER_REFUSALS, updateMembershipContract } from '@domain/members/member';
import { generatePlanContract, updateTaskContract } from '@domain/plan/contracts';
import { createFieldReportContract } from '@domain/report/reportContract';
import { REFRESH_SNAPSHOT_CONTRACTS } from '@domain/snapshots/contracts';
import { listNearbySpeciesContract } from '@domain/species/nearbySpecies';

import { MEMBERS, VERIFIED_USERS } from '../../support/accessRoles';
import { encodeSquare } from '../../support/testFields';
import { ingestTestField } from '../../support/testSnapshots';
import { createTestUser, createUniqueName } from '../../support/testUsers';
import { defineCase } from './accessCase';

/** Requests that name the field of the scenario. */
export const FIELD_CASES = [
  defineCase(createFieldContract, {
    variant: 'with the id of an existing field',
    allowedRoles: ['owner'],
    buildInput: ({ fieldId }) => ({ fieldId, name: 'Meadow', encodedPolygon: encodeSquare() }),
  }),
  defineCase(updateFieldContract, {
    allowedRoles: ['owner'],
    buildInput: ({ fieldId }) => ({ fieldId, name: 'Prairie', encodedPolygon: encodeSquare() }),
  }),
  defineCase(deleteFieldContract, {
    allowedRoles: ['owner'],
    buildInput: ({ fieldId }) => ({ fieldId }),
    invalidates: 'field',
  }),

  ...Object.values(REFRESH_SNAPSHOT_CONTRACTS).map(contract =>
    defineCase(contract, { allowedRoles: MEMBERS, buildInput: ({ fieldId }) => ({ fieldId }) }),
  ),
  defineCase(listNearbySpeciesContract, {
    variant: 'around the field',
    allowedRoles: MEMBERS,
    buildInput: ({ fieldId }) => ({ fieldId }),
  }),
  defineCase(createFieldReportContract, {
    allowedRoles: MEMBERS,
    buildInput: ({ fieldId }) => ({
      fieldId,
      period: { fromDate: '2026-01-01', toDate: '2026-12-31' },
      unitSystem: 'metric',
    }),
  }),
  defineCase(askAdvisorContract, {
    allowedRoles: MEMBERS,
    buildInput: ({ fieldId }) => ({
      fieldId,
      agent: 'soil_water',
      requestId: createUniqueName(),
      question: 'Is it dry?',
      unitSystem: 'metric',
    }),
  }),
  defineCase(requestConsultationContract, {
    allowedRoles: MEMBERS,
    hasInputPerCaller: true,
    async buildInput({ fieldId }, { userId }) {
      await createDevDependencies().firestore.doc(`users/${userId}`).update({ points: 500 });
      const field = { id: fieldId, summary: 'North Meadow' };
      return { requestId: createUniqueName(), message: 'What should I plant?', field };
    },
  }),

  defineCase(generatePlanContract, {
    allowedRoles: ['owner'],
    async buildInput({ owner, fieldId }) {
      await ingestTestField(owner, fieldId, ['landcover']);
      return { fieldId, goal: 'pollinator_habitat' };
    },
  }),
  defineCase(updateTaskContract, {
    allowedRoles: ['owner'],
    async buildInput({ owner, fieldId }) {
      await ingestTestField(owner, fieldId, ['landcover']);
      const plan = await invokeCallable(owner, generatePlanContract, { fieldId, goal: null });
      return { fieldId, actionId: plan.actions[0]?.id ?? '', isDone: true };
    },
  }),

  defineCase(updateMembershipContract, {
    variant: 'invite',
    allowedRoles: ['owner'],
    async buildInput({ fieldId }) {
      return { action: 'invite', fieldId, userId: (await createTestUser()).userId };
    },
  }),
  defineCase(updateMembershipContract, {
    variant: 'remove',
    allowedRoles: ['owner'],
    buildInput: ({ fieldId, invitee }) => ({ action: 'remove', fieldId, userId: invitee.userId }),
    invalidates: 'field',
  }),
  defineCase(updateMembershipContract, {
    variant: 'accept, which changes nothing for an active member,',
    allowedRoles: ['invitee', ...MEMBERS],
    buildInput: ({ fieldId }) => ({ action: 'accept', fieldId }),
    denial: MEMBER_REFUSALS.invitationNotFound,
    invalidates: 'field',
  }),
  defineCase(updateMembershipContract, {
    variant: 'decline, which affects only the caller,',
    allowedRoles: VERIFIED_USERS,
    buildInput: ({ fieldId }) => ({ action: 'decline', fieldId }),
    invalidates: 'field',
  }),
  defineCase(updateMembershipContract, {
    variant: 'leave, which affects only the caller,',
    allowedRoles: ['stranger', 'invitee', 'removedEditor', 'editor'],
    buildInput: ({ fieldId }) => ({ action: 'leave', fieldId }),
    denial: MEMBER_REFUSALS.ownerCannotLeave,
    invalidates: 'field',
  }),
];
