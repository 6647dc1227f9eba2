import {
  NavigationContext,
  type NavigationProp,
  type ParamListBase,
} from 'expo-router/react-navigation';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { getStartOfDay } from '@/core/dateFormat';
import { MINUTE_MS, truncateToUnit, type Timestamp } from '@/core/time';
import { useAppRuntime } from '@/state/storeHooks';

type Subscribe = (listener: () => void) => () => void;

/** Follows focus through events, because useIsFocused would render every timer on each navigation. */
function subscribeWhileFocused(
  navigation: NavigationProp<ParamListBase>,
  subscribe: Subscribe,
  listener: () => void,
): () => void {
  let unsubscribe: (() => void) | null = null;

  function resumeSubscription(): void {
    unsubscribe ??= subscribe(listener);
    listener();
  }

  function pauseSubscription(): void {
    unsubscribe?.();
    unsubscribe = null;
  }

  if (navigation.isFocused()) resumeSubscription();
  const removeFocusListener = navigation.addListener('focus', resumeSubscription);
  const removeBlurListener = navigation.addListener('blur', pauseSubscription);
  return () => {
    pauseSubscription();
    removeFocusListener();
    removeBlurListener();
  };
}

/**
 * Returns `selectValue(now)`, and renders again only when that value changes. A screen that is not
 * focused receives no ticks.
 */
export function useTick<Value extends string | number | boolean | null>(
  selectValue: (now: Timestamp) => Value,
): Value {
  const { ticker } = useAppRuntime().stores;
  const navigation = useContext(NavigationContext);
  if (!navigation) throw new Error('useTick was called outside a route');

  const subscribe = useCallback<Subscribe>(
    (listener) => subscribeWhileFocused(navigation, ticker.getState().subscribeToTicks, listener),
    [navigation, ticker],
  );
  return useSyncExternalStore(subscribe, () => selectValue(ticker.getState().now));
}

/** Returns the start of the current local day, for date labels. */
export function useToday(): Timestamp {
  return useTick(getStartOfDay);
}

export function useCurrentMinute(): Timestamp {
  return useTick((now) => truncateToUnit(now, MINUTE_MS));
}
