import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactElement } from 'react';
import { HasTabBarContext } from '@/components/Screen';
import { usePreload } from '@/hooks/usePreload';
import { FloatingTabBar } from './FloatingTabBar';
import { PrerenderedTab } from './PrerenderedTab';
import { TABS } from './tabs';

export function TabsLayout(): ReactElement {
  const [isLazy, setIsLazy] = useState(true);
  usePreload(() => setIsLazy(false));

  return (
    <HasTabBarContext value={true}>
      <Tabs
        screenOptions={{ headerShown: false, lazy: isLazy }}
        screenLayout={({ children }) => (
          <PrerenderedTab isInitiallyOpen={isLazy}>{children}</PrerenderedTab>
        )}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}
