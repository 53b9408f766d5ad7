import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useTheme } from '../../design-system';
import { DiarySnapshotProvider } from '../../providers/DiaryProvider';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { useIsActiveTab } from './useIsActiveTab';

function TabContent({ children }: { children: ReactNode }) {
  return <DiarySnapshotProvider isFrozen={!useIsActiveTab()}>{children}</DiarySnapshotProvider>;
}

export function TabsLayout() {
  const backgroundColor = useTheme().colors.background;
  return (
    <Tabs
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenLayout={({ children }) => <TabContent>{children}</TabContent>}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor } }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
