import type { Language } from './languages';

// A calendar date is a "YYYY-MM-DD" string. It is parsed and formatted in UTC, so that the
// device's time zone cannot move it to another day.

const DAY_MS = 86_400_000;
const DAYS_PER_WEEK = 7;
const MAX_WEEKS_PER_MONTH = 6;
const LOCALES: Record<Language, string> = { sk: 'sk-SK', cs: 'cs-CZ', en: 'en-GB' };
const DATE_FORMATS = {
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  month: { month: 'short' },
  monthWithYear: { month: 'long', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  longWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

// On Hermes, constructing a formatter is a slow call into the operating system.
const formatters: Record<string, Intl.DateTimeFormat> = {};

function getUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function getCalendarDate(instant: Date): string {
  const utcMs = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return getUtcDate(utcMs);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getDayOfMonth(date: string): number {
  return new Date(date).getUTCDate();
}

/** Returns the first day of the month that is `monthOffset` months after `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const monthStart = new Date(date);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset, 1);
  return getUtcDate(monthStart.getTime());
}

/** Returns six weeks of dates, Monday first, that cover the month of `monthStart`. */
export function listMonthWeeks(monthStart: string): string[][] {
  const daysSinceMonday = (new Date(monthStart).getUTCDay() || DAYS_PER_WEEK) - 1;
  const firstMondayMs = Date.parse(monthStart) - daysSinceMonday * DAY_MS;
  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      getUtcDate(firstMondayMs + (weekIndex * DAYS_PER_WEEK + dayIndex) * DAY_MS),
    ),
  );
}

export function isSameYear(leftDate: string, rightDate: string): boolean {
  return leftDate.slice(0, 4) === rightDate.slice(0, 4);
}

/** The result starts with a capital letter, which Slovak and Czech day names lack. */
export function formatCalendarDate(
  date: string,
  language: Language,
  format: keyof typeof DATE_FORMATS,
): string {
  const options = { ...DATE_FORMATS[format], timeZone: 'UTC' };
  const formatter = (formatters[`${language}.${format}`] ??= new Intl.DateTimeFormat(
    LOCALES[language],
    options,
  ));
  const text = formatter.format(new Date(date));
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats ISO 8601 text or epoch milliseconds as a 24-hour time in the device's time zone. */
export function formatClockTime(instant: string | number): string {
  const date = new Date(instant);
  return `${date.getHours()}:${String(date.getMinutes()).padStart(2, '0')}`;
}
