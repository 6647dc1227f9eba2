export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Milliseconds since the Unix epoch, independent of the time zone. */
export type Timestamp = number;

export interface DurationParts {
  days: number;
  hours: number;
  minutes: number;
  seconds: number;
}

export function splitDuration(durationMs: number): DurationParts {
  return {
    days: Math.floor(durationMs / DAY_MS),
    hours: Math.floor((durationMs % DAY_MS) / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
  };
}

/** Rounds a timestamp or a duration down to a multiple of `unitMs`. */
export function truncateToUnit(valueMs: number, unitMs: number): number {
  return Math.floor(valueMs / unitMs) * unitMs;
}
