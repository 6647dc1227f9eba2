import { createStore, type StoreApi } from 'zustand';
import { SECOND_MS, truncateToUnit, type Timestamp } from '@/core/time';
import type { Services } from '@/services/services';
import type { LockState } from './lockStore';

export interface TickerState {
  /** The time that every screen displays. */
  now: Timestamp;
  /** Reads the clock into `now`. */
  refreshNow: () => void;
  /** Ticks each second while there is a listener and the app is visible. Returns unsubscribe. */
  subscribeToTicks: (listener: () => void) => () => void;
}

export function createTickerStore(
  { clock, appLifecycle }: Services,
  lock: StoreApi<LockState>,
): StoreApi<TickerState> {
  return createStore<TickerState>((set, get, store) => {
    let listenerCount = 0;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function scheduleTick(): void {
      timeoutId = setTimeout(handleTick, SECOND_MS - (clock.getNow() % SECOND_MS));
    }

    function handleTick(): void {
      scheduleTick();
      // Truncation removes timeout jitter, which would make a timer repeat or skip a second.
      const second = truncateToUnit(clock.getNow(), SECOND_MS);
      if (second !== truncateToUnit(get().now, SECOND_MS)) set({ now: second });
    }

    function updateSchedule(): void {
      clearTimeout(timeoutId);
      if (listenerCount === 0 || appLifecycle.isInBackground() || lock.getState().isLocked) return;
      scheduleTick();
      get().refreshNow();
    }

    appLifecycle.subscribe(updateSchedule);
    lock.subscribe(updateSchedule);

    return {
      now: clock.getNow(),

      refreshNow: () => set({ now: clock.getNow() }),

      subscribeToTicks: (listener) => {
        const unsubscribe = store.subscribe(listener);
        listenerCount += 1;
        if (listenerCount === 1) updateSchedule();
        return () => {
          unsubscribe();
          listenerCount -= 1;
          if (listenerCount === 0) updateSchedule();
        };
      },
    };
  });
}
