import { START_TIME } from '@test/builders';
import { buildSpaceWeather, createFakeServices } from '@test/fakeServices';
import { startStores } from '@test/startStores';
import { MINUTE_MS } from '@/core/time';

let services;
let getSpaceWeather;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  ({ getSpaceWeather } = services.spaceWeather);
});

async function openSky() {
  const { sky } = await startStores(services);
  const closeSky = sky.getState().watchWeather();
  await advanceTime(0);
  return { sky, closeSky };
}

async function advanceTime(durationMs) {
  services.clock.advanceBy(durationMs);
  await jest.advanceTimersByTimeAsync(durationMs);
}

it('makes no request at start-up', async () => {
  await startStores(services);
  await advanceTime(60 * MINUTE_MS);
  expect(getSpaceWeather).not.toHaveBeenCalled();
});

it('makes no request after Sky closes', async () => {
  const { closeSky } = await openSky();
  closeSky();
  await advanceTime(60 * MINUTE_MS);
  services.network.setOffline(false);
  services.appLifecycle.setInBackground(false);
  await advanceTime(0);
  expect(getSpaceWeather).toHaveBeenCalledTimes(1);
});

it('makes no request in the background', async () => {
  await openSky();
  services.appLifecycle.setInBackground(true);
  await advanceTime(60 * MINUTE_MS);
  expect(getSpaceWeather).toHaveBeenCalledTimes(1);
});

it('makes no request offline', async () => {
  services.network.setOffline(true);
  const { sky } = await openSky();
  await sky.getState().refreshWeather();
  expect(getSpaceWeather).not.toHaveBeenCalled();
});

it('fetches when the connection returns', async () => {
  services.network.setOffline(true);
  const { sky } = await openSky();
  services.network.setOffline(false);
  await advanceTime(0);
  expect(sky.getState().weather).toEqual(buildSpaceWeather(START_TIME));
});

it('makes no second request for 15 minutes, across a restart and a pull', async () => {
  const { closeSky } = await openSky();
  closeSky();
  await advanceTime(15 * MINUTE_MS - 1);
  const { sky } = await openSky();
  await sky.getState().refreshWeather();
  expect(getSpaceWeather).toHaveBeenCalledTimes(1);
});

it('fetches again after 15 minutes while Sky stays open', async () => {
  await openSky();
  await advanceTime(15 * MINUTE_MS);
  expect(getSpaceWeather).toHaveBeenCalledTimes(2);
});

it('treats a fetchedAt in the future as expired', async () => {
  const { sky } = await openSky();
  services.clock.advanceBy(-MINUTE_MS);
  await sky.getState().refreshWeather();
  expect(getSpaceWeather).toHaveBeenCalledTimes(2);
});

it('shares one request between overlapping refreshes', async () => {
  getSpaceWeather.mockReturnValue(new Promise(() => undefined));
  const { sky } = await openSky();
  void sky.getState().refreshWeather();
  await advanceTime(0);
  expect(getSpaceWeather).toHaveBeenCalledTimes(1);
});

it('keeps the cache when a request fails', async () => {
  const { sky } = await openSky();
  getSpaceWeather.mockRejectedValue(new Error('HTTP 503'));
  await advanceTime(15 * MINUTE_MS);
  expect(sky.getState()).toMatchObject({
    refreshStatus: 'failed',
    weather: buildSpaceWeather(START_TIME),
  });
});

it('does not retry a failure by itself', async () => {
  getSpaceWeather.mockRejectedValue(new Error('HTTP 503'));
  await openSky();
  await advanceTime(10 * MINUTE_MS);
  expect(getSpaceWeather).toHaveBeenCalledTimes(1);
});
