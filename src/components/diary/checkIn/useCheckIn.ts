import { useEffect, useReducer } from 'react';

import { logError } from '../../../domain/common/logError';
import {
  type CheckInAction,
  type CheckInState,
  createCheckIn,
  reduceCheckIn,
} from '../../../domain/diary/checkIn';
import { shortenId } from '../../../domain/diary/shortId';
import { useServices } from '../../../hooks/useServices';
import { useMoodEntryStore } from '../../../hooks/useStores';
import type { DatedRecord, LocalDate } from '../../../schemas/datedRecord';
import { createDatedRecord } from '../../../stores/createDatedRecord';

export interface CheckIn {
  state: CheckInState;
  dispatchAction(action: CheckInAction): void;
  /** Returns a new id and the current timestamp, for the `now` field of an action. */
  createCurrentRecord(): Required<DatedRecord>;
}

/** Runs `reduceCheckIn`, and sends each write that it requests to storage. */
export function useCheckIn(pastDate: LocalDate | null = null): CheckIn {
  const services = useServices();
  const applyCheckInWrite = useMoodEntryStore((store) => store.applyCheckInWrite);
  const lastChangedEntry = useMoodEntryStore((store) => store.lastChangedEntry);
  const [state, dispatchAction] = useReducer(reduceCheckIn, pastDate, createCheckIn);
  const { write } = state;

  useEffect(() => {
    if (!write) return;
    applyCheckInWrite(write).then(
      () => dispatchAction({ type: 'finishWrite', write, error: null }),
      (error: Error) => {
        logError('applyCheckInWrite', error);
        dispatchAction({ type: 'finishWrite', write, error });
      },
    );
  }, [applyCheckInWrite, write]);

  // After an edit on another screen, a correction, retry or undo would write an outdated version.
  useEffect(() => {
    if (lastChangedEntry) dispatchAction({ type: 'releaseEntry', entryId: lastChangedEntry.id });
  }, [lastChangedEntry]);

  return {
    state,
    dispatchAction,
    createCurrentRecord() {
      const record = createDatedRecord(services);
      return { ...record, id: shortenId(record.id) };
    },
  };
}
