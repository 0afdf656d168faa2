import { browserLocalPersistence } from 'firebase/auth';

import type { AppProps } from '../../src/App';
import { deviceAccessibility } from '../../src/services/accessibility';
import type { AppServices } from '../../src/services/appServices';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import { deviceLaunchScreen } from '../../src/services/launchScreen';
import { browserFiles } from './browserFiles';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { EMULATOR_HOST } from '../emulators/emulatorHost';
import { createEmulatorFriendsApi } from '../emulators/emulators';
import { createFakeMedia } from '../fakeMedia';
import { createFakeReminders } from '../fakes/fakeReminders';
import { prepareApp } from '../prepareApp';
import { SCENARIOS } from '../scenarios';

/** Defined by benchmark/page. The app mounts when it resolves, on the returned state if any. */
export type PrepareLaunch = (services: FakeServices) => Promise<AppProps['initialState']>;

/** Returns the real services that a browser can run, and stand-ins for the rest. */
function createBrowserServices(): AppServices {
  const friendsApi = createEmulatorFriendsApi({
    host: EMULATOR_HOST,
    persistence: browserLocalPersistence,
  });
  return {
    ...createDeviceServices(friendsApi),
    accessibility: { ...deviceAccessibility, announceMessage: () => undefined },
    files: browserFiles,
    mediaStore: createFakeMedia(),
    reminders: createFakeReminders(),
  };
}

async function createBenchmarkProps(prepareLaunch: PrepareLaunch): Promise<AppProps> {
  const services = createFakeServices();
  await deviceLaunchScreen.loadFonts();
  return { services, initialState: await prepareLaunch(services) };
}

export async function createScenarioProps(name: string, textScale: number): Promise<AppProps> {
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  if (!scenario) throw new RangeError(`scenario "${name}" is not in dev/scenarios`);
  const { services, initialState } = await prepareApp({ ...scenario, textScale });
  return { services: { ...services, launchScreen: deviceLaunchScreen }, initialState };
}

/** Returns the props of the preview, or of the scenario in `?scenario=<name>&textScale=<1..2>`. */
export async function createBrowserAppProps(): Promise<AppProps> {
  // This runs before `SCENARIOS` is accessed, which would load content before the benchmark times
  // it.
  const { prepareLaunch } = globalThis as { prepareLaunch?: PrepareLaunch };
  if (prepareLaunch) return createBenchmarkProps(prepareLaunch);

  // e2e/scenarioRunner.ts reads the names and steps from the page.
  Object.assign(globalThis, { scenarios: SCENARIOS.map(({ name, steps }) => ({ name, steps })) });

  const query = new URLSearchParams(location.search);
  const scenarioName = query.get('scenario');
  if (scenarioName === null) return { services: createBrowserServices() };
  return createScenarioProps(scenarioName, Number(query.get('textScale') ?? 1));
}
