import { clampNumber } from '@/core/math';
import { DAY_MS, type Timestamp } from '@/core/time';
import { getLatestAttempt, type Attempt, type Challenge } from './challenge';

/** Returns the instant at which an attempt started at `startedAt` completes. */
export function getPlannedEnd(startedAt: Timestamp, durationDays: number): Timestamp {
  return startedAt + durationDays * DAY_MS;
}

export function getCompletionTime(challenge: Challenge): Timestamp {
  return getPlannedEnd(getLatestAttempt(challenge).startedAt, challenge.durationDays);
}

/**
 * Returns the exact length of `attempt` in milliseconds, between 0 and the challenge's duration.
 * Every timer, streak and statistic derives from this function.
 */
export function getAttemptLength(challenge: Challenge, attempt: Attempt, now: Timestamp): number {
  const elapsedMs = (attempt.endedAt ?? now) - attempt.startedAt;
  return clampNumber(elapsedMs, 0, challenge.durationDays * DAY_MS);
}

export function getElapsedMs(challenge: Challenge, now: Timestamp): number {
  return getAttemptLength(challenge, getLatestAttempt(challenge), now);
}

export function countWholeDays(lengthMs: number): number {
  return Math.floor(lengthMs / DAY_MS);
}

export function getStreakDays(challenge: Challenge, now: Timestamp): number {
  return countWholeDays(getElapsedMs(challenge, now));
}

/** Returns the 1-based day of `attempt` that contains `timestamp`, capped at the duration. */
export function getDayNumber(challenge: Challenge, attempt: Attempt, timestamp: Timestamp): number {
  const dayNumber = countWholeDays(timestamp - attempt.startedAt) + 1;
  return clampNumber(dayNumber, 1, challenge.durationDays);
}

export function getCurrentDay(challenge: Challenge, now: Timestamp): number {
  return getDayNumber(challenge, getLatestAttempt(challenge), now);
}

/** Returns the milliseconds until the current day ends. */
export function getTimeLeftInDay(challenge: Challenge, now: Timestamp): number {
  const { startedAt } = getLatestAttempt(challenge);
  return Math.max(getPlannedEnd(startedAt, getCurrentDay(challenge, now)) - now, 0);
}

/** Includes the running attempt, which `longestStreakDays` does not. */
export function getLongestStreak(challenge: Challenge, now: Timestamp): number {
  return Math.max(challenge.longestStreakDays, getStreakDays(challenge, now));
}

/** Returns `lengthMs` as a fraction of the duration, in steps of 0.001 so that bars seldom redraw. */
export function getGoalFraction(challenge: Challenge, lengthMs: number): number {
  return Math.ceil((lengthMs * 1000) / (challenge.durationDays * DAY_MS)) / 1000;
}
