import type { ReactElement } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  View,
  type DimensionValue,
  type TextStyle,
} from 'react-native';
import { TIMER_FONT_SIZE, Typography } from '@/components/Typography';
import { getStreakDays } from '@/domain/streak';
import { useTick } from '@/hooks/useTick';
import type { ChallengeProps } from '../ChallengeLoader';
import { countTimerDigits, TIMER_UNITS, TimerDigits } from '../TimerDigits';

// Widths are in multiples of the font size.
const DIGIT_WIDTH = 0.5;
const SUFFIXES = {
  days: { text: 'd', width: 0.75 },
  hours: { text: 'h', width: 0.75 },
  minutes: { text: 'm', width: 1 },
  seconds: { text: 's', width: 0.65 },
};

function getFieldStyle(relativeWidth: number): TextStyle {
  // A fixed width stops a browser from measuring the whole card again on each tick.
  if (Platform.OS === 'web') return { width: `${relativeWidth}em` as DimensionValue };
  // A phone's bold-text setting can widen the digits, so there the field may grow.
  return { minWidth: relativeWidth * TIMER_FONT_SIZE * PixelRatio.getFontScale() };
}

export function CardTimer({ challenge }: ChallengeProps): ReactElement {
  const streakDays = useTick((now) => getStreakDays(challenge, now));

  return (
    <View aria-hidden style={styles.timer}>
      {TIMER_UNITS.map((unit) => {
        const width = countTimerDigits(unit, streakDays) * DIGIT_WIDTH + SUFFIXES[unit].width;
        return (
          <Typography key={unit} variant="timer" style={getFieldStyle(width)}>
            <TimerDigits challenge={challenge} unit={unit} />
            {SUFFIXES[unit].text}
          </Typography>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
});
