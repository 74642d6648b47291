import { once } from 'node:events';

import { limitSignal } from '../timeouts';

test('a limited signal aborts after its own timeout, before its parent', async () => {
  const parent = new AbortController();
  const signal = limitSignal(parent.signal, 1);

  await once(signal, 'abort');

  expect([signal.aborted, parent.signal.aborted]).toEqual([true, false]);
});

test('a limited signal aborts with its parent', () => {
  const parent = new AbortController();
  const signal = limitSignal(parent.signal, 60_000);

  parent.abort();

  expect(signal.aborted).toBe(true);
});
