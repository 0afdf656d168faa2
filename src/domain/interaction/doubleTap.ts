export const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_MAX_DISTANCE = 32;

/** `x` and `y` are window coordinates in points. */
export interface Tap {
  controlId: string;
  timeMs: number;
  x: number;
  y: number;
}

export function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    Math.abs(second.timeMs - first.timeMs) < DOUBLE_TAP_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) <= DOUBLE_TAP_MAX_DISTANCE
  );
}
