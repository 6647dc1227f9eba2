import { act, renderRouter, screen } from 'expo-router/testing-library';
import { SETTINGS_KEY } from '@/data/keys';
import { encodeRecord } from '@/data/recordCodec';
import { INITIAL_SETTINGS } from '@/domain/settings';
import { deviceClock } from '@/services/clock';
import { startApp } from '@/state/startApp';
import { AppRuntimeContext } from '@/state/storeHooks';
import { createStores } from '@/state/stores';
import { buildStoredValues, START_TIME } from './builders';
import { createFakeServices } from './fakeServices';
import { createFakeStorage } from './fakeStorage';

/** Returns fake services that hold these records and follow Jest's fake clock from START_TIME. */
export function prepareServices({ settings, storedValues, ...records } = {}) {
  jest.useFakeTimers({ now: START_TIME });
  const storage = createFakeStorage({
    ...buildStoredValues(records),
    ...(settings && { [SETTINGS_KEY]: encodeRecord({ ...INITIAL_SETTINGS, ...settings }) }),
    ...storedValues,
  });
  return createFakeServices({ storage, clock: deviceClock });
}

/** Renders the real routes and stores at `url`, and returns the services. */
export async function renderApp({ url = '/', services, ...records } = {}) {
  const appServices = services ?? prepareServices(records);
  const runtime = { services: appServices, stores: createStores(appServices) };
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppRuntimeContext value={runtime}>{children}</AppRuntimeContext>,
  });
  await act(() => startApp(runtime.stores));
  await act(() => jest.advanceTimersByTimeAsync(0));
  return appServices;
}

/** Discards everything in memory and opens the app again on the same storage. */
export async function restartApp(services, url = '/') {
  screen.unmount();
  await renderApp({ services, url });
}
