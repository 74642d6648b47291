import type { z } from 'zod';

import { addEditor, inviteEditor, removeEditor } from '@dev/functions/memberships';
import type { CallableContract } from '@domain/callable';
import type { Refusal } from '@domain/refusal';
import type { FunctionDependencies } from '@functions/core/context';

import type { Role } from '../../support/accessRoles';
import { createTestField } from '../../support/testFields';
import { createTestUser, type TestUser } from '../../support/testUsers';

type UsersByRole = Record<Role, TestUser>;

/** One field and a user in each role. */
export type Scenario = UsersByRole & { fieldId: string };

/** A valid request to a callable, and the roles that it must succeed for. */
export interface AccessCase<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  contract: CallableContract<Input, Output>;
  /** Distinguishes the cases of one callable. */
  variant?: string;
  allowedRoles: readonly Role[];
  buildInput(scenario: Scenario, caller: TestUser): z.input<Input> | Promise<z.input<Input>>;
  /** By default every role sends the one input that is built for the owner. */
  hasInputPerCaller?: boolean;
  /** A refusal that denies access although its status is not `permission-denied`. */
  denial?: Refusal;
  /** For a callable that reports a denial in its output. */
  isGranted?(output: z.output<Output>): boolean;
  overrides?: Partial<FunctionDependencies>;
  /** The part of the scenario that the request invalidates for other cases. */
  invalidates?: 'field' | 'users';
}

export function defineCase<Input extends z.ZodType, Output extends z.ZodType>(
  contract: CallableContract<Input, Output>,
  definition: NoInfer<Omit<AccessCase<Input, Output>, 'contract'>>,
): AccessCase {
  return { contract, ...definition };
}

async function createUsersByRole(): Promise<UsersByRole> {
  const [owner, editor, removedEditor, invitee, stranger] = await Promise.all([
    createTestUser(),
    createTestUser(),
    createTestUser(),
    createTestUser(),
    createTestUser(),
  ]);
  // These two send the owner's request, so only their token can be the reason for a denial.
  const unauthenticatedUsers = { signedOut: owner, unverified: owner };
  return { ...unauthenticatedUsers, owner, editor, removedEditor, invitee, stranger };
}

/** Creates a field, and new users unless `existingUsers` is given. */
export async function createScenario(existingUsers?: UsersByRole): Promise<Scenario> {
  const users = existingUsers ?? (await createUsersByRole());
  const { owner, editor, removedEditor, invitee } = users;
  const fieldId = (await createTestField(owner)).id;
  await addEditor(owner, fieldId, editor);
  await addEditor(owner, fieldId, removedEditor);
  await removeEditor(owner, fieldId, removedEditor);
  await inviteEditor(owner, fieldId, invitee);
  return { ...users, fieldId };
}
