import { START_TIME } from '@test/builders';
import { createFakeServices } from '@test/fakeServices';
import { startStores } from '@test/startStores';
import { HOUR_MS, SECOND_MS } from '@/core/time';

let services;
let ticker;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  ({ ticker } = await startStores(services));
});

it('serves every listener from one timeout', () => {
  ticker.getState().subscribeToTicks(jest.fn());
  ticker.getState().subscribeToTicks(jest.fn());
  expect(jest.getTimerCount()).toBe(1);
});

it('publishes the whole second when a timeout fires late', () => {
  ticker.getState().subscribeToTicks(jest.fn());
  services.clock.advanceBy(SECOND_MS + 37);
  jest.advanceTimersByTime(SECOND_MS);
  expect(ticker.getState().now).toBe(START_TIME + SECOND_MS);
});

it('stops when the last listener unsubscribes', () => {
  const unsubscribe = ticker.getState().subscribeToTicks(jest.fn());
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});

it('stops in the background', () => {
  ticker.getState().subscribeToTicks(jest.fn());
  services.appLifecycle.setInBackground(true);
  expect(jest.getTimerCount()).toBe(0);
});

it('reads the clock at once on return from the background', () => {
  ticker.getState().subscribeToTicks(jest.fn());
  services.appLifecycle.setInBackground(true);
  services.clock.advanceBy(26 * HOUR_MS);
  services.appLifecycle.setInBackground(false);
  expect(ticker.getState().now).toBe(START_TIME + 26 * HOUR_MS);
});
