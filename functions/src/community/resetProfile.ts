import { randomBytes } from 'node:crypto';

import { saveProfile } from '../accounts/saveProfile';
import type { FunctionDependencies } from '../core/context';
import { deleteMedia } from '../media/mediaObjects';

/** Replaces the name, handle and region of `userId` with neutral values and deletes the avatar. */
export async function resetProfile(
  dependencies: FunctionDependencies,
  userId: string,
): Promise<void> {
  const { firestore } = dependencies;
  const userReference = firestore.doc(`users/${userId}`);
  // `saveProfile` would create a missing profile.
  if (!(await userReference.get()).exists) throw new Error(`${userReference.path} does not exist`);

  const profile = {
    displayName: 'Wildacre member',
    handle: `member_${randomBytes(5).toString('hex')}`,
    region: 'Region not shared',
  };
  const { avatarMediaId } = await saveProfile({ ...dependencies, userId }, profile);
  if (avatarMediaId !== null) {
    await deleteMedia(dependencies, avatarMediaId);
    await userReference.update({ avatarMediaId: null });
  }

  const stories = await firestore.collection('stories').where('userId', '==', userId).get();
  await Promise.all(stories.docs.map(story => story.ref.update({ region: profile.region })));
}
