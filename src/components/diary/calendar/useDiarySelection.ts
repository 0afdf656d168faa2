import { getMonth } from '../../../domain/common/dates';
import { useMoodEntryStore } from '../../../hooks/useStores';
import { useToday } from '../../../hooks/useToday';
import type { LocalDate } from '../../../schemas/datedRecord';
import type { DiarySelection } from '../../../stores/moodEntryStore';

interface SelectionControls extends DiarySelection {
  /** Selects today in the current month, and no day in another month. */
  selectMonth(month: string): void;
  selectDate(date: LocalDate): void;
}

/**
 * Returns the month and date selected in Diário. The default selection, today, changes at midnight.
 */
export function useDiarySelection(): SelectionControls {
  const today = useToday();
  const { selection, setSelection } = useMoodEntryStore((state) => state);
  return {
    ...(selection ?? { month: getMonth(today), date: today }),
    selectMonth: (month) => setSelection(month === getMonth(today) ? null : { month, date: null }),
    selectDate: (date) => setSelection(date === today ? null : { month: getMonth(date), date }),
  };
}
