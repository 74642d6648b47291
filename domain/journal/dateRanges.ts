import { subDays } from 'date-fns/subDays';

import { formatLocalDate, getLocalDate, toZonedTime } from './zonedTime';

/** Inclusive dates as YYYY-MM-DD. */
export interface DateRange {
  label: string;
  fromDate: string;
  toDate: string;
}

function getDateDaysAgo(nowMs: number, dayCount: number): string {
  return getLocalDate(toZonedTime(subDays(nowMs, dayCount)));
}

export function listPresetDateRanges(nowMs: number): DateRange[] {
  const today = getDateDaysAgo(nowMs, 0);
  const year = new Date(nowMs).getFullYear();
  return [
    { label: 'Last 7 days', fromDate: getDateDaysAgo(nowMs, 6), toDate: today },
    { label: 'Last 30 days', fromDate: getDateDaysAgo(nowMs, 29), toDate: today },
    { label: 'This year', fromDate: `${year}-01-01`, toDate: `${year}-12-31` },
    { label: 'Last year', fromDate: `${year - 1}-01-01`, toDate: `${year - 1}-12-31` },
  ];
}

/** Returns the range between two dates, given in either order. */
export function createDateRange(firstDate: string, secondDate: string): DateRange {
  const [fromDate, toDate] =
    firstDate <= secondDate ? [firstDate, secondDate] : [secondDate, firstDate];
  const isSameYear = fromDate.slice(0, 4) === toDate.slice(0, 4);
  const start = formatLocalDate(fromDate, isSameYear ? 'd MMM' : undefined);
  const end = formatLocalDate(toDate);
  return { label: fromDate === toDate ? end : `${start} – ${end}`, fromDate, toDate };
}

export function formatDayHeading(
  localDate: string,
  nowMs: number,
): { title: string; caption: string } {
  const today = getDateDaysAgo(nowMs, 0);
  const shortDate = formatLocalDate(localDate, 'EEE d MMM');
  if (localDate === today) return { title: 'Today', caption: shortDate };
  if (localDate === getDateDaysAgo(nowMs, 1)) return { title: 'Yesterday', caption: shortDate };
  const isThisYear = localDate.slice(0, 4) === today.slice(0, 4);
  return {
    title: formatLocalDate(localDate, isThisYear ? 'd MMMM' : 'd MMMM yyyy'),
    caption: formatLocalDate(localDate, 'EEEE'),
  };
}
