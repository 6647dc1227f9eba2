import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { LoadFailure } from '@/components/LoadFailure';
import { listPastChallenges } from '@/domain/challenge';
import { useToday } from '@/hooks/useTick';
import { useChallenges } from '@/state/storeHooks';
import { PastChallengeRow } from './PastChallengeRow';

export function PastChallengesScreen(): ReactElement {
  const today = useToday();
  const challenges = useChallenges((state) => state.challenges);
  const hasLoadFailed = useChallenges((state) => state.loadStatus === 'failed');
  const loadChallenges = useChallenges((state) => state.loadChallenges);

  return (
    <ListScreen
      header={{ title: 'Past challenges', hasBackButton: true }}
      data={listPastChallenges(challenges)}
      renderItem={({ item }) => <PastChallengeRow challenge={item} today={today} />}
      ListEmptyComponent={
        hasLoadFailed ? (
          <LoadFailure subject="challenges" onRetry={loadChallenges} />
        ) : (
          <EmptyState
            icon="archive-outline"
            title="Nothing here yet"
            message="A challenge moves here when you complete it or give it up."
          />
        )
      }
    />
  );
}
