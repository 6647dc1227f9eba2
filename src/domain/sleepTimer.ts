import { clampNumber } from '@/core/math';
import { MINUTE_MS, SECOND_MS, type Timestamp } from '@/core/time';

/** The sleep timer's durations in minutes; 0 is Off. */
export const SLEEP_MINUTE_OPTIONS = [0, 5, 15, 30, 45, 60, 90] as const;

export type SleepMinutes = (typeof SLEEP_MINUTE_OPTIONS)[number];

const FADE_DURATION_MS = 10 * SECOND_MS;

/** Returns the time at which the fade starts, or null when `minutes` is 0. */
export function getSleepDeadline(minutes: SleepMinutes, now: Timestamp): Timestamp | null {
  return minutes === 0 ? null : now + minutes * MINUTE_MS;
}

/** Returns the volume multiplier: 1 until `deadline`, then a linear ramp to 0 over 10 seconds. */
export function getFadeGain(deadline: Timestamp | null, now: Timestamp): number {
  return deadline === null ? 1 : clampNumber(1 - (now - deadline) / FADE_DURATION_MS, 0, 1);
}

/** A playing session expires at the end of the fade, and a paused one at `deadline` itself. */
export function isSessionExpired(
  { deadline, isPlaying }: { deadline: Timestamp | null; isPlaying: boolean },
  now: Timestamp,
): boolean {
  if (deadline === null) return false;
  return now >= (isPlaying ? deadline + FADE_DURATION_MS : deadline);
}
