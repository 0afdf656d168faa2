import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useFriendsSync } from '../hooks/useFriendsSync';
import { useReminderSync } from '../hooks/useReminderSync';
import { getScreenProps } from './getScreenProps';
import { tabRoutes } from './routes/tabRoutes';
import { TabBar } from './TabBar';
import { ErrorBoundary } from '../components/layout/ErrorBoundary';
import { ErrorView } from '../components/layout/ErrorView';
import { RouteFrame } from './RouteFrame';

const Tab = createBottomTabNavigator();
const TAB_SCREENS = getScreenProps(tabRoutes, { isTab: true });

/** An error in the tabs leaves the stack mounted, so Crisis still opens the plan and the cards. */
export function TabNavigator(): ReactElement {
  return (
    <ErrorBoundary
      renderFallback={(retry) => (
        <RouteFrame header={{ isRoot: true }} accessLevel="public" isTab={false}>
          <ErrorView onRetry={retry} />
        </RouteFrame>
      )}
    >
      <Tabs />
    </ErrorBoundary>
  );
}

function Tabs(): ReactElement {
  useReminderSync();
  useFriendsSync();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TAB_SCREENS.map((screenProps) => (
        <Tab.Screen key={screenProps.name} {...screenProps} />
      ))}
    </Tab.Navigator>
  );
}
