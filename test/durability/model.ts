// A reference implementation of the product's rules. It must not import from src/.

export const MODEL_DAY_MS = 86_400_000;

export function createModel(now) {
  return { now, theme: 'system', challenges: [], entries: {}, drafts: {} };
}

export function copyModel(model) {
  return JSON.parse(JSON.stringify(model));
}

function createAttempt(startedAt) {
  return { startedAt, endedAt: null, outcome: 'running', reason: null };
}

function getDeadline({ attempts, durationDays }) {
  return attempts.at(-1).startedAt + durationDays * MODEL_DAY_MS;
}

/** Returns the outcome of the latest attempt at `now`, whether or not the app has noticed it. */
function getOutcome(challenge, now) {
  const { outcome } = challenge.attempts.at(-1);
  return outcome === 'running' && now >= getDeadline(challenge) ? 'completed' : outcome;
}

function endAttempt(challenge, outcome, timestamp, reason = null) {
  const attempt = challenge.attempts.at(-1);
  Object.assign(attempt, { outcome, reason, endedAt: Math.max(timestamp, attempt.startedAt) });
}

function completeIfDue(challenge, now) {
  if (getOutcome(challenge, now) === challenge.attempts.at(-1).outcome) return;
  endAttempt(challenge, 'completed', getDeadline(challenge));
  challenge.hasNotice = true;
}

function normalizeTitle(title) {
  return title.toLowerCase().split(/ +/).join(' ');
}

export function completeDueChallenges(model) {
  model.challenges.forEach((challenge) => completeIfDue(challenge, model.now));
}

export function findTitleError(model, title, editedChallenge = null) {
  const isTaken = model.challenges
    .filter((other) => other !== editedChallenge && getOutcome(other, model.now) === 'running')
    .some((other) => normalizeTitle(other.title) === normalizeTitle(title));
  return isTaken ? 'duplicate-title' : undefined;
}

export function findEndedError(model, challenge) {
  const outcome = getOutcome(challenge, model.now);
  return outcome === 'running' ? undefined : `already-${outcome}`;
}

export function addChallenge(model, id, terms, daysAgo) {
  const attempts = [createAttempt(model.now - daysAgo * MODEL_DAY_MS)];
  const challenge = { id, ...terms, attempts, ruleChanges: [], hasNotice: false };
  completeIfDue(challenge, model.now);
  model.challenges.push(challenge);
}

export function editChallenge(model, challenge, { title, rule }) {
  if (rule !== challenge.rule) {
    const attemptNumber = challenge.attempts.length;
    challenge.ruleChanges.push({
      attemptNumber,
      changedAt: model.now,
      previousRule: challenge.rule,
    });
  }
  Object.assign(challenge, { title, rule });
}

export function breakAttempt(model, challenge, reason) {
  endAttempt(challenge, 'broken', model.now, reason);
  challenge.attempts.push(createAttempt(model.now));
}

export function abandonChallenge(model, challenge) {
  endAttempt(challenge, 'abandoned', model.now);
}

export function deleteChallenge(model, challenge) {
  model.challenges = model.challenges.filter((other) => other !== challenge);
  for (const entry of Object.values(model.entries)) {
    if (entry.challengeId === challenge.id) delete model.entries[entry.id];
  }
  for (const draft of Object.values(model.drafts)) {
    if (draft.challengeId === challenge.id) draft.challengeId = null;
  }
}

export function saveEntry(model, content) {
  const createdAt = model.entries[content.id]?.createdAt ?? model.now;
  model.entries[content.id] = { ...content, createdAt, updatedAt: model.now };
  delete model.drafts[content.id];
}

/** Returns the whole days kept in each attempt, including the running one. */
export function listDayCounts(model, { attempts, durationDays }) {
  return attempts.map(({ startedAt, endedAt }) => {
    const dayCount = Math.floor(((endedAt ?? model.now) - startedAt) / MODEL_DAY_MS);
    return Math.max(0, Math.min(dayCount, durationDays));
  });
}
