import { TEXT_SCALE_MAX } from '../../schemas/settings';
import type { ClockTime } from '../common/localTime';

export type StepDirection = -1 | 1;

const TEXT_SCALE_STEP = 0.25;
const MINUTE_STEP = 5;

/** Returns the nearest multiple of `step` beyond `value` in `direction`. */
function getNextMultiple(value: number, step: number, direction: StepDirection): number {
  const index = direction > 0 ? Math.floor(value / step) : Math.ceil(value / step);
  return (index + direction) * step;
}

/** Returns the next text scale in `direction`, from 1 to `TEXT_SCALE_MAX`. */
export function stepTextScale(textScale: number, direction: StepDirection): number {
  const nextScale = getNextMultiple(textScale, TEXT_SCALE_STEP, direction);
  return Math.min(Math.max(nextScale, 1), TEXT_SCALE_MAX);
}

/** Moves one `unit` of `time` in `direction`. It wraps around and leaves the other unit as it is. */
export function stepClockTime(
  time: ClockTime,
  unit: keyof ClockTime,
  direction: StepDirection,
): ClockTime {
  const [step, modulus] = unit === 'hour' ? [1, 24] : [MINUTE_STEP, 60];
  return { ...time, [unit]: (getNextMultiple(time[unit], step, direction) + modulus) % modulus };
}
