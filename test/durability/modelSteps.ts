import { deleteChallengeWithNotes } from '@/state/deleteChallengeWithNotes';
import { eraseAllData } from '@/state/eraseAllData';
import { openApp } from './appHarness';
import * as rules from './model';

function pickItem(items, index) {
  return items[index % items.length];
}

/** Checks the app's `result`, and calls `updateModel` if the model accepts the action. */
function applyResult(model, result, expectedError, updateModel) {
  expect(result.error).toBe(expectedError);
  // A refusal reloads the challenges, which records any completion that is due.
  if (expectedError) rules.completeDueChallenges(model);
  else updateModel();
}

function expectSuccess(result) {
  expect(result.error).toBeUndefined();
}

/** Resolves the step's `index` to one of the model's challenges, and skips the step if it has none. */
function requireChallenge(runStep) {
  return async (context, { index, ...parameters }) => {
    const challenge = pickItem(context.model.challenges, index);
    if (challenge) await runStep(context, { challenge, ...parameters });
  };
}

function buildContent(model, { entryId, linkIndex, body }) {
  const challengeId = pickItem([null, ...model.challenges.map(({ id }) => id)], linkIndex);
  return { id: entryId, challengeId, body };
}

/** Each step applies one action to both the app and the model in `context`. */
export const STEPS = {
  createChallenge: async ({ model, stores }, { daysAgo, ...terms }) => {
    const start = daysAgo === 0 ? { mode: 'now' } : { mode: 'earlier', daysAgo, timeText: '' };
    const result = await stores.challenges.getState().createChallenge(terms, start);
    applyResult(model, result, rules.findTitleError(model, terms.title), () =>
      rules.addChallenge(model, result.value.id, terms, daysAgo),
    );
  },

  editChallenge: requireChallenge(async ({ model, stores }, { challenge, ...edit }) => {
    const result = await stores.challenges.getState().editChallenge(challenge.id, edit);
    const error =
      rules.findTitleError(model, edit.title, challenge) ?? rules.findEndedError(model, challenge);
    applyResult(model, result, error, () => rules.editChallenge(model, challenge, edit));
  }),

  breakAttempt: requireChallenge(async ({ model, stores }, { challenge, reason, isRepeat }) => {
    const { challenges, resetStreak } = stores.challenges.getState();
    const { attempts } = challenges.find(({ id }) => id === challenge.id);
    const isStale = isRepeat && challenge.attempts.length > 1;
    const result = await resetStreak(challenge.id, attempts.at(isStale ? -2 : -1).id, reason);
    const error =
      rules.findEndedError(model, challenge) ?? (isStale ? 'attempt-already-ended' : undefined);
    applyResult(model, result, error, () => rules.breakAttempt(model, challenge, reason));
  }),

  giveUpChallenge: requireChallenge(async ({ model, stores }, { challenge }) => {
    const result = await stores.challenges.getState().giveUpChallenge(challenge.id);
    applyResult(model, result, rules.findEndedError(model, challenge), () =>
      rules.abandonChallenge(model, challenge),
    );
  }),

  dismissNotice: requireChallenge(async ({ stores }, { challenge }) => {
    expectSuccess(await stores.challenges.getState().dismissCompletionNotice(challenge.id));
    challenge.hasNotice = false;
  }),

  deleteChallenge: requireChallenge(async ({ model, stores }, { challenge }) => {
    expectSuccess(await deleteChallengeWithNotes(stores, challenge.id));
    rules.deleteChallenge(model, challenge);
  }),

  checkCompletions: async ({ model, stores }) => {
    await stores.challenges.getState().completeDueChallenges();
    rules.completeDueChallenges(model);
  },

  saveEntry: async ({ model, stores }, parameters) => {
    const content = buildContent(model, parameters);
    expectSuccess(await stores.journal.getState().saveEntry(content));
    rules.saveEntry(model, content);
  },

  deleteEntry: async ({ model, stores }, { entryId }) => {
    expectSuccess(await stores.journal.getState().deleteEntry(entryId));
    delete model.entries[entryId];
    delete model.drafts[entryId];
  },

  saveDraft: async ({ model, stores }, parameters) => {
    const content = buildContent(model, parameters);
    expectSuccess(await stores.journal.getState().saveDraft(content));
    model.drafts[content.id] = { ...content, updatedAt: model.now };
  },

  discardDraft: async ({ model, stores }, { entryId }) => {
    expectSuccess(await stores.journal.getState().discardDraft(entryId));
    delete model.drafts[entryId];
  },

  saveTheme: async ({ model, stores }, { theme }) => {
    expectSuccess(await stores.settings.getState().saveSettings({ theme }));
    model.theme = theme;
  },

  eraseData: async ({ model, stores }) => {
    expectSuccess(await eraseAllData(stores));
    await stores.journal.getState().loadJournal();
    Object.assign(model, rules.createModel(model.now));
  },

  restartApp: async (context) => {
    context.stores = await openApp(context.services);
    rules.completeDueChallenges(context.model);
  },

  moveClock: ({ model, services }, { dayCount, offsetMs }) => {
    model.now += dayCount * rules.MODEL_DAY_MS + offsetMs;
    services.clock.setNow(model.now);
  },
};
