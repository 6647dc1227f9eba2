import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { formatCount } from '@/core/text';
import { getFailureMessage } from '@/state/actionErrors';
import { deleteChallengeWithNotes } from '@/state/deleteChallengeWithNotes';
import { useAppRuntime, useJournal } from '@/state/storeHooks';
import type { ChallengeProps } from '../ChallengeLoader';
import { useChallengeNotes } from '../useChallengeNotes';

export function DeleteChallengeSheet({ challenge }: ChallengeProps): ReactElement {
  const { stores } = useAppRuntime();
  const notes = useChallengeNotes(challenge.id);
  const isCountingNotes = useJournal((state) => state.loadStatus === 'loading');
  const attemptsText = formatCount(challenge.attempts.length, 'attempt');
  const notesText = notes ? formatCount(notes.length, 'note') : 'all its notes';

  return (
    <ConfirmSheet
      title={`Delete “${challenge.title}”?`}
      consequence={`Its ${attemptsText} and ${notesText} are deleted with it.`}
      confirmLabel="Delete"
      isConfirmDisabled={isCountingNotes}
      onConfirm={async () =>
        getFailureMessage(await deleteChallengeWithNotes(stores, challenge.id))
      }
    />
  );
}
