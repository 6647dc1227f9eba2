import { forEachOperation } from './actionRuns';
import {
  getStateAfterRestart,
  getStoredValues,
  getVisibleState,
  listOrphanedEntryKeys,
  openApp,
} from './appHarness';
import { runUntilCrash, runWithRejections } from './faultInjection';
import { ACTIONS, ATOMIC_ACTIONS, DELETE_ACTIONS } from './fixtureActions';
import { FIXTURE_VALUES } from './fixtureRecords';

const FAULT_PATTERNS = {
  'one storage call fails': (index, faultIndex) => index === faultIndex,
  'two consecutive storage calls fail': (index, faultIndex) =>
    index === faultIndex || index === faultIndex + 1,
  'every storage call fails from one onwards': (index, faultIndex) => index >= faultIndex,
};

/** Each record is as before or as after the action, no note is orphaned, and the lock remains. */
function expectConsistentStorage({ services, baseline }) {
  const storedValues = getStoredValues(services);
  for (const key of Object.keys({ ...FIXTURE_VALUES, ...storedValues })) {
    expect([FIXTURE_VALUES[key], baseline.storedValues[key]]).toContain(storedValues[key]);
  }
  expect(listOrphanedEntryKeys(services)).toEqual([]);
  if (Object.keys(storedValues).length > 0) expect(storedValues).toHaveProperty('settings');
}

// A crash during a visit to Sky leaves its refresh interval running.
beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

describe.each(Object.entries(FAULT_PATTERNS))('when %s', (_, isFaulty) => {
  function forEachFault(actionName, checkRun) {
    return forEachOperation(actionName, async (run) => {
      const { result } = await runWithRejections(run.services.storage, run.runAction, (index) =>
        isFaulty(index, run.operationIndex),
      );
      await checkRun({ ...run, result });
    });
  }

  it.each(Object.keys(ACTIONS))('"%s" leaves storage consistent', (actionName) =>
    forEachFault(actionName, expectConsistentStorage),
  );

  it.each(Object.keys(ACTIONS))('"%s" shows what a restart shows, or an error', (actionName) =>
    forEachFault(actionName, async ({ services, stores }) => {
      const { loadStatus, loadJournal } = stores.journal.getState();
      if (loadStatus === 'idle') await loadJournal();
      const state = getVisibleState(stores);
      const { hasUnsavedCompletion } = stores.challenges.getState();
      if (state.hasLoadFailed || state.unreadableCount > 0 || hasUnsavedCompletion) return;

      expect(state).toEqual(await getStateAfterRestart(services));
    }),
  );

  it.each(Object.keys({ ...ATOMIC_ACTIONS, ...DELETE_ACTIONS }))(
    '"%s" survives a restart if it reports success',
    (actionName) =>
      forEachFault(actionName, async ({ services, result, baseline }) => {
        if (result.ok) expect(await getStateAfterRestart(services)).toEqual(baseline.visibleState);
      }),
  );

  it.each(Object.keys(ATOMIC_ACTIONS))('"%s" changes nothing if it reports failure', (actionName) =>
    forEachFault(actionName, ({ services, result }) => {
      if (!result.ok) expect(getStoredValues(services)).toEqual(FIXTURE_VALUES);
    }),
  );

  it.each(Object.keys(ACTIONS))('"%s" can be retried without a restart', (actionName) =>
    forEachFault(actionName, async ({ services, stores, runAction, result, baseline }) => {
      if (result?.ok) return;

      const retryResult = await runAction();
      const { loadStatus, loadJournal } = stores.journal.getState();
      if (loadStatus === 'failed') await loadJournal();

      expect(retryResult?.error).toBeUndefined();
      expect(getVisibleState(stores)).toEqual(baseline.visibleState);
      expect(await getStateAfterRestart(services)).toEqual(baseline.visibleState);
    }),
  );
});

describe('when the process is killed at a storage call', () => {
  function forEachCrash(actionName, checkRun) {
    return forEachOperation(actionName, async (run) => {
      await runUntilCrash(run.services.storage, run.runAction, run.operationIndex);
      await checkRun(run);
    });
  }

  it.each(Object.keys(ACTIONS))('"%s" leaves storage consistent', (actionName) =>
    forEachCrash(actionName, expectConsistentStorage),
  );

  it.each(Object.keys(ACTIONS))('"%s" applies once if repeated after the restart', (actionName) =>
    forEachCrash(actionName, async ({ services, runAction, baseline }) => {
      await runAction(await openApp(services));

      expect(await getStateAfterRestart(services)).toEqual(baseline.visibleState);
    }),
  );
});
