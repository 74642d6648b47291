import { signOut } from 'firebase/auth';

import { callFunction } from '@/api/callFunction';
import { getErrorCode } from '@/api/errors';
import type { AppDependencies } from '@/hooks/useDependencies';
import type { Device } from '@/platform/device';
import { getUserKeyPrefix, removeByPrefix } from '@/platform/storage';
import { deleteAccountContract, DELETION_CONFIRMATION } from '@domain/accounts/user';

// The SDK reports a deleted account under either code, and signs the user out.
const DELETED_ACCOUNT_CODES = ['auth/user-token-expired', 'auth/user-not-found'];

async function deleteLocalData({ storage, files }: Device, userId: string): Promise<void> {
  await removeByPrefix(storage, getUserKeyPrefix(userId));
  await files.deleteDocument(getUserKeyPrefix(userId));
}

export async function deleteAccount(
  { backend, device }: AppDependencies,
  userId: string,
): Promise<void> {
  await callFunction(backend, deleteAccountContract, { confirmation: DELETION_CONFIRMATION });
  await signOut(backend.auth);
  await deleteLocalData(device, userId);
}

/** Signs out and deletes the local data if another device deleted the account. */
export async function signOutIfDeleted(
  { backend, device }: AppDependencies,
  userId: string,
): Promise<void> {
  await backend.auth.authStateReady();
  try {
    await backend.auth.currentUser?.reload();
  } catch (error) {
    // Any other failure, such as a network error, must keep the session.
    if (DELETED_ACCOUNT_CODES.includes(getErrorCode(error) ?? ''))
      await deleteLocalData(device, userId);
  }
}
