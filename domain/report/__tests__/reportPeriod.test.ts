import { listPeriodPresets, setPeriodDate } from '../reportPeriod';

const SPRING = { fromDate: '2026-03-01', toDate: '2026-05-31' };

test('changes one end of a period', () => {
  expect(setPeriodDate(SPRING, 'toDate', '2026-04-15')).toEqual({
    fromDate: '2026-03-01',
    toDate: '2026-04-15',
  });
});

test('moves the end date when the start date passes it', () => {
  expect(setPeriodDate(SPRING, 'fromDate', '2026-07-04')).toEqual({
    fromDate: '2026-07-04',
    toDate: '2026-07-04',
  });
});

test('"Last year" is the previous calendar year', () => {
  expect(listPeriodPresets('2027-01-08')).toContainEqual({
    label: 'Last year',
    fromDate: '2026-01-01',
    toDate: '2026-12-31',
  });
});
