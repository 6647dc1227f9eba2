import { useCallback, useEffect, useState } from 'react';
import { usePreload } from '@/hooks/usePreload';

type SheetFrameModule = typeof import('./SheetFrame');

interface SheetFrameLoad {
  frameModule: SheetFrameModule | null;
  hasLoadFailed: boolean;
}

/**
 * Loads SheetFrame after start-up, or as soon as `openSheetKey` is not null. Its animation and
 * gesture libraries are two fifths of the app's code, and the first screen needs none of them.
 */
export function useSheetFrameModule(openSheetKey: number | null): SheetFrameLoad {
  const [frameModule, setFrameModule] = useState<SheetFrameModule | null>(null);
  const [failedSheetKey, setFailedSheetKey] = useState<number>();
  const loadModule = useCallback(() => import('./SheetFrame').then(setFrameModule), []);

  // In a browser the module is a download. If the preload fails, each sheet tries again.
  usePreload(() => loadModule().catch(() => undefined));
  useEffect(() => {
    if (openSheetKey === null || frameModule) return;
    loadModule().catch(() => setFailedSheetKey(openSheetKey));
  }, [openSheetKey, frameModule, loadModule]);

  return { frameModule, hasLoadFailed: failedSheetKey === openSheetKey };
}
