import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Typography } from '@/components/Typography';
import type { ChallengeProps } from '../ChallengeLoader';
import { TIMER_UNITS, useTimerField, type TimerFieldProps } from '../useTimerField';

// Assistant has no tabular figures, so each field reserves the width of its widest digits.
const DIGIT_WIDTH = 11;
const SUFFIXES = {
  days: { text: 'd', width: 16 },
  hours: { text: 'h', width: 16 },
  minutes: { text: 'm', width: 22 },
  seconds: { text: 's', width: 10 },
};

function TimerField(props: TimerFieldProps): ReactElement {
  const digits = useTimerField(props);
  const suffix = SUFFIXES[props.unit];
  const minWidth = (digits.length * DIGIT_WIDTH + suffix.width) * PixelRatio.getFontScale();
  return (
    <Typography variant="timer" style={{ minWidth }}>
      {digits + suffix.text}
    </Typography>
  );
}

export function CardTimer({ challenge }: ChallengeProps): ReactElement {
  return (
    <View aria-hidden style={styles.timer}>
      {TIMER_UNITS.map((unit) => (
        <TimerField key={unit} challenge={challenge} unit={unit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
});
