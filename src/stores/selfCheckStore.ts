import { createStore, type StoreApi } from 'zustand';

import { logError } from '../domain/common/logError';
import { replaceAnswer } from '../domain/screeners/screeners';
import { findLatestSelfCheck, isFutureSelfCheck } from '../domain/selfCheck/selfCheck';
import type { SelfCheck, SelfCheckAttempt, SelfCheckResult } from '../schemas/selfCheck';
import { createDatedRecord } from './createDatedRecord';
import type { StoreContext } from './storeContext';

export interface SelfCheckState {
  latest: SelfCheck | null;
  /** The unfinished self-check. Each change is also stored, so that it survives a restart. */
  attempt: SelfCheckAttempt | null;
  /** The latest write of `attempt` failed, so it exists only in memory. */
  isAttemptUnsaved: boolean;
  loadLatestSelfCheck(): Promise<void>;
  /** Loads the latest result and the stored attempt. */
  loadSelfChecks(): Promise<void>;
  /** Replaces the attempt, unless it already has this `seed`. */
  startAttempt(seed: string): void;
  setAnswer(seed: string, index: number, answer: number): void;
  /** Ends the attempt once the write has succeeded. */
  saveSelfCheck(result: SelfCheckResult): Promise<void>;
}

export function createSelfCheckStore({
  services,
  repositories,
}: StoreContext): StoreApi<SelfCheckState> {
  const { selfChecks, selfCheckAttempt } = repositories;

  /** Returns the latest result. One dated in the future is returned only when no other exists. */
  async function readLatestSelfCheck(): Promise<SelfCheck | null> {
    const now = services.clock.getNow();
    const items: SelfCheck[] = [];
    const listPastItems = (): SelfCheck[] => items.filter((item) => !isFutureSelfCheck(item, now));
    await selfChecks.forEachMonth((monthItems) => {
      items.push(...monthItems);
      return listPastItems().length === 0;
    });
    return findLatestSelfCheck(listPastItems()) ?? findLatestSelfCheck(items);
  }

  return createStore((set, get) => {
    function getAttempt(seed: string): SelfCheckAttempt {
      const { attempt } = get();
      return attempt?.seed === seed
        ? attempt
        : { id: services.random.createId(), seed, answers: [] };
    }

    async function saveAttempt(attempt: SelfCheckAttempt | null): Promise<void> {
      set({ attempt });
      try {
        await (attempt
          ? selfCheckAttempt.updateValue(() => attempt)
          : selfCheckAttempt.removeValue());
        set({ isAttemptUnsaved: false });
      } catch (error) {
        logError('Self-check attempt save', error);
        set({ isAttemptUnsaved: true });
      }
    }

    return {
      latest: null,
      attempt: null,
      isAttemptUnsaved: false,
      loadLatestSelfCheck: async () => set({ latest: await readLatestSelfCheck() }),
      async loadSelfChecks() {
        const stored = await selfCheckAttempt.readValue();
        await get().loadLatestSelfCheck();
        // A failed removal can leave a stored attempt whose result is already saved, so that one is
        // ignored.
        if (!get().attempt && stored?.id !== get().latest?.id) set({ attempt: stored });
      },
      startAttempt: (seed) => void saveAttempt(getAttempt(seed)),
      setAnswer(seed, index, answer) {
        const attempt = getAttempt(seed);
        void saveAttempt({ ...attempt, answers: replaceAnswer(attempt.answers, index, answer) });
      },
      async saveSelfCheck(result) {
        const selfCheck = {
          ...createDatedRecord(services),
          ...result,
          id: getAttempt(result.seed).id,
        };
        await selfChecks.saveRecord(selfCheck);
        set({ latest: selfCheck });
        void saveAttempt(null);
      },
    };
  });
}
