import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/v2/https';
import type { z } from 'zod';

import { userSchema } from '@domain/accounts/user';
import { DEFAULT_TIMEOUT_SECONDS, type CallableContract } from '@domain/callable';
import { COMMON_REFUSALS } from '@domain/refusal';

import type { AccountContext, FunctionDependencies, UserContext } from './context';
import { parseDocument } from './documents';
import { parseInput } from './parseInput';
import { RefusalError } from './RefusalError';

export interface FunctionDefinition<CloudFunction = unknown> {
  name: string;
  create: (dependencies: FunctionDependencies) => CloudFunction;
}

export interface CallableDefinition extends FunctionDefinition<
  CallableFunction<unknown, Promise<unknown>>
> {
  contract: CallableContract;
}

type ContextResolver<Context> = (
  dependencies: FunctionDependencies,
  request: CallableRequest,
) => Context | Promise<Context>;

function resolveAccountContext(
  dependencies: FunctionDependencies,
  { auth }: CallableRequest,
): AccountContext {
  if (!auth?.token.email_verified) {
    throw new RefusalError(COMMON_REFUSALS.signInRequired, 'ID token is missing or unverified');
  }
  return { ...dependencies, userId: auth.uid };
}

// An ID token outlives its account by up to an hour, so the profile is the proof of existence.
async function resolveUserContext(
  dependencies: FunctionDependencies,
  request: CallableRequest,
): Promise<UserContext> {
  const context = resolveAccountContext(dependencies, request);
  const userPath = `users/${context.userId}`;
  const user = parseDocument(userSchema, await context.firestore.doc(userPath).get());
  if (!user) throw new RefusalError(COMMON_REFUSALS.profileRequired, `${userPath} does not exist`);
  return { ...context, user };
}

function createCallableFactory<Context>(resolveContext: ContextResolver<Context>) {
  return <Input extends z.ZodType, Output extends z.ZodType>(
    contract: CallableContract<Input, Output>,
    handler: (context: Context, input: z.output<Input>) => Promise<z.input<Output>>,
    options: CallableOptions = {},
  ): CallableDefinition => ({
    name: contract.name,
    contract,
    create: dependencies =>
      onCall<unknown, Promise<unknown>>(
        { timeoutSeconds: contract.timeoutSeconds ?? DEFAULT_TIMEOUT_SECONDS, ...options },
        async request => {
          const context = await resolveContext(dependencies, request);
          return handler(context, parseInput(contract.input, request.data));
        },
      ),
  });
}

/** Defines a callable for a verified user who has a profile. */
export const defineCallable = createCallableFactory(resolveUserContext);

/** Defines a callable for a verified account, with or without a profile. */
export const defineAccountCallable = createCallableFactory(resolveAccountContext);

/** Defines a callable that needs no ID token. */
export const definePublicCallable = createCallableFactory(dependencies => dependencies);
