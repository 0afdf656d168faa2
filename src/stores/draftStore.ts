import { createStore, type StoreApi } from 'zustand';

/** Unsaved input, kept in memory so that Back loses nothing. It is never written to storage. */
export interface DraftState {
  drafts: Record<string, unknown>;
  setDraft(key: string, value: unknown): void;
}

export function createDraftStore(): StoreApi<DraftState> {
  return createStore((set) => ({
    drafts: {},
    setDraft: (key, value) => set(({ drafts }) => ({ drafts: { ...drafts, [key]: value } })),
  }));
}
