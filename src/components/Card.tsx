import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { getOutlinedSurface, SPACE } from './theme';
import { createThemedStyles } from './themeContext';
import { Touchable } from './Touchable';

interface CardProps {
  /** Makes the whole card one button. */
  onPress?: () => void;
  /** What a screen reader says in place of a pressable card's contents. */
  spokenLabel?: string;
  /** Makes a screen reader treat a card with no controls as one item. */
  isGrouped?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  onPress,
  spokenLabel,
  isGrouped,
  style,
  children,
}: CardProps): ReactElement {
  const cardStyle = [useThemedStyles().card, style];
  if (!onPress) {
    return (
      <View accessible={isGrouped} role={isGrouped ? 'group' : undefined} style={cardStyle}>
        {children}
      </View>
    );
  }
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles((palette) => ({
  card: {
    gap: SPACE.tiny,
    padding: SPACE.medium,
    ...getOutlinedSurface(palette),
  },
}));
