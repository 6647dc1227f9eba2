import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { getFailureMessage } from '@/state/actionErrors';
import { useChallenges } from '@/state/storeHooks';
import type { ChallengeProps } from '../ChallengeLoader';

export function GiveUpSheet({ challenge }: ChallengeProps): ReactElement {
  const giveUpChallenge = useChallenges((state) => state.giveUpChallenge);
  return (
    <ConfirmSheet
      title={`Give up “${challenge.title}”?`}
      consequence="The timer stops and it moves to Past challenges as abandoned, with its attempts and notes."
      confirmLabel="Give up"
      onConfirm={async () => getFailureMessage(await giveUpChallenge(challenge.id))}
    />
  );
}
