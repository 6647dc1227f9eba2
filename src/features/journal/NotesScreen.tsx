import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { useChallenges } from '@/state/storeHooks';
import type { JournalFilter } from './journalFilter';
import { JournalList } from './JournalList';

/** The journal, opened on one challenge's notes. The `attempt` parameter narrows them further. */
export function NotesScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ id: string; attempt?: string }>();
  const challenge = useChallenges((state) =>
    state.challenges.find(({ id }) => id === parameters.id),
  );
  // Choosing any chip replaces the route's challenge and attempt.
  const [chosenFilter, setChosenFilter] = useState<JournalFilter | null>(null);
  if (!challenge) return <NotFoundScreen subject="Challenge" />;

  const attempt = challenge.attempts.find(({ number }) => number === Number(parameters.attempt));
  const subtitle = attempt ? `${challenge.title} · Attempt ${attempt.number}` : challenge.title;
  const isRouteFilter = chosenFilter === null;

  return (
    <JournalList
      header={{
        title: 'Notes',
        subtitle: isRouteFilter ? subtitle : undefined,
        hasBackButton: true,
      }}
      filter={chosenFilter ?? challenge.id}
      attempt={isRouteFilter ? attempt : undefined}
      onFilterChange={setChosenFilter}
    />
  );
}
