import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useOnboarded } from '@/state/settings';
import { UnderTabBar } from '@/ui/primitives/layout';
import { useTheme } from '@/ui/primitives/theme';
import { TabBar, TABS } from './TabBar';

export function TabFrame() {
  const { palette } = useTheme();
  if (!useOnboarded()) return <Redirect href="/welcome" />;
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
