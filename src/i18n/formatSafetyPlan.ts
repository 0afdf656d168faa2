import { PLAN_CONTACT_MAX_COUNT } from '../constants/limits';
import { formatPhoneNumber } from '../domain/common/phoneNumber';
import {
  countPartEntries,
  getStepNumber,
  PLAN_PART_IDS,
  PLAN_STEP_IDS,
  type PlanContact,
  type PlanContent,
} from '../domain/safetyPlan/safetyPlan';
import { type PlanPartId, type SafetyPlan, STORED_CONTACT_MAX_COUNT } from '../schemas/safetyPlan';
import { GENERAL_PLAN_ITEMS } from './ptBR/safetyPlanItems';
import { translate } from './translate';

export function getPartTitle(partId: PlanPartId): string {
  return translate(`safetyPlan.parts.${partId}.title`);
}

/** Returns "Passo 4 de 6", or the caption of an optional part. */
export function getPartCaption(partId: PlanPartId): string {
  const number = getStepNumber(partId);
  return number
    ? translate('safetyPlan.stepCaption', { number, total: PLAN_STEP_IDS.length })
    : translate('safetyPlan.optionalCaption');
}

export function getNextPartLabel(nextPartId: PlanPartId): string {
  return translate(getStepNumber(nextPartId) ? 'safetyPlan.use.next' : 'safetyPlan.use.nextPart');
}

/** Returns the items that replace an empty step, or none when the step has content. */
export function listGeneralItems(content: PlanContent, partId: PlanPartId): readonly string[] {
  return countPartEntries(content, partId) > 0 ? [] : (GENERAL_PLAN_ITEMS[partId] ?? []);
}

export function describeContactLimit(): string {
  return translate('safetyPlan.contacts.full', {
    maxCount: PLAN_CONTACT_MAX_COUNT,
    storedCount: STORED_CONTACT_MAX_COUNT,
  });
}

export function formatContact({ name, phone, note }: PlanContact): string {
  return [name, formatPhoneNumber(phone), note].filter(Boolean).join(' · ');
}

/** Returns every text of `plan`, with one paragraph for each part that has any. */
export function describeSafetyPlan(plan: SafetyPlan): string {
  return PLAN_PART_IDS.flatMap((partId) => {
    const contacts = plan.contacts.filter(({ stepId }) => stepId === partId);
    const texts = [...contacts.map(formatContact), ...plan[partId]];
    return texts.length > 0 ? [`${getPartTitle(partId)}:`, ...texts].join('\n• ') : [];
  }).join('\n\n');
}
