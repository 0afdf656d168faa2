export interface Clock {
  getNow(): Date;
  /** Milliseconds from an arbitrary origin. Setting the phone's clock does not change it. */
  getMonotonicMs(): number;
}

export const deviceClock: Clock = {
  getNow: () => new Date(),
  getMonotonicMs: () => performance.now(),
};
