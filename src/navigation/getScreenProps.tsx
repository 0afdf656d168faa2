import type { ComponentType, ReactElement } from 'react';

import type { RouteDefinition } from './defineRoute';
import { RouteFrame } from './RouteFrame';

interface ScreenProps {
  name: string;
  getComponent(): ComponentType;
  layout(props: { route: { params?: object }; children: ReactElement }): ReactElement;
}

/** Returns the props of a navigator's `Screen` for each of `routes`, inside its `RouteFrame`. */
export function getScreenProps(routes: object, { isTab = false } = {}): ScreenProps[] {
  // `navigate` checks params where it is called, so their types are no longer needed here.
  const definitions = routes as Record<string, RouteDefinition<unknown>>;

  return Object.entries(definitions).map(([name, { getComponent, getHeader }]) => ({
    name,
    getComponent: getComponent as () => ComponentType,
    layout: ({ route, children }) => (
      <RouteFrame
        header={getHeader(route.params)}
        isTab={isTab}
        hasBack={!isTab && name !== 'Welcome'}
      >
        {children}
      </RouteFrame>
    ),
  }));
}
