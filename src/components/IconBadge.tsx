import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type GlyphName } from './Icon';
import { CORNER, type ColorRole } from './theme';
import { usePalette } from './themeContext';

interface IconBadgeProps {
  name: GlyphName;
  size?: number;
  color?: ColorRole;
  background?: ColorRole;
}

export function IconBadge({
  name,
  size = 42,
  color = 'brand',
  background = 'brandTint',
}: IconBadgeProps): ReactElement {
  const backgroundColor = usePalette()[background];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: CORNER.round, alignItems: 'center', justifyContent: 'center' },
});
