import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Mounts and updates `children` in a later, interruptible render, so that the rest of the screen
 * paints first. Use it only at the end of a screen, where its arrival moves nothing.
 */
export function DeferredRender({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}
