import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { Section } from '@/components/Section';
import { CORNER, SPACE } from '@/components/theme';
import { createThemedStyles } from '@/components/themeContext';
import { Typography } from '@/components/Typography';
import { formatCount } from '@/core/text';
import { getLatestAttempt, isActive, type Challenge } from '@/domain/challenge';
import { listNoteDays } from '@/domain/journal';
import { findNextTarget } from '@/domain/milestones';
import { getBestEarlierDays } from '@/domain/statistics';
import { getCurrentDay, getStreakDays } from '@/domain/streak';
import { useTick } from '@/hooks/useTick';
import type { ChallengeProps } from '../ChallengeLoader';
import { useChallengeNotes } from '../useChallengeNotes';
import { DayGrid } from './DayGrid';

function describeNextTarget(challenge: Challenge, streakDays: number): string {
  const target = findNextTarget(challenge, streakDays);
  if (target.kind === 'milestone' && streakDays === 0) return 'Next: your first full day';
  const goal = {
    finish: 'finish',
    'beat-best': 'beat your best',
    milestone: `reach ${target.streakDays}`,
  }[target.kind];
  return `${formatCount(target.streakDays - streakDays, 'more day')} to ${goal}`;
}

function LegendItem({
  marker,
  label,
}: {
  marker: 'bestMarker' | 'noteMarker';
  label: string;
}): ReactElement {
  const styles = useThemedStyles();
  return (
    <View style={styles.legendItem}>
      <View style={styles[marker]} />
      <Typography variant="small" style={layout.shrink}>
        {label}
      </Typography>
    </View>
  );
}

export function DayGridCard({ challenge }: ChallengeProps): ReactElement {
  const notes = useChallengeNotes(challenge.id) ?? [];
  const noteDays = [...new Set(listNoteDays(challenge, getLatestAttempt(challenge), notes))];
  const streakDays = useTick((now) => getStreakDays(challenge, now));
  const currentDay = useTick((now) => (isActive(challenge) ? getCurrentDay(challenge, now) : null));
  const bestDay = getBestEarlierDays(challenge);
  const targetLine = isActive(challenge) && (
    <Typography variant="small" color="amber" style={layout.shrink}>
      {describeNextTarget(challenge, streakDays)}
    </Typography>
  );

  return (
    <Card>
      <Section label="Day by day" accessory={targetLine}>
        <DayGrid
          durationDays={challenge.durationDays}
          keptDayCount={streakDays}
          currentDay={currentDay}
          bestDay={bestDay}
          noteDays={noteDays}
        />
      </Section>
      {(bestDay > 0 || noteDays.length > 0) && (
        <View aria-hidden style={layout.wrappingRow}>
          {bestDay > 0 && <LegendItem marker="bestMarker" label="Best earlier attempt" />}
          {noteDays.length > 0 && <LegendItem marker="noteMarker" label="Has a note" />}
        </View>
      )}
    </Card>
  );
}

const useThemedStyles = createThemedStyles((palette) => ({
  legendItem: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.tiny,
    paddingEnd: SPACE.tiny,
  },
  bestMarker: {
    width: 11,
    height: 11,
    borderRadius: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.amber,
    backgroundColor: palette.amberTint,
  },
  noteMarker: { width: 5, height: 5, borderRadius: CORNER.round, backgroundColor: palette.brand },
}));
