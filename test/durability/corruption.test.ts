import {
  createServices,
  getStateAfterRestart,
  getStoredValues,
  getVisibleState,
  openApp,
  visitSky,
} from './appHarness';
import { CORRUPTIONS } from './corruptions';
import { ACTIONS } from './fixtureActions';
import { EXPECTED_CHALLENGES, EXPECTED_DRAFTS, EXPECTED_ENTRIES } from './fixtureExpectations';
import { ACTIVE_KEY, FIXTURE_VALUES, LINKED_ENTRY_KEY, NEW_DRAFT_KEY } from './fixtureRecords';

const INTACT_STATE = {
  challenges: EXPECTED_CHALLENGES,
  entries: EXPECTED_ENTRIES,
  drafts: EXPECTED_DRAFTS,
  challengesStatus: 'ready',
  journalStatus: 'ready',
  settingsStatus: 'ready',
  unreadableChallengeCount: 0,
  unreadableJournalCount: 0,
  isLockEnabled: true,
  isCacheUnreadable: false,
};

/** `expectedChanges` is how the state differs from INTACT_STATE when the record is unreadable. */
const RECORDS = [
  {
    kind: 'challenge',
    key: ACTIVE_KEY,
    expectedChanges: { challenges: EXPECTED_CHALLENGES.slice(1), unreadableChallengeCount: 1 },
  },
  {
    kind: 'entry',
    key: LINKED_ENTRY_KEY,
    expectedChanges: { entries: EXPECTED_ENTRIES.slice(0, -1), unreadableJournalCount: 1 },
  },
  {
    kind: 'draft',
    key: NEW_DRAFT_KEY,
    expectedChanges: { drafts: EXPECTED_DRAFTS.slice(1), unreadableJournalCount: 1 },
  },
  { kind: 'settings', key: 'settings', expectedChanges: { settingsStatus: 'unreadable' } },
  { kind: 'sky cache', key: 'space-weather', expectedChanges: { isCacheUnreadable: true } },
];

/** The actions, other than the erase, whose purpose is to replace or remove the record. */
const REPLACING_ACTIONS = {
  challenge: 'delete challenge',
  settings: 'save settings',
  'sky cache': 'refresh sky cache',
};

function getLoadedState(stores) {
  const { challenges, entries, drafts, settings } = getVisibleState(stores);
  return {
    challenges,
    entries,
    drafts,
    challengesStatus: stores.challenges.getState().loadStatus,
    journalStatus: stores.journal.getState().loadStatus,
    settingsStatus: stores.settings.getState().loadStatus,
    unreadableChallengeCount: stores.challenges.getState().unreadableCount,
    unreadableJournalCount: stores.journal.getState().unreadableCount,
    isLockEnabled: settings.lockEnabled,
    isCacheUnreadable: stores.sky.getState().isCacheUnreadable,
  };
}

async function openWithValue(key, value) {
  const services = createServices({ ...FIXTURE_VALUES, [key]: value });
  return { services, stores: await openApp(services) };
}

describe.each(RECORDS)('the $kind record', ({ kind, key, expectedChanges }) => {
  describe.each(Object.entries(CORRUPTIONS))('when it is %s', (_, listVariants) => {
    const variants = listVariants(FIXTURE_VALUES[key]);

    it('is reported and left in storage while the other records open', async () => {
      for (const variant of variants) {
        const { services, stores } = await openWithValue(key, variant);
        services.network.setOffline(true);
        await visitSky(stores);

        expect(getLoadedState(stores)).toEqual({ ...INTACT_STATE, ...expectedChanges });
        expect(getStoredValues(services)).toEqual({ ...FIXTURE_VALUES, [key]: variant });
      }
    });

    it('keeps its bytes through further actions', async () => {
      const excludedNames = ['erase all data', REPLACING_ACTIONS[kind]];
      const actionNames = Object.keys(ACTIONS).filter((name) => !excludedNames.includes(name));
      const destructiveNames = [];

      for (const name of actionNames) {
        const { services, stores } = await openWithValue(key, variants.at(-1));
        await ACTIONS[name](stores, services);
        if (services.storage.values.get(key) !== variants.at(-1)) destructiveNames.push(name);
      }

      expect(destructiveNames).toEqual([]);
    });

    it('is removed by an erase', async () => {
      const { services, stores } = await openWithValue(key, variants.at(-1));

      await ACTIONS['erase all data'](stores);

      expect(await services.storage.getAllKeys()).toEqual([]);
    });
  });
});

describe.each(Object.entries(CORRUPTIONS))(
  'recovery from a record that is %s',
  (_, listVariants) => {
    function openWithCorruptKey(key) {
      return openWithValue(key, listVariants(FIXTURE_VALUES[key]).at(-1));
    }

    it('saves the settings afresh, with the lock on', async () => {
      const { services, stores } = await openWithCorruptKey('settings');

      await ACTIONS['save settings'](stores);

      const { settings } = await getStateAfterRestart(services);
      expect(settings).toEqual({ theme: 'light', defaultSleepMin: 0, lockEnabled: true });
    });

    it('replaces the sky cache at the next fetch', async () => {
      const { services, stores } = await openWithCorruptKey('space-weather');

      await visitSky(stores);

      expect(JSON.parse(services.storage.values.get('space-weather')).kp).toBe(2.33);
    });

    it('deletes a challenge although one of its notes is unreadable', async () => {
      const { services, stores } = await openWithCorruptKey(LINKED_ENTRY_KEY);

      await ACTIONS['delete challenge'](stores);

      expect(services.storage.values.has(ACTIVE_KEY)).toBe(false);
    });
  },
);

it.each([
  ['no attempts', { attempts: [] }],
  ['a gap in its attempts', { attempts: JSON.parse(FIXTURE_VALUES[ACTIVE_KEY]).attempts.slice(1) }],
  ['no running attempt', { attempts: JSON.parse(FIXTURE_VALUES[ACTIVE_KEY]).attempts.slice(0, 2) }],
  ['a streak over its duration', { longestStreakDays: 31 }],
  ['a negative streak', { longestStreakDays: -1 }],
  ['an invalid date', { createdAt: '2026-13-45T08:00:00.000Z' }],
])('reports a challenge with %s as unreadable', async (_, fields) => {
  const record = { ...JSON.parse(FIXTURE_VALUES[ACTIVE_KEY]), ...fields };

  const { stores } = await openWithValue(ACTIVE_KEY, JSON.stringify(record));

  expect(stores.challenges.getState().unreadableCount).toBe(1);
});

it.each([
  ['break attempt', ACTIVE_KEY],
  ['edit challenge', ACTIVE_KEY],
  ['give up', ACTIVE_KEY],
  ['complete late', ACTIVE_KEY],
  ['edit entry', LINKED_ENTRY_KEY],
  ['delete challenge', LINKED_ENTRY_KEY],
  ['update draft', NEW_DRAFT_KEY],
  ['discard draft', NEW_DRAFT_KEY],
])('"%s" leaves a record that became unreadable after it was loaded', async (actionName, key) => {
  const services = createServices();
  const stores = await openApp(services);
  const truncatedValue = FIXTURE_VALUES[key].slice(0, -2);
  services.storage.values.set(key, truncatedValue);

  await ACTIONS[actionName](stores, services);

  expect(services.storage.values.get(key)).toBe(truncatedValue);
});
