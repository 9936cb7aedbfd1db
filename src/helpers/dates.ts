/** An ISO 8601 timestamp or epoch milliseconds. */
type Instant = string | number;

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

function formatInTimezone(
  instant: Instant,
  timezone: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const date = new Date(instant);
  try {
    return new Intl.DateTimeFormat('en-GB', { ...options, timeZone: timezone }).format(date);
  } catch {
    // Hermes takes its zones from the operating system and throws for a name that it lacks.
    return new Intl.DateTimeFormat('en-GB', options).format(date);
  }
}

/** "10:42:07" */
export function formatClockTime(instant: Instant, timezone: string): string {
  return formatInTimezone(instant, timezone, {
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hourCycle: 'h23',
  });
}

/** "18:00" */
export function formatShortClockTime(instant: Instant, timezone: string): string {
  return formatClockTime(instant, timezone).slice(0, 5);
}

/** Returns the calendar date at `instant` in `timezone`, as "2027-03-13". */
export function getCalendarDate(instant: Instant, timezone: string): string {
  const dayMonthYear = formatInTimezone(instant, timezone, {
    day: '2-digit',
    month: '2-digit',
    year: 'numeric',
  });
  return dayMonthYear.split('/').reverse().join('-');
}

function splitCalendarDate(calendarDate: string): { day: number; month: string; year: number } {
  const date = new Date(calendarDate);
  const month = MONTH_NAMES[date.getUTCMonth()] ?? '';
  return { day: date.getUTCDate(), month, year: date.getUTCFullYear() };
}

/** "13 March 2027" */
export function formatCalendarDate(calendarDate: string): string {
  const { day, month, year } = splitCalendarDate(calendarDate);
  return `${day} ${month} ${year}`;
}

/** "13–14 March 2027" or "31 May – 1 June 2027" */
export function formatDateRange(startDate: string, endDate: string): string {
  const start = splitCalendarDate(startDate);
  const end = splitCalendarDate(endDate);
  const endText = formatCalendarDate(endDate);
  if (startDate === endDate) return endText;
  if (start.year !== end.year) return `${formatCalendarDate(startDate)} – ${endText}`;
  if (start.month !== end.month) return `${start.day} ${start.month} – ${endText}`;
  return `${start.day}–${endText}`;
}
