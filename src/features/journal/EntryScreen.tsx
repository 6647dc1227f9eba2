import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { LoadFailure } from '@/components/LoadFailure';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useJournalLoad } from '@/hooks/useJournalLoad';
import { useAppRuntime, useJournal } from '@/state/storeHooks';
import { findExistingContent, findNewContent } from './editorContent';
import { EntryEditor } from './EntryEditor';
import { ALL_FILTER, type JournalFilter } from './journalFilter';

/** `id` opens an entry or a draft. Without it, `filter` says what a new entry is linked to. */
type EntryParameters = { id?: string; filter?: JournalFilter };

function LoadedEntry({ id, filter = ALL_FILTER }: EntryParameters): ReactElement {
  const { services, stores } = useAppRuntime();
  // Read once: from here on the editor owns the text, and the store follows it.
  const [content] = useState(() => {
    const journal = stores.journal.getState();
    return id
      ? findExistingContent(journal, id)
      : findNewContent(journal, filter, services.createId());
  });
  return content ? <EntryEditor {...content} /> : <NotFoundScreen subject="Entry" />;
}

export function EntryScreen(): ReactElement {
  const { id, filter } = useLocalSearchParams<EntryParameters>();
  const loadStatus = useJournalLoad();
  const loadJournal = useJournal((state) => state.loadJournal);

  if (loadStatus === 'ready') return <LoadedEntry key={id} id={id} filter={filter} />;
  return (
    <ScrollScreen header={{ title: 'Journal', hasBackButton: true }}>
      {loadStatus === 'failed' ? (
        <LoadFailure subject="journal" onRetry={loadJournal} />
      ) : (
        <LoadingIndicator />
      )}
    </ScrollScreen>
  );
}
