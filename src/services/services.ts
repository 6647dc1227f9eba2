import { randomUUID } from 'expo-crypto';
import type { KeyValueStorage } from '@/data/keyValueStorage';
import { deviceAppLifecycle, type AppLifecycle } from './appLifecycle';
import { deviceAudio, type AudioService } from './audio';
import { deviceClock, type Clock } from './clock';
import { deviceLock, type LockService } from './deviceLock';
import { deviceHaptics, type HapticsService } from './haptics';
import { deviceKeepAwake, type KeepAwakeService } from './keepAwake';
import { createDeviceNetwork, type NetworkService } from './network';
import { createNoaaClient, type SpaceWeatherService } from './noaaClient';
import { createDeviceStorage } from './storage';

/** Everything that the app needs from the device and the network. An entry point supplies it. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  createId: () => string;
  appLifecycle: AppLifecycle;
  haptics: HapticsService;
  audio: AudioService;
  keepAwake: KeepAwakeService;
  lock: LockService;
  network: NetworkService;
  spaceWeather: SpaceWeatherService;
  /** Receives errors that contain no user text. Production supplies none. */
  reportCrash?: (error: Error) => void;
}

export function createDeviceServices(storageNamespace: string): Services {
  return {
    storage: createDeviceStorage(storageNamespace),
    clock: deviceClock,
    createId: () => randomUUID(),
    appLifecycle: deviceAppLifecycle,
    haptics: deviceHaptics,
    audio: deviceAudio,
    keepAwake: deviceKeepAwake,
    lock: deviceLock,
    network: createDeviceNetwork(),
    spaceWeather: createNoaaClient(deviceClock),
  };
}
