import { updateMembershipContract } from '@domain/members/member';

import { defineCallable, type FunctionDefinition } from '../core/callable';
import { updateMembership } from './updateMembership';

export const MEMBER_FUNCTIONS: FunctionDefinition[] = [
  defineCallable(updateMembershipContract, updateMembership),
];
