import { HOUR_MS } from '@/core/time';
import { TERMS } from '../builders';
import { startStores } from '../startStores';
import { createServices, getStateAfterRestart, getVisibleState, openApp } from './appHarness';
import { runWithRejections } from './faultInjection';
import { ACTIONS } from './fixtureActions';
import { ACTIVE_KEY, FIXTURE_VALUES, GENERAL_ENTRY_ID } from './fixtureRecords';

const STORAGE_ERROR = new Error('Injected storage fault');

it('writes a completion when it is retried after a failed write', async () => {
  const services = createServices();
  const stores = await openApp(services);
  services.storage.setCapacity(0);
  await ACTIONS['complete late'](stores, services);
  services.storage.setCapacity();

  await ACTIONS['complete late'](stores, services);

  expect(JSON.parse(services.storage.values.get(ACTIVE_KEY)).status).toBe('completed');
});

it('does not save a failed edit along with the next break', async () => {
  const services = createServices();
  const stores = await openApp(services);
  services.storage.setCapacity(0);
  await ACTIONS['edit challenge'](stores);
  services.storage.setCapacity();

  const result = await ACTIONS['break attempt'](stores);

  expect(result.value).toMatchObject({ title: 'No sugar', rule: 'Any dessert or sweet drink.' });
});

it('reports a failed start-up instead of an empty home', async () => {
  const services = createServices();

  const { result: stores } = await runWithRejections(
    services.storage,
    () => startStores(services),
    () => true,
  );

  expect(stores.challenges.getState().loadStatus).toBe('failed');
});

it('keeps the other settings when one is saved after a failed read at start-up', async () => {
  const services = createServices();
  jest.spyOn(services.storage, 'getItems').mockRejectedValueOnce(STORAGE_ERROR);
  const stores = await openApp(services);

  await stores.settings.getState().saveSettings({ theme: 'light' });

  const { settings } = await getStateAfterRestart(services);
  expect(settings).toEqual({ theme: 'light', defaultSleepMin: 30, lockEnabled: true });
});

it('keeps unreadable settings when the write that would replace them fails', async () => {
  const services = createServices({ settings: '{' });
  const stores = await openApp(services);
  services.storage.setCapacity(0);

  await ACTIONS['save settings'](stores);

  expect(services.storage.values.get('settings')).toBe('{');
});

it('keeps a draft that failed to load when its entry is opened without changes', async () => {
  const services = createServices();
  const { journal } = await startStores(services);
  // Operation 1 reads the drafts as a batch, and operation 2 retries the first of them.
  await runWithRejections(services.storage, journal.getState().loadJournal, (index) =>
    [1, 2].includes(index),
  );
  expect(journal.getState().unreadableCount).toBe(1);

  await journal.getState().discardDraft(GENERAL_ENTRY_ID);

  expect(services.storage.values.has(`draft:${GENERAL_ENTRY_ID}`)).toBe(true);
});

it('does not restore a deleted note from the draft that its save left behind', async () => {
  const services = createServices();
  const stores = await openApp(services);
  jest.spyOn(services.storage, 'removeItems').mockRejectedValueOnce(STORAGE_ERROR);
  await ACTIONS['save entry'](stores);

  await ACTIONS['delete challenge'](stores);

  expect(getVisibleState(stores).drafts).toMatchObject([{ id: GENERAL_ENTRY_ID }]);
  expect(await getStateAfterRestart(services)).toEqual(getVisibleState(stores));
});

it('keeps the card order of a challenge created while another was unreadable', async () => {
  const services = createServices({ [ACTIVE_KEY]: '{' });
  const stores = await openApp(services);
  await stores.challenges.getState().createChallenge({ ...TERMS, title: 'Walk' }, { mode: 'now' });
  services.storage.values.set(ACTIVE_KEY, FIXTURE_VALUES[ACTIVE_KEY]);
  await stores.challenges.getState().loadChallenges();
  services.clock.advanceBy(HOUR_MS);

  await ACTIONS['break attempt'](stores);

  expect(getVisibleState(stores).challenges.map(({ title }) => title)).toEqual([
    'No sugar',
    'Walk',
  ]);
});
