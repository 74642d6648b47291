import type { CallableRequest } from 'firebase-functions/v2/https';
import type { z } from 'zod';

import type { CallableContract } from '@domain/callable';
import type { CallableDefinition } from '@functions/core/callable';
import type { FunctionDependencies } from '@functions/core/context';
import { FUNCTION_DEFINITIONS } from '@functions/createFunctions';

import { createDevDependencies } from './createDevDependencies';

export interface Caller {
  userId: string;
  isEmailVerified?: boolean;
}

export const CALLABLE_DEFINITIONS = FUNCTION_DEFINITIONS.filter(
  (definition): definition is CallableDefinition => 'contract' in definition,
);

/** Runs a callable in this process against the emulators, as `caller` (null: signed out). */
export async function invokeCallable<Input extends z.ZodType, Output extends z.ZodType>(
  caller: Caller | null,
  contract: CallableContract<Input, Output>,
  input: z.input<Input>,
  overrides: Partial<FunctionDependencies> = {},
): Promise<z.output<Output>> {
  const definition = CALLABLE_DEFINITIONS.find(({ name }) => name === contract.name);
  if (!definition) throw new Error(`No function is defined for contract ${contract.name}`);

  const auth = caller
    ? { uid: caller.userId, token: { email_verified: caller.isEmailVerified ?? true } }
    : undefined;
  const callable = definition.create({ ...createDevDependencies(), ...overrides });
  return contract.output.parse(await callable.run({ data: input, auth } as CallableRequest));
}
