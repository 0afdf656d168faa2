import type { AppSetup } from '../dev/prepareApp';
import type { AppServices } from '../src/services/appServices';
import { renderApp } from './renderApp';

/** Starts the app as `renderApp` does, with the real `deviceServices` in place of their fakes. */
export function renderWithDeviceServices(deviceServices: Partial<AppServices>, setup: AppSetup) {
  return renderApp({
    ...setup,
    setUp(context) {
      Object.assign(context.services, deviceServices);
      return setup.setUp?.(context);
    },
  });
}
