import { createStore, type StoreApi } from 'zustand';

import { compareNewestFirst } from '../domain/common/dates';
import { logError } from '../domain/common/logError';
import { replaceAnswer, scoreScreener } from '../domain/screeners/screeners';
import type { Screener, ScreenerType } from '../schemas/screener';
import { createDatedRecord } from './createDatedRecord';
import type { StoreContext } from './storeContext';

/** One run through a screener. It is kept in memory, so that leaving the screen loses nothing. */
export interface ScreenerAttempt {
  /** During a correction, these differ from `result.answers` until the next `submitAttempt`. */
  answers: readonly number[];
  /** The instant of the first answer, or of the user's choice to keep stale answers. */
  startedAt?: Date;
  /** Set by the first `submitAttempt`. Its id and date never change, so an attempt is one record. */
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
  setAnswer(type: ScreenerType, itemIndex: number, answer: number): void;
  /** Scores the attempt and starts its write. A failure is reported in `saveError`. */
  submitAttempt(type: ScreenerType): void;
  resetAttempt(type: ScreenerType): void;
  /** Sets `startedAt` to the current time, so that the answers are no longer stale. */
  renewAttempt(type: ScreenerType): void;
  /** Resets `answers` to those of the attempt's `result`. */
  discardCorrection(type: ScreenerType): void;
  /** Resets the attempt if its result is stored and no correction is pending. */
  closeAttempt(type: ScreenerType): void;
  removeScreener(screener: Screener): Promise<void>;
}

export function hasPendingCorrection({ answers, result }: ScreenerAttempt): boolean {
  return result !== undefined && answers.some((answer, index) => answer !== result.answers[index]);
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
        (saveError: Error) => {
          logError('Screener save', saveError);
          return { saveError };
        },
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
        const { answers, startedAt = services.clock.getNow() } = get().attempts[type];
        updateAttempt(type, { answers: replaceAnswer(answers, itemIndex, answer), startedAt });
      },
      renewAttempt: (type) => updateAttempt(type, { startedAt: services.clock.getNow() }),
      discardCorrection(type) {
        const { result } = get().attempts[type];
        if (result) updateAttempt(type, { answers: result.answers });
      },
      submitAttempt(type) {
        const attempt = get().attempts[type];
        const result = {
          ...(attempt.result ?? createDatedRecord(services)),
          ...scoreScreener(type, attempt.answers),
          ...(hasPendingCorrection(attempt) && {
            updatedAt: services.clock.getNow().toISOString(),
          }),
        };
        updateAttempt(type, { result, saveError: undefined });
        void saveResult(result);
      },
      resetAttempt: (type) =>
        set(({ attempts }) => ({ attempts: { ...attempts, [type]: EMPTY_ATTEMPT } })),
      closeAttempt(type) {
        const attempt = get().attempts[type];
        const isStored = attempt.result && attempt.result === attempt.storedResult;
        if (isStored && !hasPendingCorrection(attempt)) get().resetAttempt(type);
      },
      async removeScreener(screener) {
        const { result, storedResult, saveError } = get().attempts[screener.type];
        const isOpenAttempt = result?.id === screener.id;
        // A result that was never stored is discarded without a write, so that this works while
        // storage fails.
        const isMemoryOnly = isOpenAttempt && saveError && !storedResult;
        if (!isMemoryOnly) await repositories.screeners.removeRecord(screener);
        if (isOpenAttempt) get().resetAttempt(screener.type);
        set(({ results }) => ({ results: results.filter(({ id }) => id !== screener.id) }));
      },
    };
  });
}
