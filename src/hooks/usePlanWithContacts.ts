import { listPlanContacts, type PlanContent } from '../domain/safetyPlan/safetyPlan';
import { useFavoritePerson } from './useFavoritePerson';
import type { LoadStatus } from './useLoadOnFocus';
import { useSafetyPlan } from './useSafetyPlan';

/** Joins the plan and the favourite person. Each is returned even when the other's read fails. */
export function usePlanWithContacts(): PlanContent & { loadStatus: LoadStatus; isLocked: boolean } {
  const { plan, loadStatus: planStatus, isLocked } = useSafetyPlan();
  const { person, photoUri, loadStatus: personStatus } = useFavoritePerson();
  return {
    plan,
    contacts: listPlanContacts(plan, person, photoUri),
    loadStatus: planStatus === 'ready' ? personStatus : planStatus,
    isLocked,
  };
}
