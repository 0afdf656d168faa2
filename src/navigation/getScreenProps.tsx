import type { FunctionComponent, ReactElement } from 'react';

import type { RouteDefinitions } from './defineRoute';
import { RouteFrame } from './RouteFrame';

interface RouteProps {
  route: { params?: object };
}

interface ScreenProps {
  name: string;
  component: FunctionComponent<RouteProps>;
  layout(props: RouteProps & { children: ReactElement }): ReactElement;
}

/** Returns the props of a navigator's `Screen` for each of `routes`, inside its `RouteFrame`. */
export function getScreenProps(routes: RouteDefinitions, { isTab = false } = {}): ScreenProps[] {
  return Object.entries(routes).map(([name, { renderScreen, getHeader, getAccessLevel }]) => ({
    name,
    component: function RouteScreen({ route }) {
      return renderScreen(route.params);
    },
    layout: ({ route, children }) => (
      <RouteFrame
        header={getHeader(route.params)}
        accessLevel={getAccessLevel(route.params)}
        isTab={isTab}
      >
        {children}
      </RouteFrame>
    ),
  }));
}
