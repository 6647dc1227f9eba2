import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER, SPACE, type ColorRole } from './theme';
import { usePalette } from './themeContext';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type ButtonKind = 'filled' | 'tinted' | 'plain' | 'destructive' | 'destructiveTinted';

const KIND_COLORS: Record<ButtonKind, { label: ColorRole; background?: ColorRole }> = {
  filled: { label: 'onBrand', background: 'brand' },
  tinted: { label: 'brand', background: 'brandTint' },
  plain: { label: 'secondaryText' },
  destructive: { label: 'onBrand', background: 'red' },
  destructiveTinted: { label: 'red', background: 'redTint' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, kind = 'filled', style, ...props }: ButtonProps): ReactElement {
  const palette = usePalette();
  const colors = KIND_COLORS[kind];
  const backgroundColor = colors.background && palette[colors.background];
  return (
    <Touchable
      {...props}
      style={[styles.pill, { backgroundColor }, props.isDisabled && styles.disabled, style]}
    >
      <Typography variant="strong" color={colors.label} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.small,
    borderRadius: CORNER.round,
  },
  disabled: { opacity: 0.5 },
  label: { textAlign: 'center' },
});
