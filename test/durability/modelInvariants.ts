import assert from 'node:assert/strict';
import { getCurrentDay, getLongestStreak, getStreakDays } from '@/domain/streak';
import { listDayCounts } from './model';

// These checks run after every step. They use node:assert because it is much faster than expect.

function indexById(items) {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

function summarizeChallenge(challenge, now) {
  const { id, title, category, rule, durationDays, attempts, ruleChanges } = challenge;
  return {
    id,
    title,
    category,
    rule,
    durationDays,
    ruleChanges,
    hasNotice: challenge.isCompletionNoticePending,
    attempts: attempts.map(({ startedAt, endedAt, outcome, reason }) => ({
      startedAt,
      endedAt,
      outcome,
      reason,
    })),
    status: challenge.status,
    endedAt: challenge.endedAt,
    dayCounts: attempts.map(({ outcome, daysReached }) =>
      outcome === 'running' ? getStreakDays(challenge, now) : daysReached,
    ),
    longestStreak: getLongestStreak(challenge, now),
  };
}

function summarizeModelChallenge(model, challenge) {
  const { outcome, endedAt } = challenge.attempts.at(-1);
  const status = outcome === 'running' ? 'active' : outcome;
  const dayCounts = listDayCounts(model, challenge);
  return { ...challenge, status, endedAt, dayCounts, longestStreak: Math.max(...dayCounts) };
}

export function assertMatchesModel(state, model) {
  assert.deepEqual(
    state.challenges.map((challenge) => summarizeChallenge(challenge, model.now)),
    model.challenges.map((challenge) => summarizeModelChallenge(model, challenge)),
  );
  assert.deepEqual(indexById(state.entries), model.entries);
  assert.deepEqual(indexById(state.drafts), model.drafts);
  assert.deepEqual(
    state.entries.map(({ createdAt }) => createdAt),
    Object.values(model.entries)
      .map(({ createdAt }) => createdAt)
      .sort((first, second) => second - first),
  );
  assert.equal(state.settings.theme, model.theme);
  assert.equal(state.unreadableCount, 0);
  assert.equal(state.hasLoadFailed, false);
}

export function assertAttemptsAreValid({ status, attempts }) {
  const runningAttempts = attempts.filter(({ outcome }) => outcome === 'running');
  assert.equal(runningAttempts.length, status === 'active' ? 1 : 0);
  attempts.forEach(({ number, startedAt, endedAt }, index) => {
    assert.equal(number, index + 1);
    assert.ok((endedAt ?? startedAt) >= startedAt, `endedAt ${endedAt} < startedAt ${startedAt}`);
  });
}

export function assertCountsAreInRange(challenge, now) {
  const { attempts, durationDays, longestStreakDays } = challenge;
  const counts = [
    getStreakDays(challenge, now),
    getCurrentDay(challenge, now),
    longestStreakDays,
    ...attempts.map(({ daysReached }) => daysReached),
  ];
  for (const count of counts) {
    assert.ok(count >= 0 && count <= durationDays, `count ${count} is not 0–${durationDays}`);
  }
}

/** `endedAttempts` maps each attempt's id to its JSON when it was first seen ended. */
export function assertEndedAttemptsAreUnchanged({ attempts }, endedAttempts) {
  for (const attempt of attempts) {
    const json = JSON.stringify(attempt);
    assert.equal(json, endedAttempts.get(attempt.id) ?? json);
    if (attempt.outcome !== 'running') endedAttempts.set(attempt.id, json);
  }
}
