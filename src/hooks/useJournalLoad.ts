import { useEffect } from 'react';
import type { JournalState } from '@/state/journalStore';
import { useJournal } from '@/state/storeHooks';

/**
 * Starts reading the journal if no screen has yet, and returns the status of that load. A screen
 * that is useful without the journal sets `isDeferred`, so that it paints before the read.
 */
export function useJournalLoad({ isDeferred = false } = {}): JournalState['loadStatus'] {
  const loadStatus = useJournal((state) => state.loadStatus);
  const loadJournal = useJournal((state) => state.loadJournal);

  useEffect(() => {
    if (loadStatus !== 'idle') return;
    if (!isDeferred) {
      void loadJournal();
      return;
    }
    const timeoutId = setTimeout(loadJournal, 0);
    return () => clearTimeout(timeoutId);
  }, [loadStatus, isDeferred, loadJournal]);

  return loadStatus;
}
