import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  memo,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, TextInput, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSystemBack } from '@/hooks/useSystemBack';
import { InputComponentContext } from '../Input';
import { CORNER, MOTION_DURATION_MS, SPACE } from '../theme';
import { createThemedStyles } from '../themeContext';
import { layout } from '../layout';
import { SHEET_TITLE_ID, useSheet } from './sheetContext';
import { useDialogFocus } from './useDialogFocus';

/**
 * Taps anywhere are ignored for this long after opening. DoubleTapGuard is not enough before an
 * irreversible action: it covers one position, and can expire before a slow sheet has mounted.
 */
const TAP_GUARD_MS = 500;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };
// BottomSheetTextInput throws on blur in a browser.
const SHEET_INPUT = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface SheetFrameProps {
  isOpen: boolean;
  onClosed: () => void;
  children: ReactNode;
}

// The library's own background and handle have the accessibility role of a slider.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useThemedStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useThemedStyles().handle} />;
}

/** A closed, hidden sheet. Mounting it runs the libraries' one-time set-up ahead of the first tap. */
export const SheetPreloader = memo(function SheetPreloader(): ReactElement {
  return (
    <GestureHandlerRootView style={{ display: 'none' }}>
      <BottomSheet index={-1}>
        <BottomSheetScrollView>{null}</BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
});

export function SheetFrame({ isOpen, onClosed, children }: SheetFrameProps): ReactElement {
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();
  const { closeSheet } = useSheet();
  const sheetRef = useRef<BottomSheet>(null);
  const dialogRef = useDialogFocus(isOpen);
  const [isTapGuardActive, setIsTapGuardActive] = useState(true);
  // The index runs from -1 when closed to 0 when open.
  const animatedIndex = useSharedValue(-1);
  const backdropFade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const finishClosing = useEffectEvent(onClosed);

  useSystemBack(closeSheet);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTapGuardActive(false), TAP_GUARD_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  useEffect(() => {
    if (isOpen) return;
    Keyboard.dismiss();
    sheetRef.current?.close();
    // The library ignores close() before its first layout, and then never calls onClose.
    const timeoutId = setTimeout(() => finishClosing(), MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen]);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <AnimatedPressable
        aria-hidden
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, styles.backdrop, backdropFade]}
        onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : closeSheet())}
      />
      <View style={[layout.column, styles.passThrough]}>
        <BottomSheet
          ref={sheetRef}
          // With the defaults, VoiceOver reads the sheet as one slider and skips its buttons.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          topInset={insets.top + SPACE.small}
          onClose={onClosed}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              ref={dialogRef}
              role="dialog"
              aria-modal
              aria-labelledby={SHEET_TITLE_ID}
              tabIndex={-1}
              onAccessibilityEscape={closeSheet}
              style={[styles.dialog, { paddingBottom: insets.bottom + SPACE.large }]}
            >
              <InputComponentContext value={SHEET_INPUT}>{children}</InputComponentContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      {isTapGuardActive && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </GestureHandlerRootView>
  );
}

const useThemedStyles = createThemedStyles((palette) => ({
  backdrop: { backgroundColor: palette.backdrop },
  passThrough: { pointerEvents: 'box-none' },
  background: {
    backgroundColor: palette.card,
    borderTopLeftRadius: CORNER.hero,
    borderTopRightRadius: CORNER.hero,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: SPACE.tiny,
    marginVertical: SPACE.medium,
    borderRadius: CORNER.round,
    backgroundColor: palette.outline,
  },
  dialog: {
    gap: SPACE.medium,
    paddingHorizontal: SPACE.large,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
