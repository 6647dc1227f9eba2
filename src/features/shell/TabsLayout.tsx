import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { HasTabBarContext } from '@/components/Screen';
import { FloatingTabBar } from './FloatingTabBar';
import { TABS } from './tabs';

export function TabsLayout(): ReactElement {
  return (
    <HasTabBarContext value={true}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}
