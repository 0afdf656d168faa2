import { createStore, type StoreApi } from 'zustand';

import { createErrorLogger } from '../domain/common/logError';
import { listSeenIds } from '../domain/practice/practice';
import type { PracticeChoice } from '../schemas/practiceLog';
import { createDatedRecord } from './createDatedRecord';
import type { StoreContext } from './storeContext';

export interface PracticeState {
  /** In the order in which the situations were first seen. */
  seenIds: ReadonlySet<string>;
  /** Reads the seen ids, and rebuilds them from the log when their key is missing or damaged. */
  loadSeenIds(): Promise<void>;
  logChoice(choice: PracticeChoice): Promise<void>;
}

export function createPracticeStore({
  services,
  repositories,
}: StoreContext): StoreApi<PracticeState> {
  async function storeSeenIds(ids: string[]): Promise<void> {
    await repositories.seenSituationIds.updateValue((stored) => [
      ...new Set([...(stored ?? []), ...ids]),
    ]);
  }

  async function readSeenIds(): Promise<string[]> {
    const storedIds = await repositories.seenSituationIds.readValue();
    if (storedIds) return storedIds;

    const loggedIds = listSeenIds(await repositories.practiceLogs.readAll());
    // A failed write only means that the next load rebuilds the ids again.
    if (loggedIds.length > 0) {
      await storeSeenIds(loggedIds).catch(createErrorLogger('Rebuild of seenSituationIds'));
    }
    return loggedIds;
  }

  return createStore((set) => {
    function addSeenIds(ids: string[]): void {
      set(({ seenIds }) => ({ seenIds: new Set([...seenIds, ...ids]) }));
    }

    return {
      seenIds: new Set(),
      loadSeenIds: async () => addSeenIds(await readSeenIds()),
      async logChoice(choice) {
        const log = { ...createDatedRecord(services), ...choice };
        const seenIds = listSeenIds([log]);
        // `seenIds` is updated before the write, so that practice continues when the disk is full.
        addSeenIds(seenIds);
        await repositories.practiceLogs.saveRecord(log);
        const storedIds = await readSeenIds();
        if (seenIds.some((id) => !storedIds.includes(id))) await storeSeenIds(seenIds);
      },
    };
  });
}
