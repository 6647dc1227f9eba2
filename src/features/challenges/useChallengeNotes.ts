import { useMemo } from 'react';
import { groupItems } from '@/core/collections';
import type { Challenge } from '@/domain/challenge';
import { locateEntry, type EntryPosition } from '@/domain/journal';
import { useJournalLoad } from '@/hooks/useJournalLoad';
import { useJournal } from '@/state/storeHooks';

interface ChallengeNotes {
  /** Includes notes written outside any attempt. */
  totalCount: number;
  positionsByAttempt: Map<number, EntryPosition[]>;
}

/** Returns null until the whole journal has loaded. */
export function useChallengeNotes(challenge: Challenge): ChallengeNotes | null {
  useJournalLoad();
  const entries = useJournal((state) => (state.loadStatus === 'ready' ? state.entries : null));

  return useMemo(() => {
    if (!entries) return null;
    const notes = entries.filter((entry) => entry.challengeId === challenge.id);
    const positions = notes.flatMap((note) => locateEntry(challenge, note.createdAt) ?? []);
    const positionsByAttempt = groupItems(positions, (position) => position.attemptNumber);
    return { totalCount: notes.length, positionsByAttempt };
  }, [challenge, entries]);
}
