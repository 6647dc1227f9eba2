import { useEffect, useEffectEvent } from 'react';

/** Long enough for the first screen to finish rendering, and shorter than it takes to read. */
const PRELOAD_DELAY_MS = 300;

/** Runs `preload` shortly after mounting, so that neither start-up nor a later tap waits for it. */
export function usePreload(preload: () => void): void {
  const runPreload = useEffectEvent(preload);
  useEffect(() => {
    const timeoutId = setTimeout(() => runPreload(), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
}
