import { createStore, type StoreApi } from 'zustand';
import { MINUTE_MS } from '@/core/time';
import type { SingleRecordRepository } from '@/data/singleRecordRepositories';
import { isCacheFresh, type SpaceWeather } from '@/domain/spaceWeather';
import type { Services } from '@/services/services';

interface SkyData {
  weather: SpaceWeather | null;
  /** The outcome of the latest refresh, or 'unknown' before the first. */
  refreshStatus: 'unknown' | 'current' | 'offline' | 'failed';
  isCacheUnreadable: boolean;
}

export interface SkyState extends SkyData {
  /** Keeps `weather` current until the returned function is called. No request is made otherwise. */
  watchWeather: () => () => void;
  /** Requests new values unless the cache is fresh or the device is offline. */
  refreshWeather: () => Promise<void>;
  /** Forgets `weather` and discards the result of a request in progress. */
  resetSky: () => void;
}

const INITIAL_DATA: SkyData = { weather: null, refreshStatus: 'unknown', isCacheUnreadable: false };

export function createSkyStore(
  { clock, network, appLifecycle, spaceWeather }: Services,
  repository: SingleRecordRepository<SpaceWeather>,
): StoreApi<SkyState> {
  return createStore<SkyState>((set, get) => {
    let isWatching = false;
    let resetCount = 0;
    let pendingRefresh: Promise<void> | null = null;

    /** Returns the state after one refresh. It changes neither the store nor storage. */
    async function fetchUpdate(weather: SpaceWeather | null): Promise<Partial<SkyData>> {
      try {
        if (await network.isOffline()) return { refreshStatus: 'offline' };
        if (weather && isCacheFresh(weather, clock.getNow())) return { refreshStatus: 'current' };
        if (!isWatching || appLifecycle.isInBackground()) return {};
        const fetched = await spaceWeather.getSpaceWeather();
        return { weather: fetched, refreshStatus: 'current', isCacheUnreadable: false };
      } catch {
        return { refreshStatus: 'failed' };
      }
    }

    async function runRefresh(): Promise<void> {
      const initialResetCount = resetCount;
      if (!get().weather) {
        const cache = await repository.loadRecord();
        if (resetCount !== initialResetCount) return;
        set(
          cache.ok ? { weather: cache.value } : { isCacheUnreadable: cache.error !== 'not-found' },
        );
      }

      const update = await fetchUpdate(get().weather);
      if (resetCount !== initialResetCount) return;
      pendingRefresh = null;
      set(update);
      // If the cache cannot be written, the values in memory still serve until the next restart.
      if (update.weather) await repository.saveRecord(update.weather);
    }

    return {
      ...INITIAL_DATA,

      watchWeather: () => {
        const refreshUnlessFailed = (): void => {
          if (get().refreshStatus !== 'failed') void get().refreshWeather();
        };
        isWatching = true;
        void get().refreshWeather();
        const intervalId = setInterval(refreshUnlessFailed, MINUTE_MS);
        const unsubscribeFromNetwork = network.subscribeToOnline(refreshUnlessFailed);
        const unsubscribeFromLifecycle = appLifecycle.subscribe(get().refreshWeather);

        return () => {
          isWatching = false;
          clearInterval(intervalId);
          unsubscribeFromNetwork();
          unsubscribeFromLifecycle();
        };
      },

      refreshWeather: () => {
        pendingRefresh ??= runRefresh();
        return pendingRefresh;
      },

      resetSky: () => {
        resetCount += 1;
        pendingRefresh = null;
        set(INITIAL_DATA);
      },
    };
  });
}
