import { useDraftStore } from './useStores';

interface Draft<Value> {
  value: Value;
  setValue(value: Value): void;
  /** Returns to `initialValue`. */
  discardDraft(): void;
}

/** Like `useState`, but the value under `key` outlives the screen, until the app closes. */
export function useDraft<Value>(key: string, initialValue: Value): Draft<Value> {
  const value = useDraftStore(({ drafts }) => drafts[key] as Value | undefined);
  const setDraft = useDraftStore((state) => state.setDraft);
  return {
    value: value === undefined ? initialValue : value,
    setValue: (nextValue) => setDraft(key, nextValue),
    discardDraft: () => setDraft(key, undefined),
  };
}
