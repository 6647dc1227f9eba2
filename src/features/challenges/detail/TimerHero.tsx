import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { HeroCard } from '@/components/HeroCard';
import { layout } from '@/components/layout';
import { MAX_DISPLAY_SCALE, Typography } from '@/components/Typography';
import { formatWeekdayDateTime } from '@/core/dateFormat';
import { formatDurationInWords, formatExactDuration } from '@/core/durationFormat';
import {
  getCompletionTime,
  getCurrentDay,
  getElapsedMs,
  getStreakDays,
  getTimeLeftInDay,
} from '@/domain/streak';
import { useTick, useToday } from '@/hooks/useTick';
import type { ChallengeProps } from '../ChallengeLoader';
import { LiveProgress } from '../LiveProgress';
import { countTimerDigits, TIMER_UNITS, TimerDigits } from '../TimerDigits';

const UNIT_LABELS = { days: 'days', hours: 'hours', minutes: 'min', seconds: 'sec' };
const DIGIT_WIDTH = 23;

export function TimerHero({ challenge }: ChallengeProps): ReactElement {
  const today = useToday();
  const currentDay = useTick((now) => getCurrentDay(challenge, now));
  const streakDays = useTick((now) => getStreakDays(challenge, now));
  const timeLeft = useTick((now) => formatExactDuration(getTimeLeftInDay(challenge, now)));
  // The spoken label has no seconds, so a screen reader does not repeat it on each tick.
  const spokenTime = useTick((now) => formatDurationInWords(getElapsedMs(challenge, now)));
  const nextEvent = currentDay < challenge.durationDays ? `Day ${currentDay + 1}` : 'Complete';
  const digitWidth = DIGIT_WIDTH * Math.min(PixelRatio.getFontScale(), MAX_DISPLAY_SCALE);

  return (
    <HeroCard>
      <View style={layout.splitRow}>
        <Typography variant="heading" color="onHero" style={layout.shrink}>
          {`Day ${currentDay} of ${challenge.durationDays}`}
        </Typography>
        <Typography
          variant="small"
          color="onHeroSecondary"
        >{`${nextEvent} in ${timeLeft}`}</Typography>
      </View>
      <View accessible role="timer" aria-label={`Kept for ${spokenTime}`} style={layout.splitRow}>
        {TIMER_UNITS.map((unit) => (
          <View
            key={unit}
            style={[styles.field, { minWidth: countTimerDigits(unit, streakDays) * digitWidth }]}
          >
            <Typography variant="display" color="onHero">
              <TimerDigits challenge={challenge} unit={unit} />
            </Typography>
            <Typography variant="small" color="onHeroSecondary">
              {unit === 'days' && streakDays === 1 ? 'day' : UNIT_LABELS[unit]}
            </Typography>
          </View>
        ))}
      </View>
      <LiveProgress challenge={challenge} color="onHero" trackColor="heroTrack" />
      <Typography variant="small" color="onHeroSecondary">
        {`Ends ${formatWeekdayDateTime(getCompletionTime(challenge), today)}`}
      </Typography>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ field: { alignItems: 'center' } });
