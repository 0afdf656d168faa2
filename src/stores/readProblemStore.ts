import { createStore, type StoreApi } from 'zustand';

import type { ReadProblem } from '../repositories/database';

export interface ReadProblemState {
  problem: ReadProblem | null;
  /** Each increase makes `useLoadOnFocus` load again. */
  retryCount: number;
  /** Ignores a problem that the user has dismissed since launch. */
  reportReadProblem(problem: ReadProblem): void;
  dismissReadProblem(): void;
  /** Clears `problem`. A read that fails again reports it again. */
  clearReadProblem(): void;
}

export function createReadProblemStore(): StoreApi<ReadProblemState> {
  const dismissedProblems = new Set<ReadProblem | null>();
  return createStore((set, get) => ({
    problem: null,
    retryCount: 0,
    reportReadProblem(problem) {
      if (!dismissedProblems.has(problem)) set({ problem });
    },
    dismissReadProblem() {
      dismissedProblems.add(get().problem);
      set({ problem: null });
    },
    clearReadProblem: () =>
      set(({ retryCount }) => ({ problem: null, retryCount: retryCount + 1 })),
  }));
}
