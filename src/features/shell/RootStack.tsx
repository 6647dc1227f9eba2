import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/layout';
import { SheetHost } from '@/components/sheet/SheetHost';
import { preloadDateFormats } from '@/core/dateFormat';
import { usePreload } from '@/hooks/usePreload';
import { useAppRuntime, useChallenges } from '@/state/storeHooks';
import { watchCompletions } from '@/state/watchCompletions';

/** No route is a native modal, which would be drawn above the sheet host and the lock screen. */
export function RootStack(): ReactElement {
  const { services, stores } = useAppRuntime();
  const completeDueChallenges = useChallenges((state) => state.completeDueChallenges);

  usePreload(preloadDateFormats);
  useEffect(() => watchCompletions(services, stores), [services, stores]);

  return (
    <SheetHost>
      <View style={layout.column}>
        <Stack
          screenOptions={{ headerShown: false }}
          screenListeners={{ state: completeDueChallenges }}
        />
      </View>
    </SheetHost>
  );
}
