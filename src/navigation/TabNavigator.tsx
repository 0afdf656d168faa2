import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useFriendsSync } from '../hooks/useFriendsSync';
import { useReminderSync } from '../hooks/useReminderSync';
import { getScreenProps } from './getScreenProps';
import { tabRoutes } from './routes/tabRoutes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const TAB_SCREENS = getScreenProps(tabRoutes, { isTab: true });

export function TabNavigator(): ReactElement {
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
