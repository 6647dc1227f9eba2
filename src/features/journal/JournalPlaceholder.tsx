import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { LoadFailure } from '@/components/LoadFailure';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { useJournalLoad } from '@/hooks/useJournalLoad';
import { useJournal } from '@/state/storeHooks';

interface JournalPlaceholderProps {
  /** True if the list can be empty while the journal is not. */
  canOmitEntries: boolean;
  onWrite: () => void;
}

/** What a list without entries shows. An unloaded journal has none, so this also starts the load. */
export function JournalPlaceholder({
  canOmitEntries,
  onWrite,
}: JournalPlaceholderProps): ReactElement {
  const loadStatus = useJournalLoad();
  const loadJournal = useJournal((state) => state.loadJournal);

  if (loadStatus === 'failed') return <LoadFailure subject="journal" onRetry={loadJournal} />;
  if (loadStatus !== 'ready') return <LoadingIndicator />;
  return (
    <EmptyState
      icon="book-outline"
      title={canOmitEntries ? 'No entries to show' : 'No entries yet'}
      message="Your thoughts stay on this device."
      action={{ label: 'Write', onPress: onWrite }}
    />
  );
}
