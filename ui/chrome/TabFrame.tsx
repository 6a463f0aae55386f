import { Tabs } from 'expo-router/js-tabs';
import { UnderTabBar } from '@/ui/primitives/layout';
import { useTheme } from '@/ui/primitives/theme';
import { TabBar, TABS } from './TabBar';

export function TabFrame() {
  const { palette } = useTheme();
  return (
    <UnderTabBar value>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: palette.page } }}
      >
        {TABS.map(({ route, label }) => (
          <Tabs.Screen key={route} name={route} options={{ title: label }} />
        ))}
      </Tabs>
    </UnderTabBar>
  );
}
