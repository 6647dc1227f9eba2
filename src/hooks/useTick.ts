import { getStartOfDay } from '@/core/dateFormat';
import { MINUTE_MS, truncateToUnit, type Timestamp } from '@/core/time';
import { useAppRuntime } from '@/state/storeHooks';
import { useFocusedSubscription } from './useFocusedSubscription';

/**
 * Returns `selectValue(now)`, and renders again only when that value changes. A screen that is not
 * focused receives no ticks.
 */
export function useTick<Value extends string | number | boolean | null>(
  selectValue: (now: Timestamp) => Value,
): Value {
  const { ticker } = useAppRuntime().stores;
  return useFocusedSubscription(ticker.getState().subscribeToTicks, () =>
    selectValue(ticker.getState().now),
  );
}

/** Returns the start of the current local day, for date labels. */
export function useToday(): Timestamp {
  return useTick(getStartOfDay);
}

export function useCurrentMinute(): Timestamp {
  return useTick((now) => truncateToUnit(now, MINUTE_MS));
}
