import { createStore, type StoreApi } from 'zustand';

export interface DraftEntry<Value> {
  /** Absent while the value equals the form's initial value. */
  edit?: { value: Value };
  recordId?: string;
}

type DraftEntries<Value> = Partial<Record<string, DraftEntry<Value>>>;

/** Identifies one form's drafts, and carries the type of their value. */
export interface DraftKind<Value> {
  /** Returns the store of this kind's entries in `scope`, by draft id. */
  getStore(scope: object): StoreApi<DraftEntries<Value>>;
}

/** Declares a kind of draft. Call it once, at module level. `Value` must be plain JSON data. */
export function defineDraft<Value>(): DraftKind<Value> {
  const storesByScope = new WeakMap<object, StoreApi<DraftEntries<Value>>>();
  return {
    getStore(scope) {
      const store = storesByScope.get(scope) ?? createStore<DraftEntries<Value>>(() => ({}));
      storesByScope.set(scope, store);
      return store;
    },
  };
}

/** Unsaved input, kept in memory so that Back loses nothing. It is never written to storage. */
export interface DraftState {
  /** Drafts are keyed by this object, so recreating the stores discards them. */
  scope: object;
}

export function createDraftStore(): StoreApi<DraftState> {
  return createStore(() => ({ scope: {} }));
}
