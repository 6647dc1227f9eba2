import { getFailureMessage } from '@/state/actionErrors';
import { createServices, getStoredValues, getVisibleState, openApp } from './appHarness';
import { ACTIONS, ATOMIC_ACTIONS, DELETE_ACTIONS } from './fixtureActions';
import { FIXTURE_VALUES } from './fixtureRecords';

const REMOVAL_NAMES = [...Object.keys(DELETE_ACTIONS), 'discard draft'];
const WRITE_NAMES = Object.keys(ATOMIC_ACTIONS).filter((name) => !REMOVAL_NAMES.includes(name));

let services;
let stores;

beforeEach(async () => {
  services = createServices();
  services.storage.setCapacity(0);
  stores = await openApp(services);
});

it.each(WRITE_NAMES)('"%s" shows an error and changes nothing', async (actionName) => {
  const expectedState = getVisibleState(stores);

  const result = await ACTIONS[actionName](stores);

  expect(getFailureMessage(result)).toMatch(/Storage may be full/);
  expect(getVisibleState(stores)).toEqual(expectedState);
  expect(getStoredValues(services)).toEqual(FIXTURE_VALUES);
});

it.each(WRITE_NAMES)(
  '"%s" does not appear saved when storage is read again',
  async (actionName) => {
    const expectedState = getVisibleState(stores);

    await ACTIONS[actionName](stores);

    expect(getVisibleState(await openApp(services))).toEqual(expectedState);
  },
);

it.each(REMOVAL_NAMES)('"%s" succeeds and frees space', async (actionName) => {
  const usedBytes = services.storage.countUsedBytes();

  const result = await ACTIONS[actionName](stores);

  expect(result.ok).toBe(true);
  expect(services.storage.countUsedBytes()).toBeLessThan(usedBytes);
});

it('opens and reports a completion that it cannot save', async () => {
  await ACTIONS['start app after a completion'](stores, services);

  expect(stores.challenges.getState()).toMatchObject({
    loadStatus: 'ready',
    hasUnsavedCompletion: true,
  });
});

it('saves again after a deletion has freed enough space', async () => {
  services.storage.setCapacity(services.storage.countUsedBytes());
  const firstResult = await ACTIONS['create challenge'](stores);

  await ACTIONS['delete challenge'](stores);
  const secondResult = await ACTIONS['create challenge'](stores);

  expect([firstResult.ok, secondResult.ok]).toEqual([false, true]);
});
