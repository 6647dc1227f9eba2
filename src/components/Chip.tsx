import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, getOutlinedSurface, SPACE } from './theme';
import { createThemedStyles } from './themeContext';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  spokenLabel?: string;
  /** When set, the chip is a radio button. When omitted, it is a plain button. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Chip({ label, spokenLabel, isSelected, style, onPress }: ChipProps): ReactElement {
  const styles = useThemedStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={spokenLabel}
      onPress={onPress}
      style={[styles.pill, isSelected && styles.selected, style]}
    >
      <Typography
        variant="label"
        color={isSelected ? 'onBrand' : 'secondaryText'}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles((palette) => ({
  pill: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.tiny,
    ...getOutlinedSurface(palette, MIN_TARGET_SIZE / 2),
  },
  selected: { backgroundColor: palette.brand, borderColor: palette.brand },
  label: { textAlign: 'center' },
}));
