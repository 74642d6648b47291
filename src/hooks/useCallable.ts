import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import type { z } from 'zod';

import { callFunction } from '@/api/callFunction';
import type { CallableContract } from '@domain/callable';

import { useBackend } from './useDependencies';

/** A mutation that calls the function of `contract`. */
export function useCallable<Input extends z.ZodType, Output extends z.ZodType>(
  contract: CallableContract<Input, Output>,
  options?: Omit<UseMutationOptions<z.output<Output>, Error, z.input<Input>>, 'mutationFn'>,
) {
  const backend = useBackend();
  return useMutation({ ...options, mutationFn: input => callFunction(backend, contract, input) });
}
