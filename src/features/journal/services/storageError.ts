import { UserFacingError } from '@/api/errors';

/** Rethrows a failed write to the device's storage with an explanation for the user. */
export function throwStorageError(cause: unknown): never {
  throw new UserFacingError(
    'This couldn’t be saved because your phone’s storage may be full. Free some space and try again.',
    `Write to device storage failed: ${String(cause)}`,
  );
}
