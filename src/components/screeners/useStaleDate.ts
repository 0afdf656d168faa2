import { getLocalDate } from '../../domain/common/dates';
import { areAnswersStale } from '../../domain/screeners/screeners';
import { useIsActive } from '../../hooks/useIsActive';
import { useServices } from '../../hooks/useServices';
import type { LocalDate } from '../../schemas/datedRecord';
import type { ScreenerAttempt } from '../../stores/screenerStore';

/** Returns the date of an unfinished attempt whose answers are stale, or null. */
export function useStaleDate({ startedAt, result }: ScreenerAttempt): LocalDate | null {
  const { clock } = useServices();
  // The subscription causes a render when the app returns from the background.
  useIsActive();
  if (result || !startedAt || !areAnswersStale(startedAt, clock.getNow())) return null;
  return getLocalDate(startedAt);
}
