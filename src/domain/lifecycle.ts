import { createFailure, createSuccess, type Result } from '@/core/result';
import type { Timestamp } from '@/core/time';
import {
  getLatestAttempt,
  isActive,
  type Attempt,
  type Challenge,
  type ChallengeEdit,
  type ChallengeTerms,
} from './challenge';
import { getCompletionTime, getLongestStreak, getStreakDays } from './streak';

type LifecycleError = 'already-completed' | 'already-abandoned' | 'attempt-already-ended';
export type LifecycleResult = Result<Challenge, LifecycleError>;

interface StartParameters {
  id: string;
  attemptId: string;
  sequence: number;
  startedAt: Timestamp;
}

interface BreakParameters {
  /** The attempt that the user saw when they confirmed. */
  attemptId: string;
  nextAttemptId: string;
  reason: string | null;
}

function createAttempt(
  fields: Pick<Attempt, 'id' | 'challengeId' | 'number' | 'startedAt'>,
): Attempt {
  return { ...fields, endedAt: null, outcome: 'running', daysReached: 0, reason: null };
}

function endAttempt(
  challenge: Challenge,
  fields: Pick<Attempt, 'outcome' | 'reason'>,
  now: Timestamp,
): Challenge {
  const attempt = getLatestAttempt(challenge);
  const endedAttempt: Attempt = {
    ...attempt,
    ...fields,
    // `now` precedes `startedAt` if the device clock was set back.
    endedAt: Math.max(now, attempt.startedAt),
    daysReached: getStreakDays(challenge, now),
  };
  return {
    ...challenge,
    longestStreakDays: getLongestStreak(challenge, now),
    attempts: [...challenge.attempts.slice(0, -1), endedAttempt],
  };
}

function endChallenge(
  challenge: Challenge,
  status: 'completed' | 'abandoned',
  now: Timestamp,
): Challenge {
  const ended = endAttempt(challenge, { outcome: status, reason: null }, now);
  const { endedAt } = getLatestAttempt(ended);
  return { ...ended, status, endedAt, isCompletionNoticePending: status === 'completed' };
}

function findEndedError(challenge: Challenge, now: Timestamp): LifecycleError | null {
  if (challenge.status === 'abandoned') return 'already-abandoned';
  const isComplete = challenge.status === 'completed' || isCompletionDue(challenge, now);
  return isComplete ? 'already-completed' : null;
}

export function isCompletionDue(challenge: Challenge, now: Timestamp): boolean {
  return isActive(challenge) && now >= getCompletionTime(challenge);
}

/** Completes a challenge whose time has passed. It is dated when it happened, not at `now`. */
export function completeIfDue(challenge: Challenge, now: Timestamp): Challenge {
  if (!isCompletionDue(challenge, now)) return challenge;
  return endChallenge(challenge, 'completed', getCompletionTime(challenge));
}

/** Starts attempt 1. The result is already completed if `startedAt` is a whole duration ago. */
export function startChallenge(
  terms: ChallengeTerms,
  { id, attemptId, sequence, startedAt }: StartParameters,
  now: Timestamp,
): Challenge {
  const challenge: Challenge = {
    id,
    sequence,
    ...terms,
    status: 'active',
    createdAt: now,
    endedAt: null,
    longestStreakDays: 0,
    isCompletionNoticePending: false,
    attempts: [createAttempt({ id: attemptId, challengeId: id, number: 1, startedAt })],
    ruleChanges: [],
  };
  return completeIfDue(challenge, now);
}

/** Ends the named attempt as broken and starts the next at `now`. A repeated call is refused. */
export function breakAttempt(
  challenge: Challenge,
  { attemptId, nextAttemptId, reason }: BreakParameters,
  now: Timestamp,
): LifecycleResult {
  const endedError = findEndedError(challenge, now);
  if (endedError) return createFailure(endedError);
  const attempt = getLatestAttempt(challenge);
  if (attempt.id !== attemptId) return createFailure('attempt-already-ended');

  const broken = endAttempt(challenge, { outcome: 'broken', reason }, now);
  const nextAttempt = createAttempt({
    id: nextAttemptId,
    challengeId: challenge.id,
    number: attempt.number + 1,
    startedAt: now,
  });
  return createSuccess({ ...broken, attempts: [...broken.attempts, nextAttempt] });
}

export function abandonChallenge(challenge: Challenge, now: Timestamp): LifecycleResult {
  const endedError = findEndedError(challenge, now);
  if (endedError) return createFailure(endedError);
  return createSuccess(endChallenge(challenge, 'abandoned', now));
}

/** Changes the title and rule. A changed rule is recorded with its time and previous text. */
export function applyEdit(
  challenge: Challenge,
  { title = challenge.title, rule = challenge.rule }: Partial<ChallengeEdit>,
  now: Timestamp,
): LifecycleResult {
  const endedError = findEndedError(challenge, now);
  if (endedError) return createFailure(endedError);
  if (rule.normalize() === challenge.rule.normalize())
    return createSuccess({ ...challenge, title });

  const ruleChange = {
    attemptNumber: getLatestAttempt(challenge).number,
    changedAt: now,
    previousRule: challenge.rule,
  };
  const ruleChanges = [...challenge.ruleChanges, ruleChange];
  return createSuccess({ ...challenge, title, rule, ruleChanges });
}

export function clearCompletionNotice(challenge: Challenge): Challenge {
  return { ...challenge, isCompletionNoticePending: false };
}
