import type { AccessLevel } from '../domain/lock/lockRules';
import { selectIsLocked } from '../stores/lockStore';
import { useLockStore } from './useStores';

/**
 * Returns whether data of `level` must stay hidden. Routes that open without the PIN must check it.
 */
export function useIsLocked(level: AccessLevel): boolean {
  return useLockStore((state) => selectIsLocked(state, level));
}
