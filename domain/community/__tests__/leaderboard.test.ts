import { assert, array, nat, property } from 'fast-check';

import { computeStanding, formatRank, rankUsers } from '../leaderboard';

const buildUser = (lifetimePoints: number) => ({ displayName: 'Robin', lifetimePoints });

test('equal totals share a rank, and the next rank is skipped', () => {
  const entries = rankUsers([20, 50, 5, 20].map(buildUser));

  expect(entries.map(({ rank, user }) => [rank, user.lifetimePoints])).toEqual([
    [1, 50],
    [2, 20],
    [2, 20],
    [4, 5],
  ]);
});

test('pointsToNextRank is the difference to the nearest higher total', () => {
  const standing = computeStanding(buildUser(400), [900, 425, 400, 10].map(buildUser));

  expect(standing).toEqual({ rank: 3, pointsToNextRank: 25 });
});

test('pointsToNextRank is null at rank 1', () => {
  expect(computeStanding(buildUser(10), [buildUser(10)])).toEqual({
    rank: 1,
    pointsToNextRank: null,
  });
});

test('the standing of each user agrees with the ranked list', () => {
  assert(
    property(array(nat(20)), totals => {
      const users = totals.map(buildUser);
      for (const { rank, user } of rankUsers(users)) {
        expect(computeStanding(user, users).rank).toBe(rank);
      }
    }),
    { seed: 7 },
  );
});

test.each([
  [12, '12'],
  [1000, '1,000'],
  [1001, '1,000+'],
])('formats rank %d as %s', (rank, expected) => {
  expect(formatRank(rank)).toBe(expected);
});
