import { useState } from 'react';

import { cleanFieldText, findTextProblem } from '../domain/common/text';
import { translate } from '../i18n/translate';
import type { DraftKind } from '../stores/draftStore';
import { useAction } from './useAction';
import { type CrisisPolicy, type CrisisTextState, useCrisisText } from './useCrisisText';
import { type DraftStatus, useDraft } from './useDraft';

export interface TextRules {
  /** Without it, the field has no character count and `findErrors` must limit it. */
  maxLength?: number;
  isOptional?: boolean;
  /** Return inserts a line break, and the saved text keeps it. */
  keepsLines?: boolean;
}

export interface FormOptions<Value, TextName extends keyof Value> {
  draft: DraftKind<Value>;
  /** The id of the edited record. Omit it for a new record or a single one. */
  draftId?: string;
  initialValue: NoInfer<Value>;
  /** The string properties of `Value` that have a `TextField`. */
  textFields: Record<TextName, TextRules>;
  /** Returns additional validation messages, by field. Any message blocks the submission. */
  findErrors?(value: Value): Partial<Record<keyof Value, string>>;
  crisisPolicy?: CrisisPolicy;
  /**
   * Set it when the app generated `initialValue`, so that only edited texts get the crisis check.
   */
  isPrefilled?: boolean;
  /** Returns the free texts outside `textFields`, such as list items, for the crisis check. */
  getOtherTexts?(value: Value): readonly string[];
  /**
   * Receives the value with its text fields cleaned, and an id for a new record that is the same on
   * every retry. The draft is discarded once it resolves.
   */
  onSubmit(value: Value, recordId: string): unknown;
}

/** Props for `TextField`. */
export interface FieldProps extends Omit<TextRules, 'isOptional'> {
  value: string;
  error: string | undefined;
  submitCount: number;
  onChangeText(text: string): void;
}

/** The state that `DraftNotice` and `FormFeedback` show. */
export interface FormStatus extends DraftStatus {
  submitForm(): void;
  isSaving: boolean;
  saveError: Error | null;
  crisis: CrisisTextState;
}

export interface Form<Value, TextName extends keyof Value> extends FormStatus {
  value: Value;
  setFields(changes: Partial<Value>): void;
  getField(name: TextName): FieldProps;
  /** The messages of `findErrors`, from a submission until the next edit. */
  errors: Partial<Record<keyof Value, string>>;
}

/**
 * Holds a form's draft, rejects blank or overlong text with a message, and opens Crisis when a
 * submitted text is a crisis `statement`. The draft is kept until `onSubmit` resolves.
 */
export function useForm<Value extends Record<TextName, string>, TextName extends string = never>({
  draft: draftKind,
  draftId,
  initialValue,
  textFields,
  findErrors,
  crisisPolicy = 'confirm',
  isPrefilled = false,
  getOtherTexts,
  onSubmit,
}: FormOptions<Value, TextName>): Form<Value, TextName> {
  const draft = useDraft(draftKind, initialValue, draftId);
  const [submitCount, setSubmitCount] = useState(0);
  const [submittedValue, setSubmittedValue] = useState<string | null>(null);
  const textNames: TextName[] = [];
  for (const name in textFields) textNames.push(name);

  function getTexts(value: Value): string[] {
    return [...textNames.map((name) => value[name]), ...(getOtherTexts?.(value) ?? [])];
  }

  const texts = getTexts(draft.value);
  const initialTexts = getTexts(initialValue);
  const newTexts = texts.filter((text) => !initialTexts.includes(text));
  const crisis = useCrisisText(isPrefilled ? newTexts : texts, crisisPolicy);
  const ruleErrors: Form<Value, TextName>['errors'] = findErrors?.(draft.value) ?? {};
  const errors: typeof ruleErrors =
    submittedValue === JSON.stringify(draft.value) ? ruleErrors : {};

  function getTextError(name: TextName, isBlankReported: boolean): string | undefined {
    const { maxLength = Infinity, isOptional, keepsLines } = textFields[name];
    const problem = findTextProblem(draft.value[name], maxLength, keepsLines);
    if (!problem || (problem === 'blank' && (isOptional || !isBlankReported))) return undefined;
    return translate(`common.textProblem.${problem}`, { maxLength });
  }

  function resetSubmission(): void {
    crisis.resetCheck();
    setSubmitCount(0);
    setSubmittedValue(null);
  }

  function discardDraft(): void {
    draft.discardDraft();
    resetSubmission();
  }

  const save = useAction(async () => {
    const cleanedValue = textNames.reduce<Value>(
      (value, name) => ({
        ...value,
        [name]: cleanFieldText(value[name], textFields[name].keepsLines),
      }),
      draft.value,
    );
    await onSubmit(cleanedValue, draft.getRecordId());
    draft.completeDraft(draft.value);
    resetSubmission();
  });

  function submitForm(): void {
    setSubmitCount(submitCount + 1);
    setSubmittedValue(JSON.stringify(draft.value));
    const isValid =
      !textNames.some((name) => getTextError(name, true)) &&
      !Object.values(ruleErrors).some(Boolean);
    if (crisis.checkSubmission(newTexts) && isValid) void save.runAction();
  }

  return {
    value: draft.value,
    isChanged: draft.isChanged,
    isRestored: draft.isRestored,
    errors,
    setFields: (changes) => draft.updateValue((value) => ({ ...value, ...changes })),
    getField: (name) => ({
      value: draft.value[name],
      maxLength: textFields[name].maxLength,
      keepsLines: textFields[name].keepsLines,
      error: errors[name] ?? getTextError(name, submitCount > 0),
      submitCount,
      onChangeText: (text) => draft.updateValue((value) => ({ ...value, [name]: text })),
    }),
    submitForm,
    discardDraft,
    isSaving: save.isPending,
    saveError: submitCount > 0 ? save.error : null,
    crisis,
  };
}
