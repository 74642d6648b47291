import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

import { formatUtcDate } from '../format/dates';

/**
 * ISO 8601 wall-clock time with the UTC offset of the place of capture: 2026-07-14T08:00:00+02:00.
 * Compared as strings, such values order by their local date and time.
 */
export const zonedTimeSchema = z.iso.datetime({ offset: true }).max(35);

const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/** Returns `time` with the UTC offset that this device has on that date. */
export function toZonedTime(time: Date | number): string {
  return formatISO(time);
}

/** Returns the date of `time` on this device, as YYYY-MM-DD. */
export function toLocalDate(time: Date | number): string {
  return getLocalDate(toZonedTime(time));
}

/** Returns the date at the place of capture, as YYYY-MM-DD. */
export function getLocalDate(zonedTime: string): string {
  return zonedTime.slice(0, 10);
}

/** Returns the time at the place of capture, as HH:mm. */
export function getLocalTime(zonedTime: string): string {
  return zonedTime.slice(11, 16);
}

/** Returns the offset as ±HH:mm. */
export function getUtcOffset(zonedTime: string): string {
  return zonedTime.endsWith('Z') ? '+00:00' : zonedTime.slice(-6);
}

/** Formats the date at the place of capture, whatever the zone of this device. */
export function formatLocalDate(zonedTime: string, pattern?: string): string {
  return formatUtcDate(Date.parse(getLocalDate(zonedTime)), pattern);
}

/** Returns the date that shows the wall-clock time of `zonedTime` in the zone of this device. */
export function toWallClockDate(zonedTime: string): Date {
  return new Date(zonedTime.slice(0, WALL_CLOCK_LENGTH));
}

/** Sets the wall-clock time. A time from another zone keeps its offset; a local one follows DST. */
export function changeWallClock(zonedTime: string, wallClockDate: Date): string {
  const localTime = toZonedTime(wallClockDate);
  const offset = getUtcOffset(zonedTime);
  const isLocalZone = getUtcOffset(toZonedTime(toWallClockDate(zonedTime))) === offset;
  return isLocalZone ? localTime : localTime.slice(0, WALL_CLOCK_LENGTH) + offset;
}
