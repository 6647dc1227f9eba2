import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HeroCard } from '@/components/HeroCard';
import { Typography } from '@/components/Typography';
import { formatWeekdayDateTime } from '@/core/dateFormat';
import { formatDurationInWords } from '@/core/durationFormat';
import type { Timestamp } from '@/core/time';
import { getLatestAttempt } from '@/domain/challenge';
import { getCurrentDay, getElapsedMs } from '@/domain/streak';
import { useToday } from '@/hooks/useTick';
import type { ChallengeProps } from '../ChallengeLoader';
import { LiveProgress } from '../LiveProgress';
import { describeCompletion, OUTCOME_TAGS } from '../outcomes';

interface ResultHeroProps extends ChallengeProps {
  endedAt: Timestamp;
}

function describeResult({ challenge, endedAt }: ResultHeroProps): string {
  if (challenge.status === 'completed') return describeCompletion(challenge);
  const length = formatDurationInWords(getElapsedMs(challenge, endedAt));
  return `Given up on day ${getCurrentDay(challenge, endedAt)} of ${challenge.durationDays}, after ${length}`;
}

export function ResultHero({ challenge, endedAt }: ResultHeroProps): ReactElement {
  const today = useToday();
  return (
    <HeroCard>
      <View>
        <Typography variant="heading" color="onHero">
          {OUTCOME_TAGS[getLatestAttempt(challenge).outcome].label}
        </Typography>
        <Typography color="onHero">{describeResult({ challenge, endedAt })}</Typography>
      </View>
      <LiveProgress challenge={challenge} color="onHero" trackColor="heroTrack" />
      <Typography variant="small" color="onHeroSecondary">
        {`Ended ${formatWeekdayDateTime(endedAt, today)}`}
      </Typography>
    </HeroCard>
  );
}
