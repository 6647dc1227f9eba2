import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { layout } from '@/components/layout';
import { Typography } from '@/components/Typography';
import { getLatestAttempt } from '@/domain/challenge';
import { getCurrentDay } from '@/domain/streak';
import { useTick } from '@/hooks/useTick';
import { CATEGORY_PRESENTATION } from '../categories';
import type { ChallengeProps } from '../ChallengeLoader';
import { LiveProgress } from '../LiveProgress';
import { CardTimer } from './CardTimer';

export const ChallengeCard = memo(function ChallengeCard({
  challenge,
}: ChallengeProps): ReactElement {
  const currentDay = useTick((now) => getCurrentDay(challenge, now));
  const category = CATEGORY_PRESENTATION[challenge.category];
  const dayText = `Day ${currentDay} of ${challenge.durationDays}`;
  const attemptText = `Attempt ${getLatestAttempt(challenge).number}`;

  return (
    <Card
      spokenLabel={`${challenge.title}, ${dayText}, ${attemptText}, ${category.label}`}
      onPress={() => router.navigate(`/challenge/${challenge.id}`)}
      style={layout.stack}
    >
      <View style={layout.row}>
        <IconBadge name={category.icon} />
        <View style={layout.fill}>
          <View style={layout.splitRow}>
            <Typography variant="cardTitle" style={layout.shrink}>
              {challenge.title}
            </Typography>
            <Typography variant="label">{dayText}</Typography>
          </View>
          <View style={layout.splitRow}>
            <CardTimer challenge={challenge} />
            <Typography variant="small">{attemptText}</Typography>
          </View>
        </View>
      </View>
      <LiveProgress challenge={challenge} />
    </Card>
  );
});
