import { useCallback, useEffect, useState } from 'react';
import { usePreload } from '@/hooks/usePreload';

type SheetFrameModule = typeof import('./SheetFrame');

/**
 * Loads SheetFrame after start-up, or as soon as `isNeeded`. Its animation and gesture libraries
 * are two fifths of the app's code, and the first screen needs none of them.
 */
export function useSheetFrameModule(isNeeded: boolean): SheetFrameModule | null {
  const [frameModule, setFrameModule] = useState<SheetFrameModule | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);
  const loadModule = useCallback(() => import('./SheetFrame').then(setFrameModule), []);

  // In a browser the module is a download. If the preload fails, the first sheet tries again.
  usePreload(() => loadModule().catch(() => undefined));
  useEffect(() => {
    if (isNeeded && !frameModule) loadModule().catch(setLoadError);
  }, [isNeeded, frameModule, loadModule]);

  if (loadError) throw loadError;
  return frameModule;
}
