import { render } from '@testing-library/react-native';
import { Profiler } from 'react';

import { type AppSetup, prepareApp } from '../dev/prepareApp';
import { App } from '../src/App';
import { advanceTime } from './renderApp';

export const FRAME_MS = 16;
/** The tab navigator renders once more on a timer after it mounts. */
const STARTUP_MS = 100;

/** Advances one frame at a time, because `act` merges the renders of a longer step into one. */
export async function advanceFrames(durationMs: number, handleFrame?: () => void) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS) {
    await advanceTime(FRAME_MS);
    handleFrame?.();
  }
}

/** Starts the app as `renderApp` does. `onCommit` is called for each React commit after that. */
export async function renderProfiledApp(setup: AppSetup) {
  jest.useFakeTimers();
  const { services, initialState } = await prepareApp(setup);
  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={services} initialState={initialState} />
    </Profiler>,
  );
  await advanceTime();
  await advanceTime();
  await advanceTime(STARTUP_MS);
  onCommit.mockClear();
  return { onCommit };
}
