import { z } from 'zod';

import { formatLocalDate } from '../journal/zonedTime';

/** Inclusive dates at the place of capture, as YYYY-MM-DD. A null `fromDate` means no lower limit. */
export const reportPeriodSchema = z
  .object({ fromDate: z.iso.date().nullable(), toDate: z.iso.date() })
  .refine(
    ({ fromDate, toDate }) => fromDate === null || fromDate <= toDate,
    'fromDate must not be after toDate',
  );
export type ReportPeriod = z.infer<typeof reportPeriodSchema>;

export function formatReportPeriod({ fromDate, toDate }: ReportPeriod): string {
  return `${fromDate === null ? 'Up' : formatLocalDate(fromDate)} to ${formatLocalDate(toDate)}`;
}

export function listPeriodPresets(today: string): (ReportPeriod & { label: string })[] {
  const year = Number(today.slice(0, 4));
  return [
    { label: 'All time', fromDate: null, toDate: today },
    { label: 'This year', fromDate: `${year}-01-01`, toDate: today },
    { label: 'Last year', fromDate: `${year - 1}-01-01`, toDate: `${year - 1}-12-31` },
  ];
}

/** Sets one end of `period`. When that would invert it, the other end moves to the same date. */
export function setPeriodDate(
  period: ReportPeriod,
  dateName: keyof ReportPeriod,
  date: string,
): ReportPeriod {
  return (
    reportPeriodSchema.safeParse({ ...period, [dateName]: date }).data ?? {
      fromDate: date,
      toDate: date,
    }
  );
}
