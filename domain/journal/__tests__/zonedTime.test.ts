import { createDateRange, formatDayHeading } from '../dateRanges';
import { changeWallClock, formatLocalDate, getLocalTime, toZonedTime } from '../zonedTime';

test.each([
  ['2026-03-29T00:30:00+13:00', '29 Mar 2026', '00:30'],
  ['2026-11-01T23:45:00-10:00', '1 Nov 2026', '23:45'],
])('shows %s in its own zone', (zonedTime, expectedDate, expectedTime) => {
  expect([formatLocalDate(zonedTime), getLocalTime(zonedTime)]).toEqual([
    expectedDate,
    expectedTime,
  ]);
});

test('changing a time from another zone keeps its offset', () => {
  expect(changeWallClock('2026-07-14T08:00:00+08:45', new Date(2026, 0, 2, 9, 30))).toBe(
    '2026-01-02T09:30:00+08:45',
  );
});

test('moving a local time to another season takes the offset of the new date', () => {
  const winterDate = new Date(2026, 0, 2, 9, 30);

  expect(Date.parse(changeWallClock(toZonedTime(new Date(2026, 6, 14, 8)), winterDate))).toBe(
    winterDate.getTime(),
  );
});

test.each([
  ['2026-07-17', 'Today'],
  ['2026-07-16', 'Yesterday'],
  ['2026-01-05', '5 January'],
  ['2025-07-17', '17 July 2025'],
])('formats the heading of %s as "%s"', (localDate, expectedTitle) => {
  expect(formatDayHeading(localDate, new Date(2026, 6, 17, 0, 5).getTime()).title).toBe(
    expectedTitle,
  );
});

test('orders the ends of a date range', () => {
  expect(createDateRange('2026-07-17', '2026-05-01')).toEqual({
    label: '1 May – 17 Jul 2026',
    fromDate: '2026-05-01',
    toDate: '2026-07-17',
  });
});
