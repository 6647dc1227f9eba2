import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { LinkRow } from '@/components/LinkRow';
import { formatDate } from '@/core/dateFormat';
import { formatCount } from '@/core/text';
import type { Timestamp } from '@/core/time';
import { getLatestAttempt } from '@/domain/challenge';
import type { ChallengeProps } from '../ChallengeLoader';
import { OUTCOME_TAGS } from '../outcomes';

interface PastChallengeRowProps extends ChallengeProps {
  today: Timestamp;
}

export const PastChallengeRow = memo(function PastChallengeRow({
  challenge,
  today,
}: PastChallengeRowProps): ReactElement {
  const { outcome, daysReached, endedAt } = getLatestAttempt(challenge);
  const isCompleted = outcome === 'completed';
  const durationText = formatCount(challenge.durationDays, 'day');
  const daysText = isCompleted ? durationText : `${daysReached} of ${durationText}`;

  return (
    <LinkRow
      icon={isCompleted ? 'checkmark-circle-outline' : 'remove-circle-outline'}
      title={challenge.title}
      subtitle={`${OUTCOME_TAGS[outcome].label} · ${daysText} · ${formatDate(endedAt ?? today, today)}`}
      onPress={() => router.navigate(`/challenge/${challenge.id}`)}
    />
  );
});
