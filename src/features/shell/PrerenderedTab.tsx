import { useIsFocused } from 'expo-router';
import { Activity, useState, type PropsWithChildren, type ReactElement } from 'react';

/**
 * Until its tab is first focused, renders `children` in idle time and runs none of their effects.
 * They therefore read no storage and make no request.
 */
export function PrerenderedTab({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);

  return <Activity mode={hasBeenFocused ? 'visible' : 'hidden'}>{children}</Activity>;
}
