import { addBreak, buildChallenge, markAbandoned, START_TIME, TERMS } from '@test/builders';
import { DAY_MS, HOUR_MS } from '@/core/time';
import {
  abandonChallenge,
  applyEdit,
  breakAttempt,
  completeIfDue,
  startChallenge,
} from '../lifecycle';

function breakFirstAttempt(challenge, now) {
  const parameters = { attemptId: challenge.attempts[0].id, nextAttemptId: 'next', reason: 'Cake' };
  return breakAttempt(challenge, parameters, now);
}

describe('startChallenge', () => {
  it('completes a 1-day challenge that started 25 hours ago', () => {
    const parameters = {
      id: 'a',
      attemptId: 'b',
      sequence: 1,
      startedAt: START_TIME - 25 * HOUR_MS,
    };
    expect(startChallenge({ ...TERMS, durationDays: 1 }, parameters, START_TIME)).toMatchObject({
      status: 'completed',
      endedAt: START_TIME - HOUR_MS,
    });
  });
});

describe('completeIfDue', () => {
  const challenge = buildChallenge({ durationDays: 21 });
  const completionTime = START_TIME + 21 * DAY_MS;

  it('changes nothing one millisecond early', () => {
    expect(completeIfDue(challenge, completionTime - 1)).toBe(challenge);
  });

  it.each([21, 40])('dates a completion noticed after %i days when it happened', (days) => {
    expect(completeIfDue(challenge, START_TIME + days * DAY_MS)).toMatchObject({
      status: 'completed',
      endedAt: completionTime,
      longestStreakDays: 21,
      isCompletionNoticePending: true,
      attempts: [{ outcome: 'completed', endedAt: completionTime, daysReached: 21 }],
    });
  });
});

describe('breakAttempt', () => {
  it('archives the attempt and starts the next one now', () => {
    const now = START_TIME + 3.5 * DAY_MS;
    expect(breakFirstAttempt(buildChallenge(), now).value).toMatchObject({
      status: 'active',
      longestStreakDays: 3,
      attempts: [
        { number: 1, outcome: 'broken', endedAt: now, daysReached: 3, reason: 'Cake' },
        { number: 2, outcome: 'running', startedAt: now, endedAt: null },
      ],
    });
  });

  it('keeps a longer earlier streak', () => {
    expect(addBreak(addBreak(buildChallenge(), 9 * DAY_MS), DAY_MS).longestStreakDays).toBe(9);
  });

  it('refuses an attempt that has already ended', () => {
    const challenge = addBreak(buildChallenge(), DAY_MS);
    expect(breakFirstAttempt(challenge, START_TIME + 2 * DAY_MS).error).toBe(
      'attempt-already-ended',
    );
  });

  it('never ends an attempt before its start when the clock was set back', () => {
    const now = START_TIME - DAY_MS;
    expect(breakFirstAttempt(buildChallenge(), now).value.attempts).toMatchObject([
      { endedAt: START_TIME, daysReached: 0 },
      { startedAt: now },
    ]);
  });
});

describe('abandonChallenge', () => {
  it('ends the attempt and the challenge, and updates the longest streak', () => {
    const now = START_TIME + 5 * DAY_MS;
    expect(abandonChallenge(buildChallenge(), now).value).toMatchObject({
      status: 'abandoned',
      endedAt: now,
      longestStreakDays: 5,
      isCompletionNoticePending: false,
      attempts: [{ outcome: 'abandoned', daysReached: 5 }],
    });
  });
});

describe('applyEdit', () => {
  const challenge = addBreak(buildChallenge(), DAY_MS);
  const now = START_TIME + 2 * DAY_MS;

  it('records a rule change with its time and attempt', () => {
    expect(
      applyEdit(challenge, { title: 'No sugar', rule: 'Cake only.' }, now).value,
    ).toMatchObject({
      rule: 'Cake only.',
      ruleChanges: [{ attemptNumber: 2, changedAt: now, previousRule: 'Any dessert.' }],
    });
  });

  it('records nothing when only the title changes', () => {
    expect(applyEdit(challenge, { title: 'No sweets', rule: challenge.rule }, now).value).toEqual({
      ...challenge,
      title: 'No sweets',
    });
  });
});

describe.each([
  ['breakAttempt', breakFirstAttempt],
  ['abandonChallenge', abandonChallenge],
  ['applyEdit', (challenge, now) => applyEdit(challenge, { title: 'A', rule: 'B' }, now)],
])('%s on an ended challenge', (_name, applyAction) => {
  it('is refused from the instant of completion, even before that is stored', () => {
    expect(applyAction(buildChallenge(), START_TIME + 30 * DAY_MS).error).toBe('already-completed');
  });

  it('is refused after giving up', () => {
    expect(applyAction(markAbandoned(buildChallenge(), 0), START_TIME).error).toBe(
      'already-abandoned',
    );
  });
});
