import { PAW_RATE_LIMIT, PRESET_RATE_LIMIT, SIGNAL_MAX_COUNT } from '../../contract/limits';
import type { StoredSignal } from './documents';
import { appendSignal } from './signalFeeds';

function createPaw(atMs: number): StoredSignal {
  return { id: `signal-${atMs}`, kind: 'paw', presetId: null, requestId: null, atMs };
}

it('evicts the oldest paws and keeps an older preset', () => {
  const preset: StoredSignal = { ...createPaw(0), kind: 'preset', presetId: 1 };
  const paws = Array.from({ length: 25 }, (_value, index) => createPaw(index + 1));

  expect(paws.reduce(appendSignal, [preset])).toEqual([preset, ...paws.slice(-SIGNAL_MAX_COUNT)]);
});

it.each([PAW_RATE_LIMIT, PRESET_RATE_LIMIT])('keeps enough signals to enforce %o', (limit) => {
  expect(SIGNAL_MAX_COUNT).toBeGreaterThanOrEqual(limit.maxCount);
});
