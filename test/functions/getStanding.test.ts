import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { createEmptyProject } from '@dev/functions/createEmptyProject';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { getStandingContract } from '@domain/community/leaderboard';

import { createTestUser } from '../support/testUsers';

test.each([
  { otherTotals: [900, 425, 400, 10], expected: { rank: 3, pointsToNextRank: 25 } },
  { otherTotals: [400, 10], expected: { rank: 1, pointsToNextRank: null } },
])('400 lifetime points among $otherTotals give $expected', async ({ otherTotals, expected }) => {
  const user = await createTestUser();
  const profile = (
    await createDevDependencies().firestore.doc(`users/${user.userId}`).get()
  ).data();
  const { firestore } = createEmptyProject();
  const users = firestore.collection('users');
  await users.doc(user.userId).set({ ...profile, lifetimePoints: 400 });
  await Promise.all(otherTotals.map(lifetimePoints => users.add({ ...profile, lifetimePoints })));

  expect(await invokeCallable(user, getStandingContract, null, { firestore })).toEqual(expected);
});
