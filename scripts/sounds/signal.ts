export const SAMPLE_RATE = 24_000;

/** Values at evenly spaced positions from the start to the end of a sound. */
export type Contour = readonly [number, ...number[]];

/** Returns the next value of a sequence in the range [-1, 1). */
export type NoiseSource = () => number;

export function toSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

/** Returns white noise from a 32-bit linear congruential generator. */
export function createNoise(seed: number): NoiseSource {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 31 - 1;
  };
}

/** Returns noise that moves smoothly to a new random value `rateHz` times a second. */
export function createSmoothNoise(noise: NoiseSource, rateHz: number): NoiseSource {
  let previous = noise();
  let next = noise();
  let progress = 0;
  return () => {
    progress += rateHz / SAMPLE_RATE;
    if (progress >= 1) {
      progress -= 1;
      previous = next;
      next = noise();
    }
    return previous + (next - previous) * getFadeGain(progress);
  };
}

/** Returns a raised cosine that is 0 at `progress` <= 0 and 1 at `progress` >= 1. */
export function getFadeGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, progress)))) / 2;
}

/** Interpolates `contour` at `progress` in [0, 1] with a Catmull-Rom spline. */
export function interpolateContour(contour: Contour, progress: number): number {
  const lastIndex = contour.length - 1;
  const index = Math.floor(progress * lastIndex);
  const fraction = progress * lastIndex - index;
  const getPoint = (offset: number): number =>
    contour[Math.min(lastIndex, Math.max(0, index + offset))] ?? contour[0];
  const [before, start, end, after] = [getPoint(-1), getPoint(0), getPoint(1), getPoint(2)];
  const linear = end - before;
  const quadratic = 2 * before - 5 * start + 4 * end - after;
  const cubic = 3 * (start - end) + after - before;
  return start + (fraction * (linear + fraction * (quadratic + fraction * cubic))) / 2;
}

/** Adds `source` to `target` in place; samples past the end of `target` wrap to its start. */
export function mixInto(
  target: Float64Array,
  source: Float64Array,
  startSeconds: number,
  gain: number,
): void {
  const startIndex = toSampleCount(startSeconds);
  source.forEach((sample, index) => {
    const targetIndex = (startIndex + index) % target.length;
    target[targetIndex] = (target[targetIndex] ?? 0) + sample * gain;
  });
}
