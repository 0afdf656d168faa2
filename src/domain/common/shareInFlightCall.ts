export interface SharedCall<Result> {
  /** Starts the task, or returns the promise of the run that is in flight. */
  runTask(): Promise<Result>;
  /** Returns the promise of the run that is in flight, or null. */
  getPendingResult(): Promise<Result> | null;
}

/** Makes concurrent callers share one run of `task`. A call after it has settled runs it again. */
export function shareInFlightCall<Result>(task: () => Promise<Result>): SharedCall<Result> {
  let pendingResult: Promise<Result> | null = null;
  return {
    runTask: () => (pendingResult ??= task().finally(() => (pendingResult = null))),
    getPendingResult: () => pendingResult,
  };
}
