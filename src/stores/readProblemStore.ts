import { createStore, type StoreApi } from 'zustand';

import type { ReadProblem } from '../repositories/database';

export interface ReadProblemState {
  problem: ReadProblem | null;
  /** Ignores a problem that the user has dismissed since launch. */
  report(problem: ReadProblem): void;
  dismiss(): void;
  clear(): void;
}

export function createReadProblemStore(): StoreApi<ReadProblemState> {
  const dismissedProblems = new Set<ReadProblem | null>();
  return createStore((set, get) => ({
    problem: null,
    report(problem) {
      if (!dismissedProblems.has(problem)) set({ problem });
    },
    dismiss() {
      dismissedProblems.add(get().problem);
      set({ problem: null });
    },
    clear: () => set({ problem: null }),
  }));
}
