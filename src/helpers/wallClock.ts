import { formatShortClockTime, getCalendarDate } from './dates';

/** Returns "YYYY-MM-DD HH:mm", as a clock in `timezone` shows `date`. */
export function formatWallClock(date: Date, timezone: string): string {
  const timeMs = date.getTime();
  return `${getCalendarDate(timeMs, timezone)} ${formatShortClockTime(timeMs, timezone)}`;
}

const parseAsUtc = (wallClock: string): number => Date.parse(`${wallClock.replace(' ', 'T')}:00Z`);

/** The inverse of `formatWallClock`. */
export function parseWallClock(wallClock: string, timezone: string): Date {
  const utcMs = parseAsUtc(wallClock);
  const getOffsetMs = (timeMs: number): number =>
    parseAsUtc(formatWallClock(new Date(timeMs), timezone)) - timeMs;
  // The second lookup corrects a first estimate on the other side of a daylight saving change.
  return new Date(utcMs - getOffsetMs(utcMs - getOffsetMs(utcMs)));
}
