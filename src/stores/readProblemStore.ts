import { createStore, type StoreApi } from 'zustand';

import type { ReadProblem } from '../repositories/database';

export interface ReadProblemState {
  problem: ReadProblem | null;
  /** Each increase makes `useLoadOnFocus` load again. */
  retryCount: number;
  /** Ignores a problem that the user has dismissed since launch. */
  report(problem: ReadProblem): void;
  dismiss(): void;
  /** Clears `problem`. A read that fails again reports it again. */
  retry(): void;
}

export function createReadProblemStore(): StoreApi<ReadProblemState> {
  const dismissedProblems = new Set<ReadProblem | null>();
  return createStore((set, get) => ({
    problem: null,
    retryCount: 0,
    report(problem) {
      if (!dismissedProblems.has(problem)) set({ problem });
    },
    dismiss() {
      dismissedProblems.add(get().problem);
      set({ problem: null });
    },
    retry: () => set(({ retryCount }) => ({ problem: null, retryCount: retryCount + 1 })),
  }));
}
