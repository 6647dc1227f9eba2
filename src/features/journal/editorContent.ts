import {
  listUnsavedDrafts,
  type Draft,
  type EntryContent,
  type JournalEntry,
} from '@/domain/journal';
import { getFilterChallengeId, matchesFilter, type JournalFilter } from './journalFilter';

interface Journal {
  entries: JournalEntry[];
  drafts: Draft[];
}

export interface EditorContent {
  initialContent: EntryContent;
  /** Undefined for an entry that has never been saved. */
  savedEntry?: JournalEntry;
}

/** Returns the entry with `id`, with its draft applied if it has one. Null if neither exists. */
export function findExistingContent(
  { entries, drafts }: Journal,
  id: string,
): EditorContent | null {
  const savedEntry = entries.find((entry) => entry.id === id);
  const initialContent = drafts.find((draft) => draft.id === id) ?? savedEntry;
  return initialContent ? { initialContent, savedEntry } : null;
}

/** Resumes the latest draft of a new entry under `filter`, or starts a blank entry with `newId`. */
export function findNewContent(
  { entries, drafts }: Journal,
  filter: JournalFilter,
  newId: string,
): EditorContent {
  const latestDraft = listUnsavedDrafts(drafts, entries).find(
    (draft) => matchesFilter(draft, filter) && !entries.some(({ id }) => id === draft.id),
  );
  const blankContent = { id: newId, challengeId: getFilterChallengeId(filter), body: '' };
  return { initialContent: latestDraft ?? blankContent };
}
