import { format } from 'date-fns/format';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

/** Formats `timeMs` in the local time zone: "14 Jul 2026". */
export function formatDate(timeMs: number): string {
  return format(timeMs, 'd MMM yyyy');
}

/** Formats the UTC date of `timeMs`. A provider's date must not shift with the reader's zone. */
export function formatUtcDate(timeMs: number, pattern = 'd MMM yyyy'): string {
  const time = new Date(timeMs);
  return format(new Date(time.getUTCFullYear(), time.getUTCMonth(), time.getUTCDate()), pattern);
}

/** Formats the time elapsed since `timeMs` to follow a verb: "Updated 2 h ago". */
export function formatAge(timeMs: number, nowMs: number): string {
  const ageMs = nowMs - timeMs;
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  if (ageMs < 2 * DAY_MS) return '1 day ago';
  if (ageMs < 30 * DAY_MS) return `${Math.floor(ageMs / DAY_MS)} days ago`;
  return `on ${formatDate(timeMs)}`;
}

/** Formats `durationMs` as minutes and seconds: "2:05". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / SECOND_MS);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
