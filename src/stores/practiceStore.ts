import { createStore, type StoreApi } from 'zustand';

import { createDatedRecord } from './createDatedRecord';
import type { StoreContext } from './storeContext';

export interface PracticeState {
  seenIds: ReadonlySet<string>;
  /** Reads the seen ids, and rebuilds them from the log when their key is missing or damaged. */
  loadSeenIds(): Promise<void>;
  /** `chosenIndex` is null for a skip. */
  logChoice(situationId: string, chosenIndex: number | null): Promise<void>;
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

    const loggedIds = (await repositories.practiceLogs.readAll()).map((log) => log.situationId);
    // A failed write only means that the next load rebuilds the ids again.
    if (loggedIds.length > 0) await storeSeenIds(loggedIds).catch(() => undefined);
    return loggedIds;
  }

  return createStore((set) => {
    function addSeenIds(ids: string[]): void {
      set(({ seenIds }) => ({ seenIds: new Set([...seenIds, ...ids]) }));
    }

    return {
      seenIds: new Set(),
      loadSeenIds: async () => addSeenIds(await readSeenIds()),
      async logChoice(situationId, chosenIndex) {
        // The situation counts as seen at once, so practice continues on a full disk.
        addSeenIds([situationId]);
        const log = { ...createDatedRecord(services), situationId, chosenIndex };
        await repositories.practiceLogs.saveRecord(log);
        if (!(await readSeenIds()).includes(situationId)) await storeSeenIds([situationId]);
      },
    };
  });
}
