import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from './theme';
import { usePalette } from './themeContext';
import { TONES, type Tone } from './tones';
import { Typography } from './Typography';

export interface TagProps {
  label: string;
  tone: Tone;
}

export function Tag({ label, tone }: TagProps): ReactElement {
  const { text, background } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: usePalette()[background] }]}>
      <Typography variant="smallStrong" color={text}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: SPACE.medium, paddingVertical: 2, borderRadius: CORNER.round },
});
