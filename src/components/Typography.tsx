import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { FONT_FAMILIES } from './fonts';
import type { ColorRole } from './theme';
import { createThemedStyles } from './themeContext';

export const TIMER_FONT_SIZE = 22;

/** Variants that are already large follow the system's text size only part of the way. */
export const MAX_DISPLAY_SCALE = 1.3;
const MAX_FONT_SCALES: Record<string, number> = { display: MAX_DISPLAY_SCALE, title: 1.4 };

export interface TypographyProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorRole;
}

export function Typography({
  variant = 'body',
  color = variant === 'small' || variant === 'section' ? 'secondaryText' : 'primaryText',
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[variants[variant], colorStyles[color], style]}
    />
  );
}

const useColorStyles = createThemedStyles((palette) =>
  Object.fromEntries(Object.entries(palette).map(([role, color]) => [role, { color }])),
);

const variants = StyleSheet.create({
  display: { fontFamily: FONT_FAMILIES.light, fontSize: 46, lineHeight: 54 },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 36 },
  timer: { fontFamily: FONT_FAMILIES.light, fontSize: TIMER_FONT_SIZE, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  emphasis: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});
