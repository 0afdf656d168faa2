import { createTimeSlicer } from './timeSlicer';

it.each([
  [24, 0],
  [25, 1],
])('after %d ms of work, waits for %d timers', (elapsedMs, timerCount) => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const yieldIfDue = createTimeSlicer();
  jest.setSystemTime(Date.now() + elapsedMs);

  void yieldIfDue();

  expect(jest.getTimerCount()).toBe(timerCount);
});
