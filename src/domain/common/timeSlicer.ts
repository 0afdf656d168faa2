const SLICE_DURATION_MS = 25;

/**
 * Returns a function to await between the steps of a long computation. Once the current slice has
 * run for `SLICE_DURATION_MS`, it yields to the event loop, so that taps are handled.
 */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async function yieldIfDue() {
    if (Date.now() - sliceStartMs < SLICE_DURATION_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  };
}
