import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { isBlank } from '@/core/text';
import { draftBodySchema } from '@/domain/fields';
import { hasSameContent, type EntryContent, type JournalEntry } from '@/domain/journal';
import { useJournal } from '@/state/storeHooks';

interface DraftSync {
  /** True when `content` differs from what is saved. */
  hasChanges: boolean;
  /** Why the changes are not stored as a draft, or null if they are. */
  draftProblem: string | null;
}

/** Stores `content` as a draft after each change, and removes the draft when nothing is unsaved. */
export function useDraftSync(content: EntryContent, savedEntry?: JournalEntry): DraftSync {
  const saveDraft = useJournal((state) => state.saveDraft);
  const discardDraft = useJournal((state) => state.discardDraft);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  const { id, challengeId, body } = content;
  const hasChanges = savedEntry ? !hasSameContent(content, savedEntry) : !isBlank(body);
  const isTooLong = !v.is(draftBodySchema, body);

  useEffect(() => {
    if (!hasChanges) {
      void discardDraft(id);
    } else if (!isTooLong) {
      void saveDraft({ id, challengeId, body }).then((result) => setHasWriteFailed(!result.ok));
    }
  }, [id, challengeId, body, hasChanges, isTooLong, saveDraft, discardDraft]);

  if (isTooLong) {
    return {
      hasChanges,
      draftProblem: 'This is too long to keep as a draft. Shorten it before you leave.',
    };
  }
  if (hasChanges && hasWriteFailed) {
    return {
      hasChanges,
      draftProblem: 'The draft could not be stored, so this text is only on screen.',
    };
  }
  return { hasChanges, draftProblem: null };
}
