import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';
import { ListScreen } from '@/components/ListScreen';
import { LoadFailure } from '@/components/LoadFailure';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';
import { UnreadableNotice } from '@/components/UnreadableNotice';
import type { Attempt } from '@/domain/challenge';
import { listAttemptNotes, listUnsavedDrafts } from '@/domain/journal';
import { useJournalLoad } from '@/hooks/useJournalLoad';
import { useToday } from '@/hooks/useTick';
import { useChallenges, useJournal } from '@/state/storeHooks';
import { ChallengeChips } from './ChallengeChips';
import { EntryCard } from './EntryCard';
import { ALL_FILTER, matchesFilter, type JournalFilter } from './journalFilter';

interface JournalListProps {
  header: ScreenHeaderProps;
  filter: JournalFilter;
  /** Narrows a challenge filter to the entries written during one attempt. */
  attempt?: Attempt;
  onFilterChange: (filter: JournalFilter) => void;
}

/** Subscribes apart from the list, because the editor stores a draft on each keystroke. */
function DraftCards({ filter }: Pick<JournalListProps, 'filter'>): ReactElement[] {
  const today = useToday();
  const drafts = useJournal((state) => state.drafts);
  const entries = useJournal((state) => state.entries);
  return listUnsavedDrafts(drafts, entries)
    .filter((draft) => matchesFilter(draft, filter))
    .map((draft) => <EntryCard key={draft.id} item={draft} today={today} />);
}

export function JournalList({
  header,
  filter,
  attempt,
  onFilterChange,
}: JournalListProps): ReactElement {
  const today = useToday();
  const loadStatus = useJournalLoad();
  const loadJournal = useJournal((state) => state.loadJournal);
  const entries = useJournal((state) => state.entries);
  const unreadableCount = useJournal((state) => state.unreadableCount);
  const challenge = useChallenges((state) => state.challenges.find(({ id }) => id === filter));

  const visibleEntries = useMemo(() => {
    const matching = entries.filter((entry) => matchesFilter(entry, filter));
    return challenge && attempt ? listAttemptNotes(challenge, attempt, matching) : matching;
  }, [entries, filter, challenge, attempt]);

  function openNewEntry(): void {
    // A new entry cannot belong to an earlier attempt, so the list widens to show it.
    if (attempt) onFilterChange(filter);
    router.navigate(`/entry/new?filter=${filter}`);
  }

  const emptyStates = {
    idle: <LoadingIndicator />,
    loading: <LoadingIndicator />,
    failed: <LoadFailure subject="journal" onRetry={loadJournal} />,
    ready: (
      <EmptyState
        icon="book-outline"
        title={
          filter === ALL_FILTER && unreadableCount === 0 ? 'No entries yet' : 'No entries to show'
        }
        message="Your thoughts stay on this device."
        action={{ label: 'Write', onPress: openNewEntry }}
      />
    ),
  };

  return (
    <ListScreen
      header={{
        ...header,
        actions: <IconButton label="New entry" icon="add" kind="filled" onPress={openNewEntry} />,
      }}
      data={visibleEntries}
      renderItem={({ item }) => <EntryCard item={item} today={today} />}
      ListEmptyComponent={emptyStates[loadStatus]}
      ListHeaderComponent={
        <View style={layout.stack}>
          <ChallengeChips
            label="Filter"
            hasAllOption
            selectedValue={filter}
            onSelect={onFilterChange}
          />
          <UnreadableNotice
            count={unreadableCount}
            singular="entry"
            plural="entries"
            onRetry={loadJournal}
          />
          <DraftCards filter={filter} />
        </View>
      }
    />
  );
}
