import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { LoadFailure } from '@/components/LoadFailure';
import { navigateBack } from '@/components/navigateBack';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { Challenge } from '@/domain/challenge';
import { useChallenges } from '@/state/storeHooks';

export interface ChallengeProps {
  challenge: Challenge;
}

interface ChallengeLoaderProps {
  component: ComponentType<ChallengeProps>;
}

/** Renders `component` for the route's `id`, and goes back if that challenge is then deleted. */
export function ChallengeLoader({ component: Content }: ChallengeLoaderProps): ReactElement | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isFocused = useIsFocused();
  const challenge = useChallenges((state) => state.challenges.find((item) => item.id === id));
  const hasLoadFailed = useChallenges((state) => state.loadStatus === 'failed');
  const loadChallenges = useChallenges((state) => state.loadChallenges);
  const [idFoundOnMount] = useState(challenge?.id);
  const isDeleted = !challenge && id === idFoundOnMount;

  useEffect(() => {
    if (isDeleted && isFocused) navigateBack();
  }, [isDeleted, isFocused]);

  if (challenge) return <Content key={challenge.id} challenge={challenge} />;
  if (isDeleted) return null;
  if (!hasLoadFailed) return <NotFoundScreen subject="Challenge" />;
  return (
    <ScrollScreen header={{ title: 'Challenge', hasBackButton: true }}>
      <LoadFailure subject="challenges" onRetry={loadChallenges} />
    </ScrollScreen>
  );
}
