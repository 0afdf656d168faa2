/** @jest-environment node */
import { createCallCounter } from './rateLimits';

const LIMIT = { maxCount: 2, windowMs: 1000 };

function createExhaustedCounter() {
  const countCall = createCallCounter(LIMIT);
  countCall('ana', 0);
  countCall('ana', 1);
  return countCall;
}

it('refuses a call above the limit until the window ends', () => {
  expect(() => createExhaustedCounter()('ana', 999)).toThrow('rate_limited');
});

it('accepts a call in the next window', () => {
  expect(() => createExhaustedCounter()('ana', 1000)).not.toThrow();
});

it('counts each user separately', () => {
  expect(() => createExhaustedCounter()('bia', 2)).not.toThrow();
});
