import { groupItems } from '@/core/collections';
import { getComparisonKey } from '@/core/text';
import type { Timestamp } from '@/core/time';
import type { Challenge } from './challenge';
import { getAttemptLength } from './streak';

/** Returns the exact milliseconds kept over all attempts, including the running one. */
export function getTotalLength(challenge: Challenge, now: Timestamp): number {
  return challenge.attempts.reduce(
    (sum, attempt) => sum + getAttemptLength(challenge, attempt, now),
    0,
  );
}

/** Returns the mean milliseconds of ended attempts, or null if none has ended. */
export function getAverageLength(challenge: Challenge): number | null {
  const lengths = challenge.attempts.flatMap((attempt) =>
    attempt.endedAt === null ? [] : getAttemptLength(challenge, attempt, attempt.endedAt),
  );
  if (lengths.length === 0) return null;
  return lengths.reduce((sum, length) => sum + length) / lengths.length;
}

/** Returns the most days reached before the latest attempt. */
export function getBestEarlierDays(challenge: Challenge): number {
  const earlierAttempts = challenge.attempts.slice(0, -1);
  return earlierAttempts.reduce((best, attempt) => Math.max(best, attempt.daysReached), 0);
}

/** Returns the most used reasons in their latest spelling. A tie goes to the more recent. */
export function listFrequentReasons(challenge: Challenge, maxCount: number): string[] {
  const newestFirst = challenge.attempts.flatMap((attempt) => attempt.reason ?? []).reverse();
  return Array.from(groupItems(newestFirst, getComparisonKey).values())
    .sort((first, second) => second.length - first.length)
    .slice(0, maxCount)
    .flatMap((spellings) => spellings.slice(0, 1));
}
