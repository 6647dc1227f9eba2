import type { ReactElement } from 'react';
import { Icon, type GlyphName } from './Icon';
import { CORNER, getOutlinedSurface } from './theme';
import { createThemedStyles } from './themeContext';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: GlyphName;
  onPress: () => void;
  kind?: 'outlined' | 'filled' | 'plain';
}

export function IconButton({
  label,
  icon,
  onPress,
  kind = 'outlined',
}: IconButtonProps): ReactElement {
  const styles = useThemedStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.square, styles[kind]]}>
      <Icon name={icon} color={kind === 'filled' ? 'onBrand' : 'primaryText'} />
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles((palette) => ({
  square: { borderRadius: CORNER.card, alignItems: 'center', justifyContent: 'center' },
  outlined: {
    ...getOutlinedSurface(palette),
  },
  filled: { backgroundColor: palette.brand },
  plain: {},
}));
