import { act, cleanup, render, screen, userEvent } from '@testing-library/react-native';

import { type AppSetup, prepareApp } from '../dev/prepareApp';
import { App } from '../src/App';
import { MOUNT_DELAY_MS } from '../src/hooks/useMountDelay';

/** Runs the timers of the next `durationMs`, and the promises and renders that they cause. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Starts the real navigator, stores and repositories on fake services and fake timers. It unmounts
 * an earlier app first, so a second call with the same `services` is a restart.
 */
export async function renderApp(setup: AppSetup = {}) {
  cleanup();
  jest.useFakeTimers();
  const { services, repositories, initialState } = await prepareApp(setup);
  render(<App services={services} initialState={initialState} />);
  await advanceTime();
  await advanceTime();
  return { services, repositories, user: userEvent.setup() };
}

/** Presses a control as one deliberate tap: the next press is not part of a double tap. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime(MOUNT_DELAY_MS);
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
}
