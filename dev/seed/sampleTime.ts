import { DAY_MS, getUtcDay, HOUR_MS } from '@domain/time';

/** Returns `time` (HH:mm) in Iowa's standard time, `ageDays` before the current date there. */
export function getSampleTime(ageDays: number, time: string): string {
  return `${getUtcDay(Date.now() - 6 * HOUR_MS - ageDays * DAY_MS)}T${time}:00-06:00`;
}
