import type { InitialState } from '@react-navigation/native';

import type { StackParamList, TabParamList } from '../src/navigation/routes';
import { createRepositories, type Repositories } from '../src/repositories/createRepositories';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';

type StackRoute = {
  [Name in keyof StackParamList]: { name: Name; params?: StackParamList[Name] };
}[keyof StackParamList];

export interface AppContext {
  services: FakeServices;
  /** These use the app's storage, for seeding it and for reading what the app wrote. */
  repositories: Repositories;
}

export interface AppSetup {
  /** The default is a user who has finished first run. */
  isFirstRun?: boolean;
  tab?: keyof TabParamList;
  /** The app starts with this route on top of the tabs, or of the Welcome screen. */
  route?: StackRoute;
  textScale?: number;
  /** Reuses the services of an earlier launch, to simulate a restart with the same storage. */
  services?: FakeServices;
  /** Seeds data and configures simulated failures before the app starts. */
  setUp?(context: AppContext): unknown;
}

/** Creates and seeds the fake services on which a test or a scenario starts the app. */
export async function prepareApp({
  isFirstRun = false,
  tab = 'Home',
  route,
  textScale = 1,
  services: earlierServices,
  setUp,
}: AppSetup): Promise<AppContext & { initialState: InitialState }> {
  const services = earlierServices ?? createFakeServices();
  const repositories = createRepositories(services.storage, () => undefined);
  if (!isFirstRun && !earlierServices) await repositories.firstRunCompleted.updateValue(() => true);
  if (textScale !== 1) await repositories.settings.writeFields({ textScale });
  await setUp?.({ services, repositories });

  const firstRoute = isFirstRun ? { name: 'Welcome' } : { name: 'Tabs', params: { screen: tab } };
  const routes = route ? [firstRoute, route] : [firstRoute];
  return { services, repositories, initialState: { routes, index: routes.length - 1 } };
}
