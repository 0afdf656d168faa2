import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { detectCrisisText } from '../domain/crisis/crisisText';
import { cleanText, findTextProblem, type TextProblem } from '../domain/common/text';
import { translate } from '../i18n/translate';
import { useAction } from './useAction';
import { useAppearance } from './useAppearance';
import { useDraft } from './useDraft';

interface TextFormOptions {
  draftKey: string;
  initialValue?: string;
  maxLength: number;
  isOptional?: boolean;
  /** For text that the user will show to someone, who may need exactly those words to help. */
  isCrisisTextSaved?: boolean;
  /** Receives the cleaned text. The draft is discarded once it resolves. */
  onSubmit(text: string): Promise<unknown>;
}

export interface TextForm {
  /** Props for `TextField`. */
  field: {
    value: string;
    maxLength: number;
    error: string | undefined;
    onChangeText(text: string): void;
    onSubmitEditing(): void;
  };
  submitForm(): void;
  discardDraft(): void;
  saveError: Error | null;
}

/**
 * The rules of every free-text field: the draft survives Back, blank or long text is refused, and
 * text that states a crisis opens Crisis and, by default, stays an unsaved draft.
 */
export function useTextForm({
  draftKey,
  initialValue = '',
  maxLength,
  isOptional = false,
  isCrisisTextSaved = false,
  onSubmit,
}: TextFormOptions): TextForm {
  const navigation = useNavigation();
  const { colorScheme } = useAppearance();
  const draft = useDraft(draftKey, initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const problem = findTextProblem(draft.value, maxLength);
  const blockingProblem: TextProblem | null = isOptional && problem === 'blank' ? null : problem;
  const isProblemShown = blockingProblem === 'tooLong' || hasSubmitted;

  function discardDraft(): void {
    draft.discardDraft();
    setHasSubmitted(false);
  }

  const save = useAction(async () => {
    await onSubmit(cleanText(draft.value));
    discardDraft();
  });

  function submitForm(): void {
    setHasSubmitted(true);
    if (detectCrisisText(draft.value)) {
      const reason = isCrisisTextSaved ? 'text' : 'unsavedText';
      navigation.navigate('Crisis', { reason, isDark: colorScheme === 'dark' });
      if (!isCrisisTextSaved) return;
    }
    if (!blockingProblem) void save.runAction();
  }

  return {
    field: {
      value: draft.value,
      maxLength,
      error:
        blockingProblem && isProblemShown
          ? translate(`common.textProblem.${blockingProblem}`, { maxLength })
          : undefined,
      onChangeText: draft.setValue,
      onSubmitEditing: submitForm,
    },
    submitForm,
    discardDraft,
    saveError: save.error,
  };
}
