import type { Timestamp } from '@/core/time';

export const CATEGORIES = ['change', 'quit', 'build', 'protect'] as const;
export const CHALLENGE_STATUSES = ['active', 'completed', 'abandoned'] as const;
export const ATTEMPT_OUTCOMES = ['running', 'broken', 'completed', 'abandoned'] as const;

export type Category = (typeof CATEGORIES)[number];
export type AttemptOutcome = (typeof ATTEMPT_OUTCOMES)[number];

export interface Attempt {
  id: string;
  challengeId: string;
  number: number;
  startedAt: Timestamp;
  endedAt: Timestamp | null;
  outcome: AttemptOutcome;
  /** Whole days kept. It is 0 until the attempt ends. */
  daysReached: number;
  reason: string | null;
}

interface RuleChange {
  attemptNumber: number;
  changedAt: Timestamp;
  previousRule: string;
}

export interface Challenge {
  id: string;
  /** Creation order. Unlike `createdAt`, it does not depend on the device clock. */
  sequence: number;
  title: string;
  category: Category;
  rule: string;
  durationDays: number;
  status: (typeof CHALLENGE_STATUSES)[number];
  createdAt: Timestamp;
  endedAt: Timestamp | null;
  /** The highest `daysReached` among ended attempts. */
  longestStreakDays: number;
  isCompletionNoticePending: boolean;
  /** Ordered by number and never empty. All but the last are broken. */
  attempts: Attempt[];
  ruleChanges: RuleChange[];
}

/** The fields that the user chooses for a new challenge, apart from its start. */
export type ChallengeTerms = Pick<Challenge, 'title' | 'category' | 'rule' | 'durationDays'>;
export type ChallengeEdit = Pick<Challenge, 'title' | 'rule'>;

export function isActive(challenge: Challenge): boolean {
  return challenge.status === 'active';
}

/** Returns the running attempt of an active challenge, or the final attempt of a past one. */
export function getLatestAttempt(challenge: Challenge): Attempt {
  const attempt = challenge.attempts.at(-1);
  if (!attempt) throw new Error(`challenge.attempts is empty for challenge.id ${challenge.id}`);
  return attempt;
}

/** Returns completed and abandoned challenges, most recently ended first. */
export function listPastChallenges(challenges: readonly Challenge[]): Challenge[] {
  return challenges
    .filter((challenge) => !isActive(challenge))
    .sort((first, second) => (second.endedAt ?? 0) - (first.endedAt ?? 0));
}
