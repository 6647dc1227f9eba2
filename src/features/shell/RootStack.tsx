import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { layout } from '@/components/layout';
import { SheetHost } from '@/components/sheet/SheetHost';
import { preloadDateFormats } from '@/core/dateFormat';
import { usePreload } from '@/hooks/usePreload';
import { useAppRuntime, useChallenges } from '@/state/storeHooks';
import { watchCompletions } from '@/state/watchCompletions';
import { useBrowserTabSync } from './useBrowserTabSync';

/** No route is a native modal, which would be drawn above the sheet host and the lock screen. */
export function RootStack(): ReactElement {
  const { services, stores } = useAppRuntime();
  const completeDueChallenges = useChallenges((state) => state.completeDueChallenges);

  useBrowserTabSync();
  usePreload(preloadDateFormats);
  useEffect(() => watchCompletions(services, stores), [services, stores]);

  return (
    <DoubleTapGuard>
      <SheetHost>
        <View style={layout.column}>
          <Stack
            screenOptions={{ headerShown: false }}
            screenListeners={{ state: completeDueChallenges }}
          />
        </View>
      </SheetHost>
    </DoubleTapGuard>
  );
}
