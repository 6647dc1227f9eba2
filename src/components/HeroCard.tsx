import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER, HERO_GRADIENT, SPACE } from './theme';

interface HeroCardProps {
  gradient?: readonly [string, string];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function HeroCard({
  gradient = HERO_GRADIENT,
  style,
  children,
}: HeroCardProps): ReactElement {
  return (
    <LinearGradient colors={gradient} style={[styles.hero, style]}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACE.medium, padding: SPACE.large + SPACE.tiny, borderRadius: CORNER.hero },
});
