import { memo, useState, type ReactElement } from 'react';
import { useChallenges } from '@/state/storeHooks';
import { ALL_FILTER, GENERAL_FILTER, type JournalFilter } from './journalFilter';
import { JournalList } from './JournalList';

export const JournalScreen = memo(function JournalScreen(): ReactElement {
  const [filter, setFilter] = useState<JournalFilter>(ALL_FILTER);
  // The tab stays mounted, so the challenge that it filters by can be deleted elsewhere.
  const isFilterValid = useChallenges(
    (state) => filter === GENERAL_FILTER || state.challenges.some(({ id }) => id === filter),
  );

  return (
    <JournalList
      header={{ title: 'Journal' }}
      filter={isFilterValid ? filter : ALL_FILTER}
      onFilterChange={setFilter}
    />
  );
});
