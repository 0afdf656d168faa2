import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { prepareApp } from '../dev/prepareApp';
import { LastTapContext } from '../src/hooks/useDoubleTapFilter';
import { ServicesContext } from '../src/hooks/useServices';
import { StoresContext } from '../src/hooks/useStores';
import { createStores } from '../src/stores/createStores';

/** Renders a shared component that belongs to no screen, on real stores and fake services. */
export async function renderComponent(element: ReactElement) {
  jest.useFakeTimers();
  const { services } = await prepareApp({});
  render(
    <ServicesContext value={services}>
      <StoresContext value={createStores(services, jest.fn())}>
        <LastTapContext value={{ current: null }}>
          <NavigationContainer>{element}</NavigationContainer>
        </LastTapContext>
      </StoresContext>
    </ServicesContext>,
  );
}
