import { z } from 'zod';

import { refusalDetailsSchema, type Refusal } from '@domain/refusal';

/** A request that did not reach the server. */
export class ConnectionError extends Error {}

/** A failure on the device that has its own explanation for the user. */
export class UserFacingError extends Error {
  constructor(
    readonly userMessage: string,
    message: string,
  ) {
    super(message);
  }
}

export type ErrorKind = 'refused' | 'connection' | 'access_denied' | 'unexpected';

const FIRESTORE_UNAVAILABLE_CODE = 'unavailable';
// The Functions SDK reports both a failed fetch and a server exception as `internal`.
const CONNECTION_ERROR_CODES = [
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
  FIRESTORE_UNAVAILABLE_CODE,
];

const refusalErrorSchema = z.object({ details: refusalDetailsSchema });
const codedErrorSchema = z.object({ code: z.string() });

export function getErrorCode(error: unknown): string | undefined {
  return codedErrorSchema.safeParse(error).data?.code;
}

export function isFirestoreUnavailable(error: unknown): boolean {
  return getErrorCode(error) === FIRESTORE_UNAVAILABLE_CODE;
}

export function isRefusal(error: unknown, refusal: Refusal): boolean {
  return refusalErrorSchema.safeParse(error).data?.details.reason === refusal.reason;
}

function findUserMessage(error: unknown): string | undefined {
  if (error instanceof UserFacingError) return error.userMessage;
  return refusalErrorSchema.safeParse(error).data?.details.userMessage;
}

export function classifyError(error: unknown): ErrorKind {
  const code = getErrorCode(error) ?? '';
  if (findUserMessage(error)) return 'refused';
  if (error instanceof ConnectionError || CONNECTION_ERROR_CODES.includes(code))
    return 'connection';
  return code === 'permission-denied' ? 'access_denied' : 'unexpected';
}

/** Returns the sentence to display for `error`; never the error's own technical message. */
export function getUserMessage(error: unknown): string {
  switch (classifyError(error)) {
    case 'connection':
      return 'We couldn’t reach Wildacre. Check your connection and try again.';
    case 'access_denied':
      return 'This was deleted or is no longer shared with you.';
    default:
      return findUserMessage(error) ?? 'Something went wrong. Please try again.';
  }
}
