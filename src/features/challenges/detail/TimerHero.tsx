import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { HeroCard } from '@/components/HeroCard';
import { layout } from '@/components/layout';
import { Typography } from '@/components/Typography';
import { formatWeekdayDateTime } from '@/core/dateFormat';
import { formatDurationInWords, formatExactDuration } from '@/core/durationFormat';
import { getCompletionTime, getCurrentDay, getElapsedMs, getTimeLeftInDay } from '@/domain/streak';
import { useTick, useToday } from '@/hooks/useTick';
import type { ChallengeProps } from '../ChallengeLoader';
import { LiveProgress } from '../LiveProgress';
import { TIMER_UNITS, useTimerField, type TimerFieldProps } from '../useTimerField';

const UNIT_LABELS = { days: 'days', hours: 'hours', minutes: 'min', seconds: 'sec' };
// Assistant has no tabular figures, so each field reserves the width of its widest digits.
const DIGIT_WIDTH = 23;

function TimerField(props: TimerFieldProps): ReactElement {
  const digits = useTimerField(props);
  const minWidth = Math.max(digits.length, 2) * DIGIT_WIDTH * PixelRatio.getFontScale();
  return (
    <View style={[styles.field, { minWidth }]}>
      <Typography variant="display" color="onHero">
        {digits}
      </Typography>
      <Typography variant="small" color="onHeroQuiet">
        {digits === '1' ? 'day' : UNIT_LABELS[props.unit]}
      </Typography>
    </View>
  );
}

export function TimerHero({ challenge }: ChallengeProps): ReactElement {
  const today = useToday();
  const currentDay = useTick((now) => getCurrentDay(challenge, now));
  const timeLeft = useTick((now) => formatExactDuration(getTimeLeftInDay(challenge, now)));
  // The spoken label has no seconds, so a screen reader does not repeat it on each tick.
  const spokenTime = useTick((now) => formatDurationInWords(getElapsedMs(challenge, now)));
  const nextEvent = currentDay < challenge.durationDays ? `Day ${currentDay + 1}` : 'Complete';

  return (
    <HeroCard>
      <View style={layout.splitRow}>
        <Typography variant="heading" color="onHero" style={layout.shrink}>
          {`Day ${currentDay} of ${challenge.durationDays}`}
        </Typography>
        <Typography variant="small" color="onHeroQuiet">{`${nextEvent} in ${timeLeft}`}</Typography>
      </View>
      <View accessible role="timer" aria-label={`Kept for ${spokenTime}`} style={layout.splitRow}>
        {TIMER_UNITS.map((unit) => (
          <TimerField key={unit} challenge={challenge} unit={unit} />
        ))}
      </View>
      <LiveProgress challenge={challenge} color="onHero" trackColor="heroTrack" />
      <Typography variant="small" color="onHeroQuiet">
        {`Ends ${formatWeekdayDateTime(getCompletionTime(challenge), today)}`}
      </Typography>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ field: { alignItems: 'center' } });
