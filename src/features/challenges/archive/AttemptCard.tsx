import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { ProgressTrack } from '@/components/ProgressTrack';
import { Tag } from '@/components/Tag';
import { TONES } from '@/components/tones';
import { Typography } from '@/components/Typography';
import { formatDateTime } from '@/core/dateFormat';
import { formatExactDuration } from '@/core/durationFormat';
import { formatCount } from '@/core/text';
import { MINUTE_MS, truncateToUnit, type Timestamp } from '@/core/time';
import type { Attempt } from '@/domain/challenge';
import { countWholeDays, getAttemptLength, getDayNumber, getGoalFraction } from '@/domain/streak';
import { useTick } from '@/hooks/useTick';
import type { ChallengeProps } from '../ChallengeLoader';
import { OUTCOME_TAGS } from '../outcomes';

interface AttemptCardProps extends ChallengeProps {
  attempt: Attempt;
  noteCount: number;
  today: Timestamp;
}

function describePeriod({ startedAt, endedAt }: Attempt, today: Timestamp): string {
  const start = formatDateTime(startedAt, today);
  return endedAt === null ? `Since ${start}` : `${start} – ${formatDateTime(endedAt, today)}`;
}

export const AttemptCard = memo(function AttemptCard({
  challenge,
  attempt,
  noteCount,
  today,
}: AttemptCardProps): ReactElement {
  const lengthMs = useTick((now) =>
    truncateToUnit(getAttemptLength(challenge, attempt, now), MINUTE_MS),
  );
  const tag = OUTCOME_TAGS[attempt.outcome];
  const ruleChanges = challenge.ruleChanges.filter((item) => item.attemptNumber === attempt.number);
  const notesPath = `/challenge/${challenge.id}/notes?attempt=${attempt.number}`;

  return (
    <Card isGrouped onPress={noteCount > 0 ? () => router.navigate(notesPath) : undefined}>
      <View style={layout.splitRow}>
        <View style={[layout.wrappingRow, layout.shrink]}>
          <Typography variant="cardTitle">{`Attempt #${attempt.number}`}</Typography>
          <Tag {...tag} />
        </View>
        <Typography variant="emphasis">{formatCount(countWholeDays(lengthMs), 'day')}</Typography>
      </View>
      <ProgressTrack fraction={getGoalFraction(challenge, lengthMs)} color={TONES[tag.tone].text} />
      <View style={layout.splitRow}>
        <Typography variant="small" style={layout.shrink}>
          {describePeriod(attempt, today)}
        </Typography>
        <Typography variant="smallStrong">{formatExactDuration(lengthMs)}</Typography>
      </View>
      {attempt.reason !== null && <Typography>{attempt.reason}</Typography>}
      {ruleChanges.map(({ changedAt, previousRule }, index) => (
        <Typography key={index} variant="small" color="amber">
          {`Rule changed on day ${getDayNumber(challenge, attempt, changedAt)}. Before: “${previousRule}”`}
        </Typography>
      ))}
      {noteCount > 0 && (
        <View style={layout.splitRow}>
          <Typography variant="label" color="brand">
            {formatCount(noteCount, 'note')}
          </Typography>
          <Icon name="chevron-forward" size={16} color="brand" />
        </View>
      )}
    </Card>
  );
});
