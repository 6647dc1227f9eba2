import dayjs from 'dayjs';
import type { Timestamp } from './time';

const FORMAT_OPTIONS = {
  time: { timeStyle: 'short' },
  date: { day: 'numeric', month: 'short' },
  dateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formatterCache = new Map<string, Intl.DateTimeFormat>();

function applyFormat(formatName: keyof typeof FORMAT_OPTIONS, timestamp: Timestamp): string {
  // A formatter keeps the zone it was created in, so the key includes the current UTC offset.
  // Hermes caches that offset until the process restarts, so only a browser sees a zone change.
  const cacheKey = `${formatName}:${new Date().getTimezoneOffset()}`;
  const formatter =
    formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(undefined, FORMAT_OPTIONS[formatName]);
  formatterCache.set(cacheKey, formatter);
  return formatter.format(timestamp);
}

/** The first formatter loads the locale's data, which takes longer than a frame. */
export function preloadDateFormats(): void {
  applyFormat('weekday', 0);
  applyFormat('date', 0);
  applyFormat('time', 0);
}

function isSameYear(first: Timestamp, second: Timestamp): boolean {
  return dayjs(first).year() === dayjs(second).year();
}

export function getStartOfDay(timestamp: Timestamp): Timestamp {
  return dayjs(timestamp).startOf('day').valueOf();
}

export function formatTime(timestamp: Timestamp): string {
  return applyFormat('time', timestamp);
}

export function formatDateWithYear(timestamp: Timestamp): string {
  return applyFormat('dateWithYear', timestamp);
}

/** Omits the year when it is the year of `now`. */
export function formatDate(timestamp: Timestamp, now: Timestamp): string {
  return applyFormat(isSameYear(timestamp, now) ? 'date' : 'dateWithYear', timestamp);
}

export function formatDateTime(timestamp: Timestamp, now: Timestamp): string {
  return `${formatDate(timestamp, now)}, ${formatTime(timestamp)}`;
}

export function formatWeekdayDateTime(timestamp: Timestamp, now: Timestamp): string {
  const date = applyFormat(isSameYear(timestamp, now) ? 'weekday' : 'weekdayWithYear', timestamp);
  return `${date}, ${formatTime(timestamp)}`;
}

/** Like formatDateTime, with `todayLabel` in place of the date on the day of `now`. */
export function formatRecentDateTime(
  timestamp: Timestamp,
  now: Timestamp,
  todayLabel: string,
): string {
  const isToday = getStartOfDay(timestamp) === getStartOfDay(now);
  return isToday ? `${todayLabel}, ${formatTime(timestamp)}` : formatDateTime(timestamp, now);
}
