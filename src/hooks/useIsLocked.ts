import type { AccessLevel } from '../domain/lock/lockRules';
import { selectIsLocked } from '../stores/lockStore';
import { useLockStore } from './useStores';

/** Returns whether data of `level` must stay hidden. A route that opens without the PIN needs it. */
export function useIsLocked(level: AccessLevel): boolean {
  return useLockStore((state) => selectIsLocked(state, level));
}
