import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { createSequentialId, START_TIME } from './builders';
import { createFakeAudio } from './fakeAudio';
import { createFakeClock } from './fakeClock';
import { createFakeKeepAwake } from './fakeKeepAwake';
import { createFakeStorage } from './fakeStorage';

function createListenerSet() {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners: () => listeners.forEach((listener) => listener()),
  };
}

function createFakeAppLifecycle() {
  const { subscribe, notifyListeners } = createListenerSet();
  let isInBackground = false;
  return {
    subscribe,
    isInBackground: () => isInBackground,
    setInBackground: (value) => {
      isInBackground = value;
      notifyListeners();
    },
  };
}

function createFakeNetwork() {
  const { subscribe, notifyListeners } = createListenerSet();
  let isOffline = false;
  return {
    subscribeToOnline: subscribe,
    isOffline: async () => isOffline,
    setOffline: (value) => {
      isOffline = value;
      if (!isOffline) notifyListeners();
    },
  };
}

export function buildSpaceWeather(now) {
  return {
    kp: 2.33,
    kpTime: now - 4 * HOUR_MS,
    windSpeed: 420.6,
    windDensity: 4.24,
    windTime: now - 5 * MINUTE_MS,
    fetchedAt: now,
  };
}

export function createFakeServices(overrides = {}) {
  const clock = overrides.clock ?? createFakeClock(START_TIME);
  return {
    storage: createFakeStorage(),
    clock,
    createId: createSequentialId,
    appLifecycle: createFakeAppLifecycle(),
    haptics: { playLightHaptic: jest.fn(), playFirmHaptic: jest.fn() },
    audio: createFakeAudio(),
    keepAwake: createFakeKeepAwake(),
    lock: {
      isAvailable: jest.fn(async () => true),
      authenticateUser: jest.fn(async () => true),
      setAppSwitcherCovered: jest.fn(async () => undefined),
    },
    network: createFakeNetwork(),
    spaceWeather: { getSpaceWeather: jest.fn(async () => buildSpaceWeather(clock.getNow())) },
    reportCrash: jest.fn(),
    ...overrides,
  };
}
