import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View, type ListRenderItemInfo } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';
import { ListScreen } from '@/components/ListScreen';
import { LoadFailure } from '@/components/LoadFailure';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { UnreadableNotice } from '@/components/UnreadableNotice';
import { isActive, type Challenge } from '@/domain/challenge';
import { useDeferredWhileUnfocused } from '@/hooks/useDeferredWhileUnfocused';
import { useChallenges, useSettings } from '@/state/storeHooks';
import { ChallengeCard } from './ChallengeCard';
import { CompletionNotice } from './CompletionNotice';
import { HomeFooter } from './HomeFooter';

/** Every mounted card ticks, so only one screen of them is kept on each side of the visible ones. */
const WINDOW_SIZE = 3;

function openNewChallenge(): void {
  router.navigate('/challenge/new');
}

function openSettings(): void {
  router.navigate('/settings');
}

function renderCard({ item }: ListRenderItemInfo<Challenge>): ReactElement {
  return <ChallengeCard challenge={item} />;
}

const HEADER = {
  title: 'Challenges',
  actions: (
    <>
      <IconButton label="Settings" icon="settings-outline" onPress={openSettings} />
      <IconButton label="New challenge" icon="add" kind="filled" onPress={openNewChallenge} />
    </>
  ),
};

const EMPTY_STATE = (
  <EmptyState
    icon="flag-outline"
    title="No commitments yet"
    message="Make one promise and decide what breaks it. If you break it, you start again from day one."
    action={{ label: 'Create', onPress: openNewChallenge }}
  />
);

const ChallengeList = memo(function ChallengeList({
  challenges,
}: {
  challenges: Challenge[];
}): ReactElement {
  const hasLoadFailed = useChallenges((state) => state.loadStatus === 'failed');
  const unreadableCount = useChallenges((state) => state.unreadableCount);
  const hasUnsavedCompletion = useChallenges((state) => state.hasUnsavedCompletion);
  const loadChallenges = useChallenges((state) => state.loadChallenges);
  const areSettingsUnreadable = useSettings((state) => state.loadStatus === 'unreadable');

  if (hasLoadFailed) {
    return (
      <ScrollScreen header={HEADER}>
        <LoadFailure subject="challenges" onRetry={loadChallenges} />
      </ScrollScreen>
    );
  }

  const activeChallenges = challenges.filter(isActive);
  const justCompleted = challenges.filter((challenge) => challenge.isCompletionNoticePending);
  // An unreadable challenge may be active, so home must not claim that there is none.
  const isEmpty = activeChallenges.length === 0 && unreadableCount === 0;
  const hasNotices =
    unreadableCount > 0 ||
    areSettingsUnreadable ||
    hasUnsavedCompletion ||
    justCompleted.length > 0;

  const notices = (
    <View style={layout.stack}>
      <UnreadableNotice
        count={unreadableCount}
        singular="challenge"
        plural="challenges"
        onRetry={loadChallenges}
      />
      {areSettingsUnreadable && (
        <Notice
          tone="caution"
          message="Your settings could not be read."
          action={{ label: 'Review', onPress: openSettings }}
        />
      )}
      {hasUnsavedCompletion && (
        <Notice
          message="A challenge is complete, but that could not be saved. Storage may be full."
          action={{ label: 'Retry', onPress: loadChallenges }}
        />
      )}
      {justCompleted.map((challenge) => (
        <CompletionNotice key={challenge.id} challenge={challenge} />
      ))}
    </View>
  );

  return (
    <ListScreen
      header={HEADER}
      data={activeChallenges}
      renderItem={renderCard}
      windowSize={WINDOW_SIZE}
      ListHeaderComponent={hasNotices ? notices : null}
      ListEmptyComponent={isEmpty ? EMPTY_STATE : null}
      ListFooterComponent={<HomeFooter challenges={challenges} hasStarterIdeas={isEmpty} />}
    />
  );
});

export function HomeScreen(): ReactElement {
  const challenges = useDeferredWhileUnfocused(useChallenges((state) => state.challenges));
  return <ChallengeList challenges={challenges} />;
}
