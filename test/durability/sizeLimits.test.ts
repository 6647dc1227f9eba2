import { DAY_MS, HOUR_MS } from '@/core/time';
import { encodeRecord } from '@/data/recordCodec';
import { getFailureMessage } from '@/state/actionErrors';
import { deleteChallengeWithNotes } from '@/state/deleteChallengeWithNotes';
import { buildChallenge, buildStoredValues, createSequentialId, TERMS } from '../builders';
import { createServices, getStateAfterRestart, openApp } from './appHarness';

const TEXT_LIMIT_BYTES = 1_500_000;
const ATTEMPT_LIMIT_BYTES = 1_900_000;
const ENGLISH_REASON = 'I was tired after work and gave in. '.repeat(6).slice(0, 199) + '.';
const EMOJI_REASON = '🎂'.repeat(200);
const MAX_BREAKS_WITH_EMOJI_REASONS = 1448;
const MAX_BREAKS_WITHOUT_REASONS = 7985;

/** Returns an active challenge after `breakCount` breaks that each have `reason`. */
function buildHistory(breakCount, reason) {
  const challenge = buildChallenge();
  const [runningAttempt] = challenge.attempts;
  const brokenAttempts = Array.from({ length: breakCount }, (_, index) => {
    const startedAt = runningAttempt.startedAt - (breakCount - index) * HOUR_MS;
    const fields = { number: index + 1, startedAt, endedAt: startedAt + HOUR_MS, reason };
    return { ...runningAttempt, ...fields, id: createSequentialId(), outcome: 'broken' };
  });
  return {
    ...challenge,
    attempts: [...brokenAttempts, { ...runningAttempt, number: breakCount + 1 }],
  };
}

function countRecordBytes(challenge) {
  return Buffer.byteLength(encodeRecord(challenge));
}

let services;
let stores;

async function openChallenge(challenge) {
  services = createServices(buildStoredValues({ challenges: [challenge] }));
  stores = await openApp(services);
}

function getChallenge() {
  return stores.challenges.getState().challenges[0];
}

async function getChallengeAfterRestart() {
  return (await getStateAfterRestart(services)).challenges[0];
}

function breakAttempt(reason) {
  const { id, attempts } = getChallenge();
  return stores.challenges.getState().resetStreak(id, attempts.at(-1).id, reason);
}

function editChallenge(changes) {
  const { id, title, rule } = getChallenge();
  return stores.challenges.getState().editChallenge(id, { title, rule, ...changes });
}

it('saves the 2,000th attempt with a full-length English reason', async () => {
  await openChallenge(buildHistory(1999, ENGLISH_REASON));

  await breakAttempt(ENGLISH_REASON);

  expect((await getChallengeAfterRestart()).attempts[1999].reason).toHaveLength(200);
});

it('saves reasons up to 1.5 MB of UTF-8 and refuses the next', async () => {
  await openChallenge(buildHistory(MAX_BREAKS_WITH_EMOJI_REASONS - 1, EMOJI_REASON));

  const results = [await breakAttempt(EMOJI_REASON), await breakAttempt(EMOJI_REASON)];

  expect(results.map(({ error }) => error)).toEqual([undefined, 'text-limit-reached']);
  expect(countRecordBytes(getChallenge())).toBeLessThanOrEqual(TEXT_LIMIT_BYTES);
});

it('saves attempts up to 1.9 MB of UTF-8 and refuses the next', async () => {
  await openChallenge(buildHistory(MAX_BREAKS_WITHOUT_REASONS - 1, null));

  const results = [await breakAttempt(null), await breakAttempt(null)];

  expect(results.map(({ error }) => error)).toEqual([undefined, 'attempt-limit-reached']);
  expect(countRecordBytes(getChallenge())).toBeLessThanOrEqual(ATTEMPT_LIMIT_BYTES);
});

describe('past 1.5 MB', () => {
  beforeEach(() => openChallenge(buildHistory(MAX_BREAKS_WITH_EMOJI_REASONS + 1, EMOJI_REASON)));

  it('refuses a reason with a plain message', async () => {
    expect(getFailureMessage(await breakAttempt('Tired'))).toMatch(/no room for more reasons/);
  });

  it('refuses a rule edit and keeps the rule', async () => {
    const result = await editChallenge({ rule: 'Any sugar.' });

    expect(result.error).toBe('text-limit-reached');
    expect((await getChallengeAfterRestart()).rule).toBe(TERMS.rule);
  });

  it('saves a break without a reason', async () => {
    const attemptCount = getChallenge().attempts.length;

    await breakAttempt(null);

    expect((await getChallengeAfterRestart()).attempts.length).toBe(attemptCount + 1);
  });
});

describe('at the final limit', () => {
  beforeEach(() => openChallenge(buildHistory(MAX_BREAKS_WITHOUT_REASONS, null)));

  it('saves Give up', async () => {
    await stores.challenges.getState().giveUpChallenge(getChallenge().id);

    expect((await getChallengeAfterRestart()).status).toBe('abandoned');
  });

  it('saves a completion', async () => {
    services.clock.advanceBy(TERMS.durationDays * DAY_MS);

    await stores.challenges.getState().completeDueChallenges();

    expect(getChallenge().status).toBe('completed');
  });

  it('saves the longest title', async () => {
    const title = '🎂'.repeat(60);

    await editChallenge({ title });

    expect((await getChallengeAfterRestart()).title).toBe(title);
  });

  it('deletes the challenge', async () => {
    await deleteChallengeWithNotes(stores, getChallenge().id);

    expect(await services.storage.getAllKeys()).toEqual([]);
  });
});

describe('journal records', () => {
  // JSON escapes a control character to 6 bytes, the most that one code point can take.
  const WIDEST_CHARACTER = '\u0001';
  const content = { id: 'note', challengeId: null };

  beforeEach(() => openChallenge(buildChallenge()));

  it('reads back the largest entry', async () => {
    await stores.journal
      .getState()
      .saveEntry({ ...content, body: WIDEST_CHARACTER.repeat(10_000) });

    expect((await getStateAfterRestart(services)).entries[0].body.length).toBe(10_000);
  });

  it('reads back the largest draft', async () => {
    await stores.journal
      .getState()
      .saveDraft({ ...content, body: WIDEST_CHARACTER.repeat(100_000) });

    expect((await getStateAfterRestart(services)).drafts[0].body.length).toBe(100_000);
  });

  it('keeps the previous draft when uncounted whitespace would make it unreadable', async () => {
    const { saveDraft } = stores.journal.getState();
    await saveDraft({ ...content, body: 'A calm day.' });

    const result = await saveDraft({ ...content, body: 'A calm day.' + '\n'.repeat(1_100_000) });

    expect(result.ok).toBe(false);
    expect((await getStateAfterRestart(services)).drafts).toMatchObject([{ body: 'A calm day.' }]);
  });
});
