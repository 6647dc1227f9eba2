import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DoubleTapGuardContext } from './DoubleTapGuard';
import { getKeyboardProps } from './keyboardProps';
import { MIN_TARGET_SIZE } from './theme';

/** The function that plays the haptic for a choice. */
export const ChoiceHapticContext = createContext<() => void>(() => undefined);

interface TouchableProps extends AccessibilityProps {
  role?: 'button' | 'radio' | 'switch' | 'tab';
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a thumb-sized target that shows when it is pressed. */
export function Touchable({
  role = 'button',
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const playChoiceHaptic = useContext(ChoiceHapticContext);
  const guardTapPosition = useContext(DoubleTapGuardContext);
  const isChoice = role !== 'button';

  function handlePress(event?: GestureResponderEvent): void {
    // A key press or a screen reader's activation has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (isChoice) playChoiceHaptic();
    else if (pageX && pageY) guardTapPosition({ pageX, pageY });
    onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      // React Native Web handles the space bar for buttons only.
      {...(isChoice && !isDisabled && getKeyboardProps({ ' ': handlePress }))}
      // VoiceOver has no tab trait, and would not announce the control as one that can be pressed.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.7 },
});
