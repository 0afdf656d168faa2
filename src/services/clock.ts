export interface Clock {
  getNow(): Date;
}

export const deviceClock: Clock = { getNow: () => new Date() };
