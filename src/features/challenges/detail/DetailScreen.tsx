import { router } from 'expo-router';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Typography } from '@/components/Typography';
import { getLatestAttempt, isActive } from '@/domain/challenge';
import { getLongestStreak, getStreakDays } from '@/domain/streak';
import { useTick } from '@/hooks/useTick';
import { describeTerms } from '../categories';
import { ChallengeLoader, type ChallengeProps } from '../ChallengeLoader';
import { StatisticsCard } from '../StatisticsCard';
import { DayGridCard } from './DayGridCard';
import { DetailActions } from './DetailActions';
import { ResultHero } from './ResultHero';
import { TimerHero } from './TimerHero';

function StreakStatistics({ challenge }: ChallengeProps): ReactElement {
  const streakDays = useTick((now) => getStreakDays(challenge, now));
  const longestDays = useTick((now) => getLongestStreak(challenge, now));
  return (
    <StatisticsCard
      statistics={[
        {
          label: isActive(challenge) ? 'Current streak' : 'Final streak',
          value: String(streakDays),
        },
        { label: 'Longest streak', value: String(longestDays) },
        { label: 'Attempt', value: `#${getLatestAttempt(challenge).number}` },
      ]}
    />
  );
}

const ChallengeDetail = memo(function ChallengeDetail({ challenge }: ChallengeProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const attempt = getLatestAttempt(challenge);

  // The actions are at the bottom, and the result of a reset or a give-up is at the top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [attempt.number, attempt.outcome]);

  const header = {
    title: challenge.title,
    subtitle: describeTerms(challenge),
    hasBackButton: true,
    actions: isActive(challenge) && (
      <IconButton
        label="Edit"
        icon="create-outline"
        onPress={() => router.navigate(`/challenge/${challenge.id}/edit`)}
      />
    ),
  };

  return (
    <ScrollScreen header={header} pageTitle="Challenge" isHeaderScrollable scrollRef={scrollRef}>
      {challenge.endedAt === null ? (
        <TimerHero challenge={challenge} />
      ) : (
        <ResultHero challenge={challenge} endedAt={challenge.endedAt} />
      )}
      <StreakStatistics challenge={challenge} />
      <Card>
        <Typography variant="section">Failure rule</Typography>
        <Typography>{challenge.rule}</Typography>
      </Card>
      <DayGridCard challenge={challenge} />
      <DetailActions challenge={challenge} />
    </ScrollScreen>
  );
});

export function DetailScreen(): ReactElement {
  return <ChallengeLoader component={ChallengeDetail} />;
}
