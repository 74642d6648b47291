import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import { z } from 'zod';

const writeConflictSchema = z.object({
  code: z.literal([
    GrpcStatus.ABORTED,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.NOT_FOUND,
  ]),
});

/** Repeats `operation`, with jitter, while a precondition of its write fails. */
export function retryOnWriteConflict<Result>(operation: () => Promise<Result>): Promise<Result> {
  return pRetry(operation, {
    retries: 40,
    minTimeout: 10,
    maxTimeout: 1000,
    factor: 1.3,
    randomize: true,
    shouldRetry: error => writeConflictSchema.safeParse(error).success,
  });
}
