import { useState } from 'react';
import * as v from 'valibot';
import { isBlank } from '@/core/text';
import { draftBodySchema } from '@/domain/fields';
import { hasSameContent, type EntryContent, type JournalEntry } from '@/domain/journal';
import { useJournal } from '@/state/storeHooks';
import type { EditorContent } from './editorContent';

const DRAFT_PROBLEMS = {
  unchanged: null,
  stored: null,
  'too-long': 'This is too long to keep as a draft. Shorten it before you leave.',
  'write-failed': 'The draft could not be stored, so this text is only on screen.',
};

type DraftStatus = keyof typeof DRAFT_PROBLEMS;

interface DraftSync {
  draftStatus: DraftStatus;
  /** Why the changes are not stored as a draft, or null if they are. */
  draftProblem: string | null;
  /** Stores `content` as a draft, or removes the draft when nothing is unsaved. */
  syncDraft: (content: EntryContent) => Promise<void>;
}

function hasChanges(content: EntryContent, savedEntry?: JournalEntry): boolean {
  if (isBlank(content.body)) return false;
  return !savedEntry || !hasSameContent(content, savedEntry);
}

export function useDraftSync({ initialContent, savedEntry }: EditorContent): DraftSync {
  const saveDraft = useJournal((state) => state.saveDraft);
  const discardDraft = useJournal((state) => state.discardDraft);
  const [contentStatus, setContentStatus] = useState<DraftStatus>(() =>
    hasChanges(initialContent, savedEntry) ? 'stored' : 'unchanged',
  );
  // Kept apart from `contentStatus`, because a write can finish after a later keystroke.
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  async function syncDraft(content: EntryContent): Promise<void> {
    if (!hasChanges(content, savedEntry)) {
      setContentStatus('unchanged');
      await discardDraft(content.id);
    } else if (!v.is(draftBodySchema, content.body)) {
      setContentStatus('too-long');
    } else {
      setContentStatus('stored');
      setHasWriteFailed(!(await saveDraft(content)).ok);
    }
  }

  const draftStatus = contentStatus === 'stored' && hasWriteFailed ? 'write-failed' : contentStatus;
  return { draftStatus, draftProblem: DRAFT_PROBLEMS[draftStatus], syncDraft };
}
