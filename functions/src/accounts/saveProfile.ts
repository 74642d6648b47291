import { buildSearchTerms } from '@domain/accounts/searchTerms';
import { PROFILE_REFUSALS, userSchema, type Profile, type User } from '@domain/accounts/user';
import { COMMON_REFUSALS } from '@domain/refusal';

import type { AccountContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { RefusalError } from '../core/RefusalError';

function buildNewUser(context: AccountContext, profile: Profile): User {
  return {
    ...profile,
    id: context.userId,
    avatarMediaId: null,
    points: 0,
    lifetimePoints: 0,
    badges: [],
    speciesCount: 0,
    storyCount: 0,
    openRequestId: null,
    createdAtMs: context.getNowMs(),
  };
}

/** Creates or updates the caller's profile. `handles/{handle}` makes the handle unique. */
export async function saveProfile(context: AccountContext, profile: Profile): Promise<User> {
  const { auth, firestore, userId } = context;
  const { notFound } = await auth.getUsers([{ uid: userId }]);
  if (notFound.length > 0) {
    throw new RefusalError(COMMON_REFUSALS.signInRequired, `Account ${userId} was deleted`);
  }

  const userReference = firestore.doc(`users/${userId}`);
  const handleReference = firestore.doc(`handles/${profile.handle}`);
  return firestore.runTransaction(async transaction => {
    const storedUser = parseDocument(userSchema, await transaction.get(userReference));
    if (storedUser?.handle !== profile.handle) {
      if ((await transaction.get(handleReference)).exists) {
        throw new RefusalError(PROFILE_REFUSALS.handleTaken, `${handleReference.path} exists`);
      }
      if (storedUser) transaction.delete(firestore.doc(`handles/${storedUser.handle}`));
      transaction.create(handleReference, { userId });
    }
    const user = storedUser ? { ...storedUser, ...profile } : buildNewUser(context, profile);
    transaction.set(
      userReference,
      { ...user, searchTerms: buildSearchTerms(profile) },
      { merge: true },
    );
    return user;
  });
}
