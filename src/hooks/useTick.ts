import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { getStartOfDay } from '@/core/dateFormat';
import { MINUTE_MS, truncateToUnit, type Timestamp } from '@/core/time';
import { useAppRuntime } from '@/state/storeHooks';

function skipSubscription(): () => void {
  return () => undefined;
}

/**
 * Returns `selectValue(now)`, and renders again only when that value changes. A screen that is not
 * focused receives no ticks.
 */
export function useTick<Value extends string | number | boolean | null>(
  selectValue: (now: Timestamp) => Value,
): Value {
  const { ticker } = useAppRuntime().stores;
  const subscribe = useIsFocused() ? ticker.getState().subscribeToTicks : skipSubscription;
  return useSyncExternalStore(subscribe, () => selectValue(ticker.getState().now));
}

/** Returns the start of the current local day, for date labels. */
export function useToday(): Timestamp {
  return useTick(getStartOfDay);
}

export function useCurrentMinute(): Timestamp {
  return useTick((now) => truncateToUnit(now, MINUTE_MS));
}
