import { onlineManager } from '@tanstack/react-query';
import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';

import { DEFAULT_TIMEOUT_SECONDS, type CallableContract } from '@domain/callable';
import { SECOND_MS } from '@domain/time';

import type { Backend } from './backend';
import { ConnectionError } from './errors';

const COLD_START_ALLOWANCE_SECONDS = 10;

export function requireConnection(operationName: string): void {
  if (!onlineManager.isOnline()) throw new ConnectionError(`${operationName}: device is offline`);
}

export async function callFunction<Input extends z.ZodType, Output extends z.ZodType>(
  { functions }: Backend,
  contract: CallableContract<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  requireConnection(contract.name);
  const timeoutSeconds = contract.timeoutSeconds ?? DEFAULT_TIMEOUT_SECONDS;
  const timeout = (timeoutSeconds + COLD_START_ALLOWANCE_SECONDS) * SECOND_MS;
  const response = await httpsCallable(functions, contract.name, { timeout })(input);
  return contract.output.parse(response.data);
}
