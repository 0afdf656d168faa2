import { createStore, type StoreApi } from 'zustand';

import { compareNewestFirst } from '../domain/common/dates';
import { replaceAnswer, scoreScreener } from '../domain/screeners/screeners';
import type { Screener, ScreenerType } from '../schemas/screener';
import { createDatedRecord } from './createDatedRecord';
import type { StoreContext } from './storeContext';

/** One run through a screener. It is kept in memory, so that leaving the screen loses nothing. */
interface ScreenerAttempt {
  answers: readonly number[];
  /** Set by the first `submit`. Its id and date never change, so an attempt is one record. */
  result?: Screener;
  /** The latest version of `result` that a write has stored. */
  storedResult?: Screener;
  saveError?: Error;
}

export interface ScreenerState {
  attempts: Record<ScreenerType, ScreenerAttempt>;
  /** Newest first. */
  results: Screener[];
  hasOlderResults: boolean;
  /** Loads the newest months that hold `minCount` results. */
  loadResults(minCount: number): Promise<void>;
  /** Once the attempt has a result, each change is also submitted. */
  setAnswer(type: ScreenerType, itemIndex: number, answer: number): void;
  /** Scores the attempt and starts its write. A failure is reported in `saveError`. */
  submitAttempt(type: ScreenerType): void;
  resetAttempt(type: ScreenerType): void;
  /** Resets the attempt if its result is stored. */
  closeAttempt(type: ScreenerType): void;
  removeScreener(screener: Screener): Promise<void>;
}

const EMPTY_ATTEMPT: ScreenerAttempt = { answers: [] };

export function createScreenerStore({
  services,
  repositories,
}: StoreContext): StoreApi<ScreenerState> {
  return createStore((set, get) => {
    function updateAttempt(type: ScreenerType, patch: Partial<ScreenerAttempt>): void {
      set(({ attempts }) => ({
        attempts: { ...attempts, [type]: { ...attempts[type], ...patch } },
      }));
    }

    async function saveResult(result: Screener): Promise<void> {
      const outcome = await repositories.screeners.saveRecord(result).then(
        () => ({ storedResult: result, saveError: undefined }),
        (saveError: Error) => ({ saveError }),
      );
      if (get().attempts[result.type].result?.id === result.id) updateAttempt(result.type, outcome);
    }

    return {
      attempts: { PHQ9: EMPTY_ATTEMPT, GAD7: EMPTY_ATTEMPT },
      results: [],
      hasOlderResults: false,
      async loadResults(minCount) {
        const { items, hasOlder } = await repositories.screeners.readLatest(minCount);
        set({ results: items.sort(compareNewestFirst), hasOlderResults: hasOlder });
      },
      setAnswer(type, itemIndex, answer) {
        const { answers, result } = get().attempts[type];
        updateAttempt(type, { answers: replaceAnswer(answers, itemIndex, answer) });
        if (result) get().submitAttempt(type);
      },
      submitAttempt(type) {
        const attempt = get().attempts[type];
        const result = {
          ...(attempt.result ?? createDatedRecord(services)),
          ...scoreScreener(type, attempt.answers),
        };
        updateAttempt(type, { result, saveError: undefined });
        void saveResult(result);
      },
      resetAttempt: (type) =>
        set(({ attempts }) => ({ attempts: { ...attempts, [type]: EMPTY_ATTEMPT } })),
      closeAttempt(type) {
        const { result, storedResult } = get().attempts[type];
        if (result && result === storedResult) get().resetAttempt(type);
      },
      async removeScreener(screener) {
        const { result, storedResult, saveError } = get().attempts[screener.type];
        const isOpenAttempt = result?.id === screener.id;
        // A result that no write has stored can be discarded while storage still fails.
        const isMemoryOnly = isOpenAttempt && saveError && !storedResult;
        if (!isMemoryOnly) await repositories.screeners.removeRecord(screener);
        if (isOpenAttempt) get().resetAttempt(screener.type);
        set(({ results }) => ({ results: results.filter(({ id }) => id !== screener.id) }));
      },
    };
  });
}
