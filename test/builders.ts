import type { Timestamp } from '@/core/time';
import { getChallengeKey, getEntryKey } from '@/data/keys';
import { encodeRecord } from '@/data/recordCodec';
import { getLatestAttempt, type Challenge, type ChallengeTerms } from '@/domain/challenge';
import type { JournalEntry } from '@/domain/journal';
import {
  abandonChallenge,
  applyEdit,
  breakAttempt,
  clearCompletionNotice,
  completeIfDue,
  startChallenge,
  type LifecycleResult,
} from '@/domain/lifecycle';

export interface Records {
  challenges?: Challenge[];
  entries?: JournalEntry[];
}

/** Friday 8 January 2027, 12:00 in New York. */
export const START_TIME = Date.parse('2027-01-08T17:00:00.000Z');

export const TERMS: ChallengeTerms = {
  title: 'No sugar',
  category: 'quit',
  rule: 'Any dessert.',
  durationDays: 30,
};

let idCount = 0;

/** Returns a unique id of UUID length, so that record sizes match production. */
export function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

function unwrapResult(result: LifecycleResult): Challenge {
  if (!result.ok) throw new Error(`Lifecycle change failed with error "${result.error}"`);
  return result.value;
}

export function buildChallenge({
  startedAt = START_TIME,
  ...terms
}: Partial<ChallengeTerms> & { startedAt?: Timestamp } = {}): Challenge {
  const ids = { id: createSequentialId(), attemptId: createSequentialId() };
  return startChallenge(
    { ...TERMS, ...terms },
    { ...ids, sequence: idCount, startedAt },
    startedAt,
  );
}

/** Breaks the running attempt `elapsedMs` after its start. */
export function addBreak(
  challenge: Challenge,
  elapsedMs: number,
  reason: string | null = null,
): Challenge {
  const { id: attemptId, startedAt } = getLatestAttempt(challenge);
  const parameters = { attemptId, nextAttemptId: createSequentialId(), reason };
  return unwrapResult(breakAttempt(challenge, parameters, startedAt + elapsedMs));
}

/** Changes the rule `elapsedMs` after the running attempt's start. */
export function addRuleChange(challenge: Challenge, elapsedMs: number, rule: string): Challenge {
  const changedAt = getLatestAttempt(challenge).startedAt + elapsedMs;
  return unwrapResult(applyEdit(challenge, { title: challenge.title, rule }, changedAt));
}

/** Gives up `elapsedMs` after the running attempt's start. */
export function markAbandoned(challenge: Challenge, elapsedMs: number): Challenge {
  return unwrapResult(
    abandonChallenge(challenge, getLatestAttempt(challenge).startedAt + elapsedMs),
  );
}

/** Completes the challenge and dismisses its notice. */
export function markCompleted(challenge: Challenge): Challenge {
  return clearCompletionNotice(completeIfDue(challenge, Infinity));
}

export function buildEntry({
  createdAt = START_TIME,
  ...fields
}: Partial<JournalEntry> = {}): JournalEntry {
  const defaults = { id: createSequentialId(), challengeId: null, body: 'A calm day.' };
  return { ...defaults, createdAt, updatedAt: createdAt, ...fields };
}

/** Returns the key-value pairs that the app stores for these records. */
export function buildStoredValues({
  challenges = [],
  entries = [],
}: Records): Record<string, string> {
  return Object.fromEntries([
    ...challenges.map((challenge) => [getChallengeKey(challenge.id), encodeRecord(challenge)]),
    ...entries.map((entry) => [getEntryKey(entry), encodeRecord(entry)]),
  ]);
}
