import {
  NavigationContext,
  type NavigationProp,
  type ParamListBase,
} from 'expo-router/react-navigation';
import { useCallback, useContext, useSyncExternalStore } from 'react';

type Subscribe = (listener: () => void) => () => void;

/** Follows focus through events, because useIsFocused would render every subscriber on each navigation. */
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

/** Like useSyncExternalStore, but subscribed only while the screen is focused. */
export function useFocusedSubscription<Value>(
  subscribe: Subscribe,
  getSnapshot: () => Value,
): Value {
  const navigation = useContext(NavigationContext);
  if (!navigation) throw new Error('useFocusedSubscription was called outside a route');

  const subscribeListener = useCallback<Subscribe>(
    (listener) => subscribeWhileFocused(navigation, subscribe, listener),
    [navigation, subscribe],
  );
  return useSyncExternalStore(subscribeListener, getSnapshot);
}
