import { useState } from 'react';

import {
  type CheckInDraft,
  getDraftEntry,
  isDraftExpired,
  type ScaleName,
  selectScaleValue,
} from '../../domain/diary/checkIn';
import { useAction } from '../../hooks/useAction';
import { useIsActive } from '../../hooks/useIsActive';
import { useServices } from '../../hooks/useServices';
import { useCheckInStore } from '../../hooks/useStores';
import type { MoodEntry, ScaleValue } from '../../schemas/moodEntry';
import { createDatedRecord } from '../../stores/createDatedRecord';

/** The latest write that succeeded, and its entry. */
interface CheckInOutcome {
  kind: 'saved' | 'corrected' | 'undone';
  entry: MoodEntry;
}

export interface CheckIn {
  draft: CheckInDraft;
  outcome: CheckInOutcome | null;
  saveError: Error | null;
  hasUndoFailed: boolean;
  /** Saves once both scales have a value. A later tap corrects the same entry. */
  selectValue(scale: ScaleName, value: ScaleValue): void;
  retrySave(): void;
  undoCheckIn(entry: MoodEntry): void;
}

/** One check-in. It ends when the user leaves the screen after a save. */
export function useCheckIn(): CheckIn {
  const services = useServices();
  const saveEntry = useCheckInStore((state) => state.saveEntry);
  const removeEntry = useCheckInStore((state) => state.removeEntry);
  const [draft, setDraft] = useState<CheckInDraft>({});
  const [outcome, setOutcome] = useState<CheckInOutcome | null>(null);
  const [isUndoLatest, setIsUndoLatest] = useState(false);

  // One action for both writes, so that an undo and a save never overlap.
  const write = useAction((perform: () => Promise<void>) => perform());
  const isSettled = !write.isPending && (isUndoLatest || !write.error);

  const isActive = useIsActive();
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive !== wasActive) setWasActive(isActive);
  const hasLeftAfterWrite = !isActive && outcome !== null;
  const hasReturnedLate =
    isActive && !wasActive && isDraftExpired(draft, services.clock.getNow().getTime());
  if (isSettled && (hasLeftAfterWrite || hasReturnedLate)) {
    setDraft({});
    setOutcome(null);
  }

  async function saveDraft(nextDraft: CheckInDraft): Promise<void> {
    setIsUndoLatest(false);
    setDraft(nextDraft);
    const entry = getDraftEntry(nextDraft);
    if (!entry) return setOutcome(null);
    const isCorrection = outcome?.entry.id === entry.id;
    await saveEntry(entry);
    setOutcome({ kind: isCorrection ? 'corrected' : 'saved', entry });
  }

  async function undoEntry(entry: MoodEntry): Promise<void> {
    setIsUndoLatest(true);
    await removeEntry(entry);
    setDraft({});
    setOutcome({ kind: 'undone', entry });
  }

  return {
    draft,
    outcome,
    saveError: isUndoLatest ? null : write.error,
    hasUndoFailed: isUndoLatest && write.error !== null && outcome !== null,
    selectValue(scale, value) {
      const nextDraft = selectScaleValue(draft, scale, value, createDatedRecord(services));
      const isRepeatedTap = draft[scale] === value && nextDraft.record?.id === outcome?.entry.id;
      if (isRepeatedTap && nextDraft.record && !write.error) return;
      void write.runAction(() => saveDraft(nextDraft));
    },
    retrySave: () => void write.runAction(() => saveDraft(draft)),
    undoCheckIn: (entry) => void write.runAction(() => undoEntry(entry)),
  };
}
