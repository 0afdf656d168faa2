import { translate } from '../../i18n/translate';
import type { Refusal } from '../../repositories/exportFile';
import type { SectionResult, SectionReview } from '../../repositories/restore';
import type { SectionLimit } from '../../repositories/sections/section';
import { EXPORT_MAX_SIZE_MB } from '../../schemas/exportFile';

const OUTCOMES = ['added', 'replaced', 'duplicated', 'skipped', 'identical'] as const;

/** Returns whether restoring the section stores something without a choice by the user. */
export function hasChanges({ counts, exceededLimit }: SectionReview): boolean {
  return !exceededLimit && counts.added + counts.replaced + counts.duplicated > 0;
}

function formatLimit({ maxCount, isMonthly }: SectionLimit): string {
  return translate(`userData.restore.limit.${isMonthly ? 'monthly' : 'total'}`, {
    maxCount: maxCount.toLocaleString('pt-BR'),
  });
}

function getRefusalValues(refusal: Refusal): Record<string, string | number> {
  if ('limit' in refusal)
    return { section: translate(refusal.limit.label), limit: formatLimit(refusal.limit) };
  return 'label' in refusal
    ? { section: translate(refusal.label) }
    : { maxSizeMb: EXPORT_MAX_SIZE_MB };
}

export function formatRefusal(refusal: Refusal): string {
  const cause = translate(
    `userData.restore.refusal.${refusal.refusalCause}`,
    getRefusalValues(refusal),
  );
  return translate('userData.restore.refused', { cause });
}

/** Returns one line for each outcome in the section, as it will be (`review`) or as it was (`result`). */
function formatOutcomes({ counts, fileText }: SectionReview, step: 'review' | 'result'): string[] {
  return OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) =>
    fileText === null
      ? translate(`userData.restore.${step}.records.${outcome}`, {
          count: counts[outcome],
          countText: counts[outcome].toLocaleString('pt-BR'),
        })
      : translate(
          `userData.restore.${step}.value.${outcome === 'added' || outcome === 'identical' ? outcome : 'skipped'}`,
        ),
  );
}

export function formatSectionReview(review: SectionReview): string[] {
  if (!review.exceededLimit) return formatOutcomes(review, 'review');
  return [translate('userData.restore.overLimit', { limit: formatLimit(review.exceededLimit) })];
}

export function formatSectionResult(result: SectionResult): string[] {
  if (result.exceededLimit) return formatSectionReview(result);
  if (result.selection === 'omitted') return [translate('userData.restore.result.omitted')];
  if (!result.choice) return formatOutcomes(result, 'result');
  const phoneOutcome = result.choice.isPhoneValueCompleted ? 'completed' : 'skipped';
  const outcome = result.selection === 'file' ? 'added' : phoneOutcome;
  return [translate(`userData.restore.result.value.${outcome}`)];
}
