import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../dev/fakes/createFakeServices';
import type { AppSetup } from '../dev/prepareApp';
import { seedLock } from '../dev/seeds/seedLock';
import type { AppLock } from '../src/schemas/appLock';
import { advanceTime, pressControl, renderApp } from './renderApp';

/** Starts the app with `SAMPLE_PIN` set, after the seeds of `setup`. */
export function renderLockedApp(setup: AppSetup = {}, fields: Partial<AppLock> = {}) {
  return renderApp({
    ...setup,
    async setUp(context) {
      await seedLock(context, fields);
      await setup.setUp?.(context);
    },
  });
}

export async function enterPin(pin: string) {
  for (const key of [...pin, 'OK']) await pressControl(key);
}

export function queryLockHeading() {
  return screen.queryByRole('heading', { name: 'Digite o PIN do app' });
}

/** Returns all that is mounted as text, including labels and hidden or covered screens. */
export function getMountedText(): string {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .flatMap(({ props }) => Object.values(props).flat())
    .filter((value) => typeof value === 'string')
    .join('\n');
}

export async function visitBackground(services: FakeServices, durationMs: number) {
  act(() => services.lifecycle.setForeground(false));
  await advanceTime(durationMs);
  act(() => services.lifecycle.setForeground(true));
  await advanceTime();
}
