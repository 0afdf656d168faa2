import { useState } from 'react';
import { useStore } from 'zustand';

import type { DraftEntry, DraftKind } from '../stores/draftStore';
import { useIsLocked } from './useIsLocked';
import { useServices } from './useServices';
import { useDraftStore } from './useStores';

export { defineDraft } from '../stores/draftStore';

export interface DraftStatus {
  /** The value differs from `initialValue`. */
  isChanged: boolean;
  /** The changes were made during an earlier visit to the form. */
  isRestored: boolean;
  /** Returns to `initialValue`. */
  discardDraft(): void;
}

export interface Draft<Value> extends DraftStatus {
  value: Value;
  setValue(value: Value): void;
  /** Like `setValue`, but from the latest value, which can be newer than this render's. */
  updateValue(getNextValue: (value: Value) => Value): void;
  /** Returns the id for the record that the draft creates. It is stable until the discard. */
  getRecordId(): string;
  /** Discards the draft after `savedValue` is stored, but keeps an edit made during the write. */
  completeDraft(savedValue: Value): void;
}

/**
 * Works like `useState`, but keeps the value after unmount, until the app closes. `baseId`
 * separates the drafts of one `kind`, such as one for each edited record.
 */
export function useDraft<Value>(
  kind: DraftKind<Value>,
  initialValue: NoInfer<Value>,
  baseId = '',
): Draft<Value> {
  // Drafts use a separate id while the app is locked, so a public route never shows earlier input.
  const draftId = useIsLocked('private') ? `locked:${baseId}` : baseId;
  const { random } = useServices();
  const store = kind.getStore(useDraftStore(({ scope }) => scope));
  const edit = useStore(store, (entries) => entries[draftId]?.edit);
  const isInitialValue = (value: Value): boolean =>
    JSON.stringify(value) === JSON.stringify(initialValue);
  const isChanged = edit !== undefined && !isInitialValue(edit.value);

  const [visit, setVisit] = useState({ draftId, hadEdit: edit !== undefined });
  if (visit.draftId !== draftId || (visit.hadEdit && !edit)) {
    setVisit({ draftId, hadEdit: edit !== undefined });
  }

  function updateEntry(changes: DraftEntry<Value>): void {
    store.setState((entries) => ({ [draftId]: { ...entries[draftId], ...changes } }));
  }

  function setValue(value: Value): void {
    updateEntry({ edit: isInitialValue(value) ? undefined : { value } });
  }

  return {
    value: edit ? edit.value : initialValue,
    isChanged,
    isRestored: isChanged && visit.hadEdit,
    setValue,
    updateValue(getNextValue) {
      const latestEdit = store.getState()[draftId]?.edit;
      setValue(getNextValue(latestEdit ? latestEdit.value : initialValue));
    },
    discardDraft: () => store.setState({ [draftId]: undefined }),
    completeDraft(savedValue) {
      const latestEdit = store.getState()[draftId]?.edit;
      const hasNewerEdit = latestEdit && latestEdit.value !== savedValue;
      store.setState({ [draftId]: hasNewerEdit ? { edit: latestEdit } : undefined });
    },
    getRecordId() {
      const recordId = store.getState()[draftId]?.recordId ?? random.createId();
      updateEntry({ recordId });
      return recordId;
    },
  };
}
