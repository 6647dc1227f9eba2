import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, Platform, useColorScheme, View } from 'react-native';
import { layout } from '@/components/layout';
import { PALETTES, type ColorScheme } from '@/components/theme';
import { ColorSchemeContext } from '@/components/themeContext';
import { ChoiceHapticContext } from '@/components/Touchable';
import type { ThemeChoice } from '@/domain/settings';
import { useAppRuntime, useSettings } from '@/state/storeHooks';

/** Themes what the system draws: the keyboard, scroll bars and prompts. */
function applySystemTheme(choice: ThemeChoice): void {
  if (Platform.OS === 'web') {
    document.documentElement.style.colorScheme = choice === 'system' ? '' : choice;
  } else {
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }
}

/** Gives the shared components their colour scheme and touch feedback. */
export function AppTheme({ children }: PropsWithChildren): ReactElement | null {
  const { haptics } = useAppRuntime().services;
  const isLoading = useSettings((state) => state.loadStatus === 'loading');
  const choice = useSettings((state) => state.settings.theme);
  const systemScheme: ColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  const backgroundColor = PALETTES[scheme].page;

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: PALETTES[scheme].page } };
  }, [scheme]);

  useEffect(() => {
    if (isLoading) return;
    applySystemTheme(choice);
    void setBackgroundColorAsync(backgroundColor);
  }, [isLoading, choice, backgroundColor]);

  if (isLoading) return null;
  return (
    <ColorSchemeContext value={scheme}>
      <ChoiceHapticContext value={haptics.playLightHaptic}>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <NavigationBar style="auto" />
          <View style={[layout.fill, { backgroundColor }]}>{children}</View>
        </ThemeProvider>
      </ChoiceHapticContext>
    </ColorSchemeContext>
  );
}
