import { randomBytes } from 'node:crypto';

import { createAccount, type AccountDefinition } from '@dev/functions/createAccount';
import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { userSchema, type Profile, type User } from '@domain/accounts/user';

export interface TestUser extends AccountDefinition {
  password: string;
}

export function createUniqueName(): string {
  return `u${randomBytes(6).toString('hex')}`;
}

/** Creates a verified account with a profile. Tests share one database, so each makes its own. */
export async function createTestUser(profile: Partial<Profile> = {}): Promise<TestUser> {
  const name = createUniqueName();
  const user = {
    userId: name,
    email: `${name}@wildacre.example`,
    password: 'test-password',
    handle: name,
    displayName: 'Robin Fields',
    region: 'Story County, Iowa',
    ...profile,
  };
  await createAccount(user, user.password);
  return user;
}

export async function readUser({ userId }: TestUser): Promise<User> {
  return userSchema.parse(
    (await createDevDependencies().firestore.doc(`users/${userId}`).get()).data(),
  );
}

export async function setPoints({ userId }: TestUser, points: number): Promise<void> {
  await createDevDependencies()
    .firestore.doc(`users/${userId}`)
    .update({ points, lifetimePoints: points });
}
