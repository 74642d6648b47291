import { z } from 'zod';

/**
 * The name and schemas of a callable function, shared by the app and the server.
 * The callable protocol encodes `undefined` as `null`, so schemas use `nullable`, not `optional`.
 */
export interface CallableContract<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  name: string;
  input: Input;
  output: Output;
  /** Deadline for both the function and its caller. Defaults to `DEFAULT_TIMEOUT_SECONDS`. */
  timeoutSeconds?: number;
}

export type CallableInput<Contract extends CallableContract> = z.output<Contract['input']>;
export type CallableOutput<Contract extends CallableContract> = z.output<Contract['output']>;

export const DEFAULT_TIMEOUT_SECONDS = 60;

export function defineContract<Input extends z.ZodType, Output extends z.ZodType>(
  contract: CallableContract<Input, Output>,
): CallableContract<Input, Output> {
  return contract;
}

/** A single Firestore path segment, so an id from a client cannot address another document. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);
