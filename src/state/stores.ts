import type { StoreApi } from 'zustand';
import { createChallengeRepository } from '@/data/challengeRepository';
import { createJournalRepository } from '@/data/journalRepository';
import {
  createSettingsRepository,
  createSpaceWeatherRepository,
} from '@/data/singleRecordRepositories';
import { createStorageQueue, type StorageQueue } from '@/data/storageQueue';
import type { Services } from '@/services/services';
import { createChallengesStore, type ChallengesState } from './challengesStore';
import { createJournalStore, type JournalState } from './journalStore';
import { createLockStore, type LockState } from './lockStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createSkyStore, type SkyState } from './skyStore';
import { createSoundsStore, type SoundsState } from './soundsStore';
import { createTickerStore, type TickerState } from './tickerStore';

export interface Stores {
  settings: StoreApi<SettingsState>;
  lock: StoreApi<LockState>;
  ticker: StoreApi<TickerState>;
  challenges: StoreApi<ChallengesState>;
  journal: StoreApi<JournalState>;
  sounds: StoreApi<SoundsState>;
  sky: StoreApi<SkyState>;
  eraseStorage: StorageQueue['eraseStorage'];
}

/** Builds every store on one storage queue. Nothing is read until `startApp`. */
export function createStores(services: Services): Stores {
  const queue = createStorageQueue(services.storage);
  const settings = createSettingsStore(services, createSettingsRepository(queue));
  const lock = createLockStore(services, settings);
  const ticker = createTickerStore(services, lock);

  return {
    settings,
    lock,
    ticker,
    challenges: createChallengesStore(services, createChallengeRepository(queue), ticker),
    journal: createJournalStore(services, createJournalRepository(queue)),
    sounds: createSoundsStore({
      ...services,
      getDefaultSleepMinutes: () => settings.getState().settings.defaultSleepMin,
    }),
    sky: createSkyStore(services, createSpaceWeatherRepository(queue)),
    eraseStorage: queue.eraseStorage,
  };
}
