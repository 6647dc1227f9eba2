import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, type AppStateStatus } from 'react-native';

import { deviceKeepAwake } from '../keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const activeTags = new Set<string | undefined>();
const appStateListeners = new Set<(appState: AppStateStatus) => void>();
let isLockHeld = false;

// As on Android, only the first tag acquires the lock.
async function activateTag(tag?: string) {
  if (activeTags.size === 0) isLockHeld = true;
  activeTags.add(tag);
}

// As on web, an inactive tag is an error.
async function deactivateTag(tag?: string) {
  if (!activeTags.delete(tag)) throw new Error(`The tag ${tag} is not active.`);
  isLockHeld = false;
}

async function setActive(isActive: boolean) {
  deviceKeepAwake.setActive(isActive);
  await flushPromises();
}

async function enterForeground() {
  appStateListeners.forEach((listener) => listener('active'));
  await flushPromises();
}

beforeEach(() => {
  jest.mocked(activateKeepAwakeAsync).mockReset().mockImplementation(activateTag);
  jest.mocked(deactivateKeepAwake).mockReset().mockImplementation(deactivateTag);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => setActive(false));

describe('deviceKeepAwake', () => {
  it('holds the lock while active', async () => {
    await setActive(true);
    expect(isLockHeld).toBe(true);

    await setActive(false);
    expect(isLockHeld).toBe(false);
  });

  it('ignores a repeated value', async () => {
    await setActive(false);
    await setActive(true);
    await setActive(true);

    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });

  it('releases a lock that is granted after deactivation was requested', async () => {
    let grantRequest = () => {};
    jest.mocked(activateKeepAwakeAsync).mockImplementationOnce(async (tag) => {
      await new Promise<void>((resolve) => {
        grantRequest = resolve;
      });
      await activateTag(tag);
    });
    await setActive(true);
    await setActive(false);

    grantRequest();
    await flushPromises();

    expect(isLockHeld).toBe(false);
  });

  it('acquires a lost lock again on return to the foreground', async () => {
    await setActive(true);
    isLockHeld = false;

    await enterForeground();

    expect(isLockHeld).toBe(true);
  });

  it('retries a refused request on return to the foreground', async () => {
    jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error('The page is hidden.'));
    await setActive(true);

    await enterForeground();

    expect(isLockHeld).toBe(true);
  });

  it('acquires the lock after a refused deactivation left its tag active', async () => {
    await setActive(true);
    isLockHeld = false;
    jest.mocked(deactivateKeepAwake).mockRejectedValueOnce(new Error('There is no activity.'));
    await setActive(false);

    await setActive(true);

    expect(isLockHeld).toBe(true);
  });

  it('does not acquire the lock on return to the foreground while inactive', async () => {
    await setActive(true);
    await setActive(false);

    await enterForeground();

    expect(isLockHeld).toBe(false);
  });
});
