import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useAppRuntime } from '@/state/storeHooks';

/** Reads storage again when a browser tab returns to the front, since another may have written. */
export function useBrowserTabSync(): void {
  const { services, stores } = useAppRuntime();

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    return services.appLifecycle.subscribe(() => {
      if (services.appLifecycle.isInBackground()) return;
      void stores.challenges.getState().loadChallenges();
      // Unloading the journal would remount an open editor, whose text may not be stored.
      if (!window.location.pathname.startsWith('/entry/'))
        stores.journal.getState().unloadJournal();
    });
  }, [services, stores]);
}
