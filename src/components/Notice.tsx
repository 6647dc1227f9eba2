import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertText } from './AlertText';
import { layout } from './layout';
import { CORNER, SPACE } from './theme';
import { usePalette } from './themeContext';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface NoticeProps {
  /** Nothing is rendered without a message. */
  message: string | null | undefined;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'error', action }: NoticeProps): ReactElement | null {
  const palette = usePalette();
  if (!message) return null;

  const { text, background } = TONES[tone];
  return (
    <View style={[layout.row, styles.notice, { backgroundColor: palette[background] }]}>
      <AlertText message={message} variant="label" color={text} style={styles.message} />
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Typography variant="emphasis" color={text}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.medium, borderRadius: CORNER.control },
  message: { flex: 1, paddingVertical: SPACE.medium },
  action: { alignItems: 'center', justifyContent: 'center' },
});
