import { MINUTE_MS } from '@domain/time';

import { computeRetryDelayMs } from '../delivery';

test.each([
  [0, 5],
  [1, 10],
  [6, 320],
  [7, 360],
  [2000, 360],
])('after %d earlier attempts the retry delay is %d minutes', (attemptCount, expectedMinutes) => {
  expect(computeRetryDelayMs(attemptCount) / MINUTE_MS).toBe(expectedMinutes);
});
