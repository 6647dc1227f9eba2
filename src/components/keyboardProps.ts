import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

/** Returns props that run `handlersByKey[event.key]` in a browser. Phones need none. */
export function getKeyboardProps(handlersByKey: Record<string, () => void>): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      const handleKey = handlersByKey[event.key];
      if (!handleKey) return;
      event.preventDefault();
      handleKey();
    },
  };
}
