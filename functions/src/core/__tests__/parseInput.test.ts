import { z } from 'zod';

import { parseInput } from '../parseInput';

const inputSchema = z.object({ notes: z.array(z.object({ text: z.string().nullable() })) });

test.each([
  ['replaces a lone surrogate', 'Oak \ud83c', 'Oak \uFFFD'],
  ['keeps a surrogate pair', 'Oak 🌳', 'Oak 🌳'],
  ['keeps null', null, null],
])('%s in a nested property', (_title, text, expectedText) => {
  expect(parseInput(inputSchema, { notes: [{ text }] })).toEqual({
    notes: [{ text: expectedText }],
  });
});

test('names the path of an invalid property', () => {
  expect(() => parseInput(inputSchema, { notes: [{ text: 7 }] })).toThrow('notes[0].text');
});
