import { router } from 'expo-router';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';
import { ListScreen, ROWS_PER_SCREEN } from '@/components/ListScreen';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';
import { UnreadableNotice } from '@/components/UnreadableNotice';
import type { Attempt } from '@/domain/challenge';
import { listAttemptNotes, listUnsavedDrafts } from '@/domain/journal';
import { useFocusedSubscription } from '@/hooks/useFocusedSubscription';
import { useToday } from '@/hooks/useTick';
import { useAppRuntime, useChallenges, useJournal } from '@/state/storeHooks';
import { ChallengeChips } from './ChallengeChips';
import { EntryCard } from './EntryCard';
import { ALL_FILTER, matchesFilter, type JournalFilter } from './journalFilter';
import { JournalPlaceholder } from './JournalPlaceholder';

interface JournalListProps {
  header: ScreenHeaderProps;
  filter: JournalFilter;
  /** Narrows a challenge filter to the entries written during one attempt. */
  attempt?: Attempt;
  onFilterChange: (filter: JournalFilter) => void;
}

/** Ignores drafts while the editor covers it, because the editor stores one on each keystroke. */
function DraftCards({ filter }: Pick<JournalListProps, 'filter'>): ReactElement[] {
  const today = useToday();
  const { journal } = useAppRuntime().stores;
  const drafts = useFocusedSubscription(journal.subscribe, () => journal.getState().drafts);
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
  const loadJournal = useJournal((state) => state.loadJournal);
  const entries = useJournal((state) => state.entries);
  const unreadableCount = useJournal((state) => state.unreadableCount);
  const challenge = useChallenges((state) => state.challenges.find(({ id }) => id === filter));

  const visibleEntries = useMemo(() => {
    const matching = entries.filter((entry) => matchesFilter(entry, filter));
    return challenge && attempt ? listAttemptNotes(challenge, attempt, matching) : matching;
  }, [entries, filter, challenge, attempt]);

  // A new filter replaces every mounted row, so the list starts again from one screen of them.
  const isFilterNew = useDeferredValue(filter) !== filter;

  function openNewEntry(): void {
    // A new entry cannot belong to an earlier attempt, so the list widens to show it.
    if (attempt) onFilterChange(filter);
    router.navigate(`/entry/new?filter=${filter}`);
  }

  return (
    <ListScreen
      header={{
        ...header,
        actions: <IconButton label="New entry" icon="add" kind="filled" onPress={openNewEntry} />,
      }}
      data={isFilterNew ? visibleEntries.slice(0, ROWS_PER_SCREEN) : visibleEntries}
      renderItem={({ item }) => <EntryCard item={item} today={today} />}
      ListEmptyComponent={
        <JournalPlaceholder
          canOmitEntries={filter !== ALL_FILTER || unreadableCount > 0}
          onWrite={openNewEntry}
        />
      }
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
