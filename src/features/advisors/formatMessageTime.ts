import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { formatDate } from '@domain/format/dates';

export function formatClockTime(timeMs: number): string {
  return format(timeMs, 'H:mm');
}

/** Formats `timeMs` as "Today, 9:38" or, for an earlier day, "14 Jul 2026". */
export function formatMessageTime(timeMs: number, nowMs: number): string {
  return isSameDay(timeMs, nowMs) ? `Today, ${formatClockTime(timeMs)}` : formatDate(timeMs);
}
