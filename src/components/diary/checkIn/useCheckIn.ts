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
  /** Returns the `now` of an action. */
  createCurrentRecord(): Required<DatedRecord>;
}

/** Runs `reduceCheckIn`, and sends each write that it requests to storage. */
export function useCheckIn(pastDate: LocalDate | null = null): CheckIn {
  const services = useServices();
  const applyCheckInWrite = useMoodEntryStore((store) => store.applyCheckInWrite);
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

  return {
    state,
    dispatchAction,
    createCurrentRecord() {
      const record = createDatedRecord(services);
      return { ...record, id: shortenId(record.id) };
    },
  };
}
