import { useDeferredValue, useMemo, useState } from 'react';

import { detectCrisisText } from '../domain/crisis/crisisText';
import { useOpenCrisis } from './useOpenCrisis';

/**
 * Sets what submitting a crisis `statement` does. `confirm` opens Crisis and saves on the next
 * submission. `save` opens Crisis and saves immediately. `ignore` disables the check.
 */
export type CrisisPolicy = 'confirm' | 'save' | 'ignore';

export interface CrisisTextState {
  /** The text has a statement or a concern, so the form offers support. */
  hasSignal: boolean;
  /** A submission opened Crisis, and the text has not been saved since. */
  hasOpenedCrisis: boolean;
  openCrisis(): void;
}

interface CrisisTextCheck extends CrisisTextState {
  /** Opens Crisis for the first statement in `newTexts`. Returns whether the save may proceed. */
  checkSubmission(newTexts: readonly string[]): boolean;
  /** Call it once the text is saved or discarded. */
  resetCheck(): void;
}

/** Checks the free `texts` of a form for signs of crisis. It records nothing. */
export function useCrisisText(texts: readonly string[], policy: CrisisPolicy): CrisisTextCheck {
  const openCrisis = useOpenCrisis();
  const [hasOpenedCrisis, setHasOpenedCrisis] = useState(false);
  const checkedText = useDeferredValue(policy === 'ignore' ? '' : texts.join('\n').trim());
  const hasSignal = useMemo(
    () => checkedText !== '' && detectCrisisText(checkedText) !== null,
    [checkedText],
  );

  return {
    hasSignal,
    hasOpenedCrisis,
    openCrisis: () => openCrisis(),
    checkSubmission(newTexts) {
      if (policy === 'ignore' || hasOpenedCrisis) return true;
      if (!newTexts.some((text) => detectCrisisText(text) === 'statement')) return true;
      setHasOpenedCrisis(true);
      openCrisis(policy === 'save' ? 'text' : 'unsavedText');
      return policy === 'save';
    },
    resetCheck: () => setHasOpenedCrisis(false),
  };
}
