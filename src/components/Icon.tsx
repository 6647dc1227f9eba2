import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import type { ColorRole } from './theme';
import { usePalette } from './themeContext';

export type GlyphName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: GlyphName;
  size?: number;
  color?: ColorRole;
}

/** A decorative icon, hidden from assistive technology. */
export function Icon({ name, size = 22, color = 'primaryText' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
