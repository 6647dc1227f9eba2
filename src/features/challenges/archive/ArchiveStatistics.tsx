import type { ReactElement } from 'react';
import { formatExactDuration } from '@/core/durationFormat';
import { formatInteger } from '@/core/text';
import { MINUTE_MS, truncateToUnit } from '@/core/time';
import { getAverageLength, getTotalLength } from '@/domain/statistics';
import { countWholeDays, getLongestStreak } from '@/domain/streak';
import { useTick } from '@/hooks/useTick';
import type { ChallengeProps } from '../ChallengeLoader';
import { StatisticsCard } from '../StatisticsCard';

export function ArchiveStatistics({ challenge }: ChallengeProps): ReactElement {
  const totalMs = useTick((now) => truncateToUnit(getTotalLength(challenge, now), MINUTE_MS));
  const longestDays = useTick((now) => getLongestStreak(challenge, now));
  const averageMs = getAverageLength(challenge);
  const totalDays = countWholeDays(totalMs);

  return (
    <StatisticsCard
      statistics={[
        totalDays > 0
          ? { label: totalDays === 1 ? 'Day kept' : 'Days kept', value: formatInteger(totalDays) }
          : { label: 'Time kept', value: formatExactDuration(totalMs) },
        { label: 'Longest streak', value: String(longestDays) },
        { label: 'Average', value: averageMs === null ? '–' : formatExactDuration(averageMs) },
      ]}
    />
  );
}
