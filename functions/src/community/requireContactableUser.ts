import { USER_UNAVAILABLE_REFUSAL } from '@domain/community/block';

import type { AccountContext } from '../core/context';
import { RefusalError } from '../core/RefusalError';

/** Rejects unless `otherUserId` is another existing user and neither has blocked the other. */
export async function requireContactableUser(
  { firestore, userId }: AccountContext,
  otherUserId: string,
): Promise<void> {
  const [profile, ...blocks] = await firestore.getAll(
    firestore.doc(`users/${otherUserId}`),
    firestore.doc(`users/${otherUserId}/blockedUsers/${userId}`),
    firestore.doc(`users/${userId}/blockedUsers/${otherUserId}`),
  );
  if (otherUserId === userId || !profile?.exists || blocks.some(block => block.exists)) {
    throw new RefusalError(USER_UNAVAILABLE_REFUSAL, `Caller cannot contact user ${otherUserId}`);
  }
}
