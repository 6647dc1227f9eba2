import { useIsFocused } from 'expo-router';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeferredWhileUnfocused } from '@/hooks/useDeferredWhileUnfocused';
import { usePageTitle } from '@/hooks/usePageTitle';
import { MAX_COLUMN_WIDTH, SPACE, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from './theme';
import { ColorSchemeContext } from './themeContext';

export const HasTabBarContext = createContext(false);

interface ScreenProps {
  pageTitle: string;
  children: ReactNode;
}

/** Returns the padding of scrolling content, whose end stays above the home bar and tab bar. */
export function useContentPadding(): ViewStyle {
  const tabBarSpace = useContext(HasTabBarContext) ? TAB_BAR_HEIGHT + TAB_BAR_MARGIN : 0;
  const paddingBottom = useSafeAreaInsets().bottom + tabBarSpace + SPACE.large;
  return { paddingTop: SPACE.tiny, paddingHorizontal: SPACE.large, paddingBottom };
}

/** Returns the width between a screen's side paddings. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) - 2 * SPACE.large;
}

/** The frame of a route: below the status bar and above the keyboard. */
export function Screen({ pageTitle, children }: ScreenProps): ReactElement {
  usePageTitle(pageTitle);
  const paddingTop = useSafeAreaInsets().top;
  const colorScheme = useDeferredWhileUnfocused(useContext(ColorSchemeContext));
  // In a browser an unfocused tab stays in the page, where layout and the Tab key would reach it.
  const isHidden = !useIsFocused() && Platform.OS === 'web';

  return (
    // Android is edge-to-edge, so it needs the padding behaviour too.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop }, isHidden && styles.hidden]}
    >
      <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: { contentVisibility: 'hidden' } as ViewStyle,
});
