import { createStore, type StoreApi } from 'zustand';

import { findLatestSelfCheck } from '../domain/selfCheck/selfCheck';
import type { SelfCheck, SelfCheckResult } from '../schemas/selfCheck';
import { createDatedRecord } from './createDatedRecord';
import type { StoreContext } from './storeContext';

export interface SelfCheckState {
  latest: SelfCheck | null;
  /** The unfinished self-check. It is kept in memory only. */
  attempt: Pick<SelfCheck, 'seed' | 'answers'> | null;
  loadLatestSelfCheck(): Promise<void>;
  /** The first answer for another `seed` replaces the attempt. */
  setAnswer(seed: string, index: number, answer: number): void;
  discardAttempt(): void;
  /** Ends the attempt once the write has succeeded. */
  saveSelfCheck(result: SelfCheckResult): Promise<void>;
}

export function createSelfCheckStore({
  services,
  repositories,
}: StoreContext): StoreApi<SelfCheckState> {
  return createStore((set, get) => ({
    latest: null,
    attempt: null,
    loadLatestSelfCheck: async () =>
      set({ latest: findLatestSelfCheck((await repositories.selfChecks.readLatest(1)).items) }),
    setAnswer(seed, index, answer) {
      const { attempt } = get();
      const answers = attempt?.seed === seed ? [...attempt.answers] : [];
      answers[index] = answer;
      set({ attempt: { seed, answers } });
    },
    discardAttempt: () => set({ attempt: null }),
    async saveSelfCheck(result) {
      const selfCheck = { ...createDatedRecord(services), ...result };
      await repositories.selfChecks.saveRecord(selfCheck);
      set({ latest: selfCheck, attempt: null });
    },
  }));
}
