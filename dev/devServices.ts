import { HOUR_MS, MINUTE_MS, truncateToUnit } from '@/core/time';
import type { Clock } from '@/services/clock';
import type { LockService } from '@/services/deviceLock';
import type { NetworkService } from '@/services/network';
import type { SpaceWeatherService } from '@/services/noaaClient';
import { createDeviceServices, type Services } from '@/services/services';
import { devControls } from './devControls';

const KP_INTERVAL_MS = 3 * HOUR_MS;

const movableClock: Clock = { getNow: () => Date.now() + devControls.getState().clockOffsetMs };

const cannedSpaceWeather: SpaceWeatherService = {
  getSpaceWeather: async () => {
    const { weatherMode } = devControls.getState();
    if (weatherMode !== 'succeed') throw new Error(`weatherMode is "${weatherMode}"`);
    const now = movableClock.getNow();
    return {
      kp: 2.33,
      kpTime: truncateToUnit(now, KP_INTERVAL_MS) - KP_INTERVAL_MS,
      windSpeed: 421,
      windDensity: 4.2,
      windTime: now - 5 * MINUTE_MS,
      fetchedAt: now,
    };
  },
};

const switchableNetwork: NetworkService = {
  isOffline: async () => devControls.getState().weatherMode === 'offline',
  subscribeToOnline: (listener) =>
    devControls.subscribe((current, previous) => {
      if (previous.weatherMode === 'offline' && current.weatherMode !== 'offline') listener();
    }),
};

const scriptedLock: LockService = {
  isAvailable: async () => devControls.getState().lockMode !== 'unavailable',
  authenticateUser: async () => devControls.getState().lockMode === 'pass',
  setAppSwitcherCovered: async () => undefined,
};

/** Real storage, under its own namespace, and real audio. The rest are stand-ins. */
export function createDevServices(): Services {
  return {
    ...createDeviceServices('stillvow-dev'),
    clock: movableClock,
    spaceWeather: cannedSpaceWeather,
    network: switchableNetwork,
    lock: scriptedLock,
    reportCrash: (error) => console.error('Crash report:', error.stack),
  };
}
