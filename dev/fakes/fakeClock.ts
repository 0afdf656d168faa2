import type { Clock } from '../../src/services/clock';

/** Monday, 9:41 in São Paulo. */
export const FAKE_START_TIME = '2027-01-11T09:41:00-03:00';

export interface FakeClock extends Clock {
  /** Moves the clock to `instant`, from which it keeps running. No timer fires. */
  setNow(instant: Date | string): void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = Date.parse(FAKE_START_TIME) - Date.now();
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    getMonotonicMs: () => performance.now(),
    setNow(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
  };
}
