import { useDeferredValue, useEffect } from 'react';
import type { JournalState } from '@/state/journalStore';
import { useJournal } from '@/state/storeHooks';

/**
 * Starts reading the journal if no screen has yet, and returns the status of that load. A screen
 * that is useful without the journal sets `isDeferred`, so that it finishes rendering first.
 */
export function useJournalLoad({ isDeferred = false } = {}): JournalState['loadStatus'] {
  const loadStatus = useJournal((state) => state.loadStatus);
  const loadJournal = useJournal((state) => state.loadJournal);
  const isWaiting = useDeferredValue(false, isDeferred && loadStatus === 'idle');

  useEffect(() => {
    if (loadStatus === 'idle' && !isWaiting) void loadJournal();
  }, [loadStatus, isWaiting, loadJournal]);

  return loadStatus;
}
