import { buildNote, buildPhoto, buildPhotoMedia, buildStoredRecord } from '@test/fixtures/records';

import { mergeRecordPage, selectOfflinePhotos, selectOfflineRecords } from '../offlineCopy';

const buildTime = (year: number) => `${year}-07-14T08:00:00Z`;
const buildYearNote = (year: number, text = 'Note') =>
  buildStoredRecord(String(year), buildNote({ takenAt: buildTime(year), text }));
const listYears = (count: number) => Array.from({ length: count }, (_, index) => 2000 + index);

test('a page removes the cached records that it covers but does not contain', () => {
  const cached = listYears(5).map(year => buildYearNote(year));
  const page = { records: [buildYearNote(2001)], nextCursor: buildYearNote(2001) };

  const merged = mergeRecordPage(cached, { filter: {}, cursor: buildYearNote(2003) }, page);

  expect(merged.map(({ id }) => id).sort()).toEqual(['2000', '2001', '2003', '2004']);
});

test('a page leaves the records outside its filter', () => {
  const cached = [buildYearNote(2000)];

  expect(
    mergeRecordPage(
      cached,
      { filter: { type: 'photo' }, cursor: null },
      { records: [], nextCursor: null },
    ),
  ).toEqual(cached);
});

test('the copy stays under 2 MB with notes of the maximum length', () => {
  const text = '草'.repeat(10_000);
  const records = listYears(100).flatMap(year => [
    buildYearNote(year, text),
    buildStoredRecord(`photo-${year}`, buildPhoto({ text })),
  ]);

  expect(Buffer.byteLength(JSON.stringify(selectOfflineRecords(records)))).toBeLessThan(2_000_000);
});

test('newer notes do not evict a photo point', () => {
  const photoPoint = buildStoredRecord('photo', buildPhoto({ takenAt: buildTime(1999) }));
  const notes = listYears(100).map(year => buildYearNote(year, 'a'.repeat(10_000)));

  expect(selectOfflineRecords([...notes, photoPoint])).toContain(photoPoint);
});

test('keeps the newest photos that fit in 100 MB', () => {
  const records = listYears(12).map(year => {
    const media = buildPhotoMedia({ id: String(year), sizeBytes: 10 * 1024 * 1024 });
    return buildStoredRecord(String(year), buildPhoto({ takenAt: buildTime(year), media }));
  });

  const photos = selectOfflinePhotos(records);

  expect(photos).toHaveLength(10);
  expect(photos.at(-1)?.id).toBe('2002');
});
