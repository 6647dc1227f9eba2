import { HOUR_MS } from '@/core/time';
import { eraseAllData } from '@/state/eraseAllData';
import { buildEntry, buildStoredValues } from '../builders';
import { buildSpaceWeather } from '../fakeServices';
import { startStores } from '../startStores';
import { forEachOperation } from './actionRuns';
import { createServices, getStoredValues, getVisibleState, openApp, visitSky } from './appHarness';
import { createDeferred, runUntilPause, runWithRejections } from './faultInjection';
import { ACTIONS } from './fixtureActions';

const DEFAULT_SETTINGS = { theme: 'system', defaultSleepMin: 0, lockEnabled: false };

function expectErased({ services, stores }) {
  expect(getStoredValues(services)).toEqual({});
  expect(stores.sky.getState()).toMatchObject({ weather: null, isCacheUnreadable: false });
  expect(getVisibleState(stores)).toEqual({
    challenges: [],
    entries: [],
    drafts: [],
    settings: DEFAULT_SETTINGS,
    unreadableCount: 0,
    hasLoadFailed: false,
  });
}

/** Opens Sky with an expired cache, and leaves the request pending until `finishFetch`. */
async function startFetch({ services, stores }) {
  const request = createDeferred();
  const response = createDeferred();
  services.spaceWeather.getSpaceWeather.mockImplementation(() => {
    request.resolve();
    return response.promise;
  });
  services.clock.advanceBy(HOUR_MS);
  const visit = visitSky(stores);
  await request.promise;
  return {
    finishFetch: () => {
      response.resolve(buildSpaceWeather(services.clock.getNow()));
      return visit;
    },
  };
}

// A test that fails with Sky open would leave its refresh interval running, and Jest would not exit.
beforeAll(() => jest.useFakeTimers({ advanceTimers: true }));
afterAll(() => jest.useRealTimers());

it.each(Object.keys(ACTIONS))('leaves nothing when "%s" is in flight', (actionName) =>
  forEachOperation(actionName, async ({ services, stores, runAction, operationIndex }) => {
    const { resumeAction } = await runUntilPause(services.storage, runAction, operationIndex);

    await Promise.all([eraseAllData(stores), resumeAction()]);

    expectErased({ services, stores });
  }),
);

it('leaves nothing when every action is queued before it', async () => {
  const services = createServices();
  const stores = await openApp(services);
  const { 'erase all data': eraseAction, ...otherActions } = ACTIONS;

  const results = Object.values(otherActions).map((action) => action(stores, services));
  await Promise.all([...results, eraseAction(stores)]);

  expectErased({ services, stores });
});

it.each(Object.keys(ACTIONS))('leaves nothing when "%s" starts during it', async (actionName) => {
  const services = createServices();
  const stores = await openApp(services);
  const { resumeAction } = await runUntilPause(services.storage, () => eraseAllData(stores), 1);

  await Promise.all([ACTIONS[actionName](stores, services), resumeAction()]);

  expectErased({ services, stores });
});

it('does not restore the erased settings through a save at any point of the erase', () =>
  forEachOperation('erase all data', async ({ services, stores, runAction, operationIndex }) => {
    const { resumeAction } = await runUntilPause(services.storage, runAction, operationIndex);

    const save = stores.settings.getState().saveSettings({ theme: 'system' });
    await Promise.all([save, resumeAction()]);

    expect(stores.settings.getState().settings).toEqual(DEFAULT_SETTINGS);
  }));

it('discards a fetch that started before the erase', async () => {
  const services = createServices();
  const stores = await openApp(services);
  const { finishFetch } = await startFetch({ services, stores });

  await eraseAllData(stores);
  await finishFetch();

  expectErased({ services, stores });
});

it('discards a fetch that started during the erase', async () => {
  const services = createServices();
  const stores = await openApp(services);
  const { resumeAction } = await runUntilPause(services.storage, () => eraseAllData(stores), 0);
  const { finishFetch } = await startFetch({ services, stores });

  await resumeAction();
  await finishFetch();

  expectErased({ services, stores });
});

it('cancels a journal load between two batches of entries', async () => {
  const entries = Array.from({ length: 600 }, () => buildEntry());
  const services = createServices(buildStoredValues({ entries }));
  const stores = await startStores(services);
  const firstBatch = createDeferred();
  stores.journal.subscribe((state) => state.entries.length > 0 && firstBatch.resolve());
  const load = stores.journal.getState().loadJournal();
  await firstBatch.promise;

  await Promise.all([eraseAllData(stores), load]);

  expectErased({ services, stores });
  expect(stores.journal.getState().loadStatus).toBe('idle');
});

it('shows no erased challenge when the reload after the erase fails', () =>
  forEachOperation('erase all data', async ({ services, stores, runAction, operationIndex }) => {
    const { result } = await runWithRejections(
      services.storage,
      runAction,
      (index) => index === operationIndex,
    );

    if (result.ok) expect(stores.challenges.getState().challenges).toEqual([]);
  }));
