import * as v from 'valibot';
import {
  ATTEMPT_OUTCOMES,
  CATEGORIES,
  CHALLENGE_STATUSES,
  isActive,
  type Attempt,
  type Challenge,
} from '@/domain/challenge';
import { durationDaysSchema, reasonSchema, ruleSchema, titleSchema } from '@/domain/fields';
import { timestampSchema, type RecordSchema } from './recordCodec';

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const attemptSchema = v.object({
  id: v.string(),
  challengeId: v.string(),
  number: v.number(),
  startedAt: timestampSchema,
  endedAt: v.nullable(timestampSchema),
  outcome: v.picklist(ATTEMPT_OUTCOMES),
  daysReached: countSchema,
  reason: v.nullable(reasonSchema),
});

const ruleChangeSchema = v.object({
  attemptNumber: countSchema,
  changedAt: timestampSchema,
  previousRule: ruleSchema,
});

function isAttemptConsistent(challenge: Challenge, attempt: Attempt, index: number): boolean {
  const latestOutcome = isActive(challenge) ? 'running' : challenge.status;
  const expectedOutcome = index === challenge.attempts.length - 1 ? latestOutcome : 'broken';
  return (
    attempt.challengeId === challenge.id &&
    attempt.number === index + 1 &&
    attempt.outcome === expectedOutcome &&
    attempt.daysReached <= challenge.durationDays &&
    (attempt.endedAt === null) === (attempt.outcome === 'running')
  );
}

function isChallengeConsistent(challenge: Challenge): boolean {
  return (
    challenge.attempts.length > 0 &&
    challenge.attempts.every((attempt, index) => isAttemptConsistent(challenge, attempt, index)) &&
    challenge.longestStreakDays <= challenge.durationDays &&
    (challenge.endedAt === null) === isActive(challenge)
  );
}

export const challengeSchema: RecordSchema<Challenge> = v.pipe(
  v.object({
    id: v.string(),
    sequence: countSchema,
    title: titleSchema,
    category: v.picklist(CATEGORIES),
    rule: ruleSchema,
    durationDays: durationDaysSchema,
    status: v.picklist(CHALLENGE_STATUSES),
    createdAt: timestampSchema,
    endedAt: v.nullable(timestampSchema),
    longestStreakDays: countSchema,
    isCompletionNoticePending: v.boolean(),
    attempts: v.array(attemptSchema),
    ruleChanges: v.array(ruleChangeSchema),
  }),
  v.check(isChallengeConsistent),
);
