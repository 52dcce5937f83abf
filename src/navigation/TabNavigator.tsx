import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { TabBar } from '@/components/navigation/TabBar';
import { useRole } from '@/hooks/use-session';

import { useRouteBadgeStore } from './route-badges';
import { TAB_OPTIONS, TABS_BY_ROLE } from './tabs';
import type { AppParamList, RegisteredRoute } from './types';

const Tab = createBottomTabNavigator<AppParamList>();

export function TabNavigator({ routes }: { routes: RegisteredRoute[] }) {
  const role = useRole();
  const badgeCounts = useRouteBadgeStore();

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      {TABS_BY_ROLE[role].map((name) => {
        const component = routes.find((route) => route.name === name)?.component;
        const options = { ...TAB_OPTIONS[name], tabBarBadge: badgeCounts[name] };
        return (
          component && <Tab.Screen key={name} name={name} component={component} options={options} />
        );
      })}
    </Tab.Navigator>
  );
}
