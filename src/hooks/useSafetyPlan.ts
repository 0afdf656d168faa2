import { EMPTY_PLAN } from '../domain/safetyPlan/safetyPlan';
import type { SafetyPlan } from '../schemas/safetyPlan';
import { useIsLocked } from './useIsLocked';
import { type LoadStatus, useLoadOnFocus } from './useLoadOnFocus';
import { useSafetyPlanStore } from './useStores';

interface LoadedSafetyPlan {
  /** It is empty until a read succeeds, and while `isLocked`. */
  plan: SafetyPlan;
  loadStatus: LoadStatus;
  isLocked: boolean;
}

/**
 * Loads the safety plan on focus, and hides it while locked. Screens must read it through this
 * hook.
 */
export function useSafetyPlan(): LoadedSafetyPlan {
  const { plan, loadPlan } = useSafetyPlanStore((state) => state);
  const loadStatus = useLoadOnFocus(loadPlan);
  const isLocked = useIsLocked('emergency');
  return { plan: isLocked ? EMPTY_PLAN : plan, loadStatus, isLocked };
}
