import { array, assert, constantFrom, property } from 'fast-check';

import { storyFormSchema } from '../story';
import { applyVote, formatNetScore, type VoteTally } from '../vote';

test('any sequence of votes has the effect of its last vote', () => {
  const tally: VoteTally = { upvoteCount: 4, downvoteCount: 2, ownVote: null };
  const vote = constantFrom(1, -1, null);

  assert(
    property(array(vote), vote, (earlierVotes, lastVote) => {
      expect([...earlierVotes, lastVote].reduce(applyVote, tally)).toEqual(
        applyVote(tally, lastVote),
      );
    }),
    { seed: 7 },
  );
});

test.each([
  [48, 2, '+46'],
  [1, 1, '0'],
  [0, 1, '−1'],
])('formats %d upvotes and %d downvotes as %s', (upvoteCount, downvoteCount, expected) => {
  expect(formatNetScore({ upvoteCount, downvoteCount, ownVote: null })).toBe(expected);
});

test.each([
  [2, false],
  [3, true],
  [80, true],
  [81, false],
])('a padded title of %d characters is valid: %s', (length, expected) => {
  expect(storyFormSchema.safeParse({ title: `  ${'a'.repeat(length)}\n` }).success).toBe(expected);
});
