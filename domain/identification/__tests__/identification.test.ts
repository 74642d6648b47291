import fc from 'fast-check';

import { nameHintSchema } from '../contracts';
import { isUncertain } from '../identification';
import { rankByConfidence } from '../ranking';

test.each([
  [0.49, true],
  [0.5, false],
])('a confidence of %f is uncertain: %s', (confidence, expected) => {
  expect(isUncertain(confidence)).toBe(expected);
});

test.each([
  [1, false],
  [2, true],
  [80, true],
  [81, false],
])('a name hint of %i characters is valid: %s', (length, expected) => {
  expect(nameHintSchema.safeParse('a'.repeat(length)).success).toBe(expected);
});

test('keeps the highest confidence of each name, in descending order', () => {
  const items = [
    { name: 'robin', confidence: 0.2 },
    { name: 'wren', confidence: 0.5 },
    { name: 'robin', confidence: 0.9 },
  ];

  expect(rankByConfidence(items, item => item.name)).toEqual([
    { name: 'robin', confidence: 0.9 },
    { name: 'wren', confidence: 0.5 },
  ]);
});

test('a ranking lists every name exactly once', () => {
  const itemArbitrary = fc.record({
    name: fc.constantFrom('robin', 'wren', 'jay'),
    confidence: fc.double({ min: 0, max: 1, noNaN: true }),
  });

  fc.assert(
    fc.property(fc.array(itemArbitrary), items => {
      const rankedNames = rankByConfidence(items, item => item.name).map(item => item.name);

      expect(rankedNames.sort()).toEqual([...new Set(items.map(item => item.name))].sort());
    }),
    { seed: 5 },
  );
});
