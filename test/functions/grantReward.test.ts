import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { DAY_MS } from '@domain/time';
import { grantReward, type Award } from '@functions/points/grantReward';

import { createTestUser, createUniqueName } from '../support/testUsers';

const START_MS = Date.parse('2027-03-01T08:00:00Z');

let userId: string;

beforeEach(async () => {
  ({ userId } = await createTestUser());
});

function runGrant(request: Parameters<typeof grantReward>[2], nowMs = START_MS) {
  const context = { ...createDevDependencies(), userId, getNowMs: () => nowMs };
  return context.firestore.runTransaction(transaction =>
    grantReward(transaction, context, request),
  );
}

function buildAwards(reason: Award['reason'], awardCount: number): Award[] {
  return Array.from({ length: awardCount }, () => ({ reason, idempotencyKey: createUniqueName() }));
}

test('awards a key once', async () => {
  const awards: Award[] = [{ reason: 'story', idempotencyKey: 'story-1' }];

  const rewards = [await runGrant({ awards }), await runGrant({ awards })];

  expect(rewards.map(reward => reward.points)).toEqual([10, 0]);
});

test('caps journal awards at 10 points a day', async () => {
  await runGrant({ awards: buildAwards('journal', 3) });

  expect((await runGrant({ awards: buildAwards('journal', 6) })).points).toBe(4);
});

test('keeps the journal cap under concurrent awards', async () => {
  const rewards = await Promise.all([
    runGrant({ awards: buildAwards('journal', 3) }),
    runGrant({ awards: buildAwards('journal', 3) }),
  ]);

  expect(rewards[0].points + rewards[1].points).toBe(10);
});

test('resets the journal cap on the next UTC day', async () => {
  await runGrant({ awards: buildAwards('journal', 5) });

  expect((await runGrant({ awards: buildAwards('journal', 1) }, START_MS + DAY_MS)).points).toBe(2);
});

test('caps task awards at 20 a day', async () => {
  expect((await runGrant({ awards: buildAwards('task_done', 21) })).points).toBe(300);
});

test('awards a badge once', async () => {
  const request = { counts: { speciesCount: 10 } };

  const rewards = [await runGrant(request), await runGrant(request)];

  expect(rewards.map(reward => reward.badges)).toEqual([['species_10'], []]);
});
