import type { SafetyPlan } from '../schemas/safetyPlan';
import { type LoadStatus, useLoadOnFocus } from './useLoadOnFocus';
import { useSafetyPlanStore } from './useStores';

/** The only reader of the stored plan. `plan` is empty until a read succeeds. */
export function useSafetyPlan(): { plan: SafetyPlan; loadStatus: LoadStatus } {
  const { plan, loadPlan } = useSafetyPlanStore((state) => state);
  return { plan, loadStatus: useLoadOnFocus(loadPlan) };
}
