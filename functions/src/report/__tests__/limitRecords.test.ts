import { buildPlanting } from '@test/fixtures/reportRecords';

import { limitRecords } from '../limitRecords';

test('returns the records oldest first', async () => {
  const { records } = await limitRecords([buildPlanting('Newer'), buildPlanting('Older')]);

  expect(records).toMatchObject([{ speciesName: 'Older' }, { speciesName: 'Newer' }]);
});

test('cuts a note after 300 characters without splitting a surrogate pair', async () => {
  const { records } = await limitRecords([buildPlanting('Oak', { text: `a${'𝄞'.repeat(400)}` })]);

  expect(records[0]?.text).toBe(`a${'𝄞'.repeat(299)}…`);
});

test.each([
  { recordCount: 3000, noteLength: 0, expectedCount: 3000, isTruncated: false },
  { recordCount: 3001, noteLength: 0, expectedCount: 3000, isTruncated: true },
  { recordCount: 600, noteLength: 297, expectedCount: 500, isTruncated: true },
])(
  'keeps $expectedCount of $recordCount plantings with notes of $noteLength characters',
  async ({ recordCount, noteLength, expectedCount, isTruncated }) => {
    const planting = buildPlanting('Oak', { text: 'a'.repeat(noteLength) });

    const result = await limitRecords(Array.from({ length: recordCount }, () => planting));

    expect(result.records).toHaveLength(expectedCount);
    expect(result.isTruncated).toBe(isTruncated);
  },
);
