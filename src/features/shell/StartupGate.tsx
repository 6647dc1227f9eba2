import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { FONT_SOURCES } from '@/components/fonts';
import { useChallenges } from '@/state/storeHooks';

/** Keeps the splash screen up until the fonts and the challenges have loaded or failed to. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isLoadingChallenges = useChallenges((state) => state.loadStatus === 'loading');
  const isReady = (areFontsLoaded || fontError !== null) && !isLoadingChallenges;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady ? children : null;
}
