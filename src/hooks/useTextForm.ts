import { defineDraft, type DraftKind } from '../stores/draftStore';
import type { CrisisPolicy } from './useCrisisText';
import { type FieldProps, type FormStatus, type TextRules, useForm } from './useForm';

type TextDraftKind = DraftKind<{ text: string }>;

/** Declares the draft of a `useTextForm`. Call it once, at module level. */
export function defineTextDraft(): TextDraftKind {
  return defineDraft();
}

interface TextFormOptions extends TextRules {
  draft: TextDraftKind;
  draftId?: string;
  initialValue?: string;
  maxLength: number;
  crisisPolicy?: CrisisPolicy;
  isPrefilled?: boolean;
  /** Returns an additional validation message for `text`, or undefined. */
  findError?(text: string): string | undefined;
  onSubmit(text: string, recordId: string): unknown;
}

export interface TextForm extends FormStatus {
  field: FieldProps & { onSubmitEditing(): void };
}

/** `useForm` for a single text field, which the keyboard's Return key submits. */
export function useTextForm({
  draft,
  draftId,
  initialValue = '',
  crisisPolicy,
  isPrefilled,
  findError,
  onSubmit,
  ...rules
}: TextFormOptions): TextForm {
  const form = useForm({
    draft,
    draftId,
    initialValue: { text: initialValue },
    textFields: { text: rules },
    crisisPolicy,
    isPrefilled,
    findErrors: ({ text }) => ({ text: findError?.(text) }),
    onSubmit: ({ text }, recordId) => onSubmit(text, recordId),
  });
  const onSubmitEditing = rules.keepsLines ? () => undefined : form.submitForm;
  return { ...form, field: { ...form.getField('text'), onSubmitEditing } };
}
