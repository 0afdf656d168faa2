import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { useAppearance, useColors } from '../hooks/useAppearance';
import { useLateFirstRun } from '../hooks/useLateFirstRun';
import { usePendingDeletion } from '../hooks/usePendingDeletion';
import { useSessionStore } from '../hooks/useStores';
import type { RouteDefinitions } from './defineRoute';
import { getScreenProps } from './getScreenProps';
import { stackRoutes } from './routes';
import { firstRunRoutes } from './routes/firstRunRoutes';
import { TabNavigator } from './TabNavigator';
import { useAppSwitcherCover } from './useAppSwitcherCover';

const FADE_DURATION_MS = 150;

const Stack = createNativeStackNavigator();

function renderScreens(routes: RouteDefinitions): ReactElement[] {
  return getScreenProps(routes).map((props) => <Stack.Screen key={props.name} {...props} />);
}

const FIRST_RUN_SCREENS = renderScreens(firstRunRoutes);
const STACK_SCREENS = renderScreens(stackRoutes);

export interface RootNavigatorProps {
  /** False until the start-up reads have settled or timed out. */
  isStarted: boolean;
  initialState?: InitialState;
  navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>;
}

export function RootNavigator({
  isStarted,
  initialState,
  navigationRef,
}: RootNavigatorProps): ReactElement {
  const phase = useSessionStore((state) => state.phase);
  const { colorScheme, isMotionReduced } = useAppearance();
  const { background } = useColors();
  usePendingDeletion();
  useLateFirstRun(navigationRef);
  useAppSwitcherCover(navigationRef);
  if (!isStarted) return <View style={{ flex: 1, backgroundColor: background }} />;

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        dark: colorScheme === 'dark',
        colors: { ...DefaultTheme.colors, background },
      }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // Android's fade transition would show the light window background between two dark
          // screens.
          animation: isMotionReduced || Platform.OS === 'android' ? 'none' : 'fade',
          animationDuration: FADE_DURATION_MS,
        }}
      >
        {phase === 'firstRun' ? (
          FIRST_RUN_SCREENS
        ) : (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        )}
        {/* The key closes these screens when first run ends. */}
        <Stack.Group navigationKey={phase}>{STACK_SCREENS}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
