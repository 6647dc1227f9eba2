import { normalizeDigits } from './text';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Hour, optional separator, optional two-digit minute, optional am or pm. */
const TIME_PATTERN = /^(\d{1,2})\s*[:.,h\u066B]?\s*(\d{2})?\s*(?:([ap])\.?\s*(?:m\.?)?)?$/;

/**
 * Parses "21:30", "21.30", "2130", "9:30 pm" and "9pm". Without am or pm the hour is on the
 * 24-hour clock. Returns null if `text` is not a time.
 */
export function parseTimeOfDay(text: string): TimeOfDay | null {
  const match = TIME_PATTERN.exec(normalizeDigits(text.normalize('NFKC')).toLowerCase());
  if (!match) return null;

  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  const meridiem = match[3];
  if (hour > 23 || minute > 59) return null;
  if (meridiem === 'a') return hour > 12 ? null : { hour: hour % 12, minute };
  if (meridiem === 'p') return hour === 0 ? null : { hour: (hour % 12) + 12, minute };
  return { hour, minute };
}
