import { createStore, type StoreApi } from 'zustand';

import { keepIfEqual } from '../domain/common/keepIfEqual';
import { buildSafetyPlanHtml } from '../documents/safetyPlan/buildSafetyPlanHtml';
import { upsertById } from '../domain/common/upsertById';
import { EMPTY_PLAN, type PlanContent } from '../domain/safetyPlan/safetyPlan';
import { translate } from '../i18n/translate';
import type { PlanPartId, SafetyPlan, StoredContact } from '../schemas/safetyPlan';
import type { StoreContext } from './storeContext';

export interface SafetyPlanState {
  plan: SafetyPlan;
  loadPlan(): Promise<void>;
  saveItems(partId: PlanPartId, items: string[]): Promise<void>;
  /** Replaces the contact that has the same `id`, or appends `contact`. */
  saveContact(contact: StoredContact): Promise<void>;
  removeContact(contactId: string): Promise<void>;
  removePlan(): Promise<void>;
  /** Opens the share sheet with the PDF. It also resolves when the user cancels. */
  sharePlan(content: PlanContent): Promise<void>;
}

export function createSafetyPlanStore({
  services,
  repositories: { safetyPlan },
}: StoreContext): StoreApi<SafetyPlanState> {
  return createStore((set) => {
    async function updatePlan(
      getChanges: (plan: SafetyPlan) => Partial<SafetyPlan>,
    ): Promise<void> {
      const plan = await safetyPlan.updateValue((stored) => {
        const currentPlan = stored ?? EMPTY_PLAN;
        return { ...currentPlan, ...getChanges(currentPlan) };
      });
      set({ plan });
    }

    return {
      plan: EMPTY_PLAN,
      async loadPlan() {
        const storedPlan = (await safetyPlan.readValue()) ?? EMPTY_PLAN;
        set(({ plan }) => ({ plan: keepIfEqual(plan, storedPlan) }));
      },
      saveItems: (partId, items) => updatePlan(() => ({ [partId]: items })),
      saveContact: (contact) =>
        updatePlan(({ contacts }) => ({ contacts: upsertById(contacts, contact) })),
      removeContact: (contactId) =>
        updatePlan(({ contacts }) => ({ contacts: contacts.filter(({ id }) => id !== contactId) })),
      async removePlan() {
        await safetyPlan.removeValue();
        set({ plan: EMPTY_PLAN });
      },
      sharePlan: (content) =>
        services.files.sharePdf(translate('safetyPlan.pdf.fileName'), buildSafetyPlanHtml(content)),
    };
  });
}
