import { useEffect } from 'react';
import type { JournalState } from '@/state/journalStore';
import { useJournal } from '@/state/storeHooks';

/** Starts reading the journal if no screen has yet, and returns the status of that load. */
export function useJournalLoad(): JournalState['loadStatus'] {
  const loadStatus = useJournal((state) => state.loadStatus);
  const loadJournal = useJournal((state) => state.loadJournal);

  useEffect(() => {
    if (loadStatus !== 'idle') return;
    // The timeout lets the screen paint first.
    const timeoutId = setTimeout(loadJournal, 0);
    return () => clearTimeout(timeoutId);
  }, [loadStatus, loadJournal]);

  return loadStatus;
}
