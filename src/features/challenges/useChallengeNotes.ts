import { useMemo } from 'react';
import type { JournalEntry } from '@/domain/journal';
import { useJournalLoad } from '@/hooks/useJournalLoad';
import { useJournal } from '@/state/storeHooks';

/** Returns the entries linked to `challengeId`, or null until the whole journal has loaded. */
export function useChallengeNotes(challengeId: string): JournalEntry[] | null {
  useJournalLoad({ isDeferred: true });
  const entries = useJournal((state) => (state.loadStatus === 'ready' ? state.entries : null));
  return useMemo(
    () => entries?.filter((entry) => entry.challengeId === challengeId) ?? null,
    [challengeId, entries],
  );
}
