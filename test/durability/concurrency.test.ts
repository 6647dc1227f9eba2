import { DAY_MS } from '@/core/time';
import {
  createServices,
  getStateAfterRestart,
  getStoredValues,
  getVisibleState,
  listOrphanedEntryKeys,
  openApp,
} from './appHarness';
import { ACTIONS, ATOMIC_ACTIONS } from './fixtureActions';
import { LINKED_ENTRY_ID } from './fixtureRecords';

describe('two actions started together', () => {
  const actionNames = [
    ...Object.keys(ATOMIC_ACTIONS),
    'delete entry',
    'delete challenge',
    'complete late',
    'load journal',
  ];

  describe.each(actionNames)('"%s"', (firstName) => {
    it.each(actionNames)('with "%s" shows what a restart shows', async (secondName) => {
      const services = createServices();
      const stores = await openApp(services);

      await Promise.all([firstName, secondName].map((name) => ACTIONS[name](stores, services)));

      expect(getVisibleState(stores)).toEqual(await getStateAfterRestart(services));
    });
  });

  it('removes a draft that is discarded while its first write is in flight', async () => {
    const services = createServices({});
    const { saveDraft, discardDraft } = (await openApp(services)).journal.getState();

    await Promise.all([
      saveDraft({ id: 'new', challengeId: null, body: 'A' }),
      discardDraft('new'),
    ]);

    expect(getStoredValues(services)).toEqual({});
  });
});

describe('a stale second instance on the same storage', () => {
  let services;
  let currentStores;
  let staleStores;

  beforeEach(async () => {
    services = createServices();
    currentStores = await openApp(services);
    staleStores = await openApp(services);
  });

  describe.each([
    ['break attempt', 'break attempt', 'attempt-already-ended'],
    ['give up', 'break attempt', 'already-abandoned'],
    ['give up', 'edit challenge', 'already-abandoned'],
    ['complete late', 'give up', 'already-completed'],
    ['delete challenge', 'break attempt', 'not-found'],
    ['delete challenge', 'edit challenge', 'not-found'],
    ['erase all data', 'give up', 'not-found'],
    ['create challenge', 'create challenge', 'duplicate-title'],
  ])('after "%s", running "%s"', (currentAction, staleAction, expectedError) => {
    beforeEach(() => ACTIONS[currentAction](currentStores, services));

    it(`fails with ${expectedError} and writes nothing`, async () => {
      const expectedValues = getStoredValues(services);

      const result = await ACTIONS[staleAction](staleStores);

      expect(result).toEqual({ ok: false, error: expectedError });
      expect(getStoredValues(services)).toEqual(expectedValues);
    });

    it('reloads the challenges', async () => {
      await ACTIONS[staleAction](staleStores);

      expect(getVisibleState(staleStores).challenges).toEqual(
        getVisibleState(currentStores).challenges,
      );
    });
  });

  it('does not restore a broken attempt through an edit', async () => {
    const broken = await ACTIONS['break attempt'](currentStores);

    const edited = await ACTIONS['edit challenge'](staleStores);

    expect(edited.value.attempts).toEqual(broken.value.attempts);
  });

  it('does not complete an attempt that was broken', async () => {
    const broken = await ACTIONS['break attempt'](currentStores);
    services.clock.advanceBy(10 * DAY_MS);

    await staleStores.challenges.getState().completeDueChallenges();

    expect((await getStateAfterRestart(services)).challenges[0]).toEqual(broken.value);
  });

  it('saves a note for a deleted challenge as General', async () => {
    await ACTIONS['delete challenge'](currentStores);

    const result = await ACTIONS['save entry'](staleStores);

    expect(result.value.challengeId).toBeNull();
  });

  it('deletes the notes that it has not loaded along with their challenge', async () => {
    await ACTIONS['save entry'](currentStores);

    await ACTIONS['delete challenge'](staleStores);

    expect(listOrphanedEntryKeys(services)).toEqual([]);
  });

  it('does not save the same draft as a second entry', async () => {
    await ACTIONS['save entry'](currentStores);
    const expectedKeys = await services.storage.getAllKeys();
    services.clock.advanceBy(1);

    await ACTIONS['save entry'](staleStores);

    expect(await services.storage.getAllKeys()).toEqual(expectedKeys);
  });

  it('does not discard a draft that it has never shown', async () => {
    await ACTIONS['create draft'](currentStores);

    await staleStores.journal.getState().discardDraft(LINKED_ENTRY_ID);

    expect(services.storage.values.has(`draft:${LINKED_ENTRY_ID}`)).toBe(true);
  });

  it('keeps the settings that it does not change', async () => {
    await currentStores.settings.getState().saveSettings({ defaultSleepMin: 90 });

    await staleStores.settings.getState().saveSettings({ theme: 'light' });

    const { settings } = await getStateAfterRestart(services);
    expect(settings).toEqual({ theme: 'light', defaultSleepMin: 90, lockEnabled: true });
  });
});
