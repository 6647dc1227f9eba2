import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';

/**
 * Returns `value`. A screen that is not focused receives a change in a later, interruptible render,
 * so that the focused screen does not wait for it.
 */
export function useDeferredWhileUnfocused<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}
