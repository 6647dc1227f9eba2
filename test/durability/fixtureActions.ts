import { DAY_MS, HOUR_MS } from '@/core/time';
import { deleteChallengeWithNotes } from '@/state/deleteChallengeWithNotes';
import { eraseAllData } from '@/state/eraseAllData';
import { startApp } from '@/state/startApp';
import { TERMS } from '../builders';
import { visitSky } from './appHarness';
import {
  ACTIVE_ID,
  FIXTURE_TIME,
  GENERAL_ENTRY_ID,
  LINKED_ENTRY_ID,
  NEW_DRAFT_ID,
  NOTICE_PENDING_ID,
  RUNNING_ATTEMPT_ID,
} from './fixtureRecords';

const TIME_AFTER_COMPLETION = FIXTURE_TIME + 10 * DAY_MS;

/** Actions on the fixture that change one record and return a Result. */
export const ATOMIC_ACTIONS = {
  'create challenge': ({ challenges }) =>
    challenges.getState().createChallenge({ ...TERMS, title: 'No coffee' }, { mode: 'now' }),
  'edit challenge': ({ challenges }) =>
    challenges.getState().editChallenge(ACTIVE_ID, { title: 'No sweets', rule: 'Any sugar.' }),
  'break attempt': ({ challenges }) =>
    challenges.getState().resetStreak(ACTIVE_ID, RUNNING_ATTEMPT_ID, 'A party'),
  'give up': ({ challenges }) => challenges.getState().giveUpChallenge(ACTIVE_ID),
  'dismiss notice': ({ challenges }) =>
    challenges.getState().dismissCompletionNotice(NOTICE_PENDING_ID),
  'save entry': ({ journal }) =>
    journal
      .getState()
      .saveEntry({ id: NEW_DRAFT_ID, challengeId: ACTIVE_ID, body: 'Almost there, and' }),
  'edit entry': ({ journal }) =>
    journal.getState().saveEntry({ id: LINKED_ENTRY_ID, challengeId: null, body: 'Had fruit.' }),
  'create draft': ({ journal }) =>
    journal.getState().saveDraft({ id: LINKED_ENTRY_ID, challengeId: null, body: 'Had' }),
  'update draft': ({ journal }) =>
    journal.getState().saveDraft({ id: NEW_DRAFT_ID, challengeId: ACTIVE_ID, body: 'Two days' }),
  'discard draft': ({ journal }) => journal.getState().discardDraft(NEW_DRAFT_ID),
  'save settings': ({ settings }) => settings.getState().saveSettings({ theme: 'light' }),
};

/** Actions on the fixture that remove several records and return a Result. */
export const DELETE_ACTIONS = {
  'delete entry': ({ journal }) => journal.getState().deleteEntry(GENERAL_ENTRY_ID),
  'delete challenge': (stores) => deleteChallengeWithNotes(stores, ACTIVE_ID),
  'erase all data': (stores) => eraseAllData(stores),
};

/** Actions that report a failure through their store and return nothing. */
const BACKGROUND_ACTIONS = {
  'complete late': ({ challenges }, { clock }) => {
    clock.setNow(TIME_AFTER_COMPLETION);
    return challenges.getState().completeDueChallenges();
  },
  'start app': (stores) => startApp(stores),
  'start app after a completion': (stores, { clock }) => {
    clock.setNow(TIME_AFTER_COMPLETION);
    return startApp(stores);
  },
  'load journal': ({ journal }) => journal.getState().loadJournal(),
  'refresh sky cache': (stores, { clock }) => {
    clock.setNow(FIXTURE_TIME + HOUR_MS);
    return visitSky(stores);
  },
};

/** Each action takes the stores and the services. */
export const ACTIONS = { ...ATOMIC_ACTIONS, ...DELETE_ACTIONS, ...BACKGROUND_ACTIONS };
