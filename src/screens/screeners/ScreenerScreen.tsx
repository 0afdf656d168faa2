import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { AttemptResultView } from '../../components/screeners/AttemptResultView';
import { ScreenerIntroduction } from '../../components/screeners/ScreenerIntroduction';
import { ScreenerItemView } from '../../components/screeners/ScreenerItemView';
import { findSelectionCrisisReason } from '../../domain/screeners/screeners';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useScreenerStore } from '../../hooks/useStores';
import { SCREENER_ITEM_COUNTS, type ScreenerType } from '../../schemas/screener';

const INTRODUCTION_INDEX = -1;

/** The steps are the introduction, one for each item, and the result at index `itemCount`. */
export function ScreenerScreen({ route }: StaticScreenProps<{ type: ScreenerType }>): ReactElement {
  const { type } = route.params;
  const navigation = useNavigation();
  const { attempts, setAnswer, submitAttempt, resetAttempt, closeAttempt } = useScreenerStore(
    (state) => state,
  );
  const { answers, result, storedResult, saveError } = attempts[type];
  const itemCount = SCREENER_ITEM_COUNTS[type];
  const [stepIndex, setStepIndex] = useState(result ? itemCount : INTRODUCTION_INDEX);
  // The attempt is empty after its result is removed.
  const isIntroduction = stepIndex === INTRODUCTION_INDEX || stepIndex > answers.length;

  useBackInterceptor(!isIntroduction, () => setStepIndex(stepIndex - 1));
  useEffect(() => () => closeAttempt(type), [closeAttempt, type]);

  function closeScreen(): void {
    // `useBackInterceptor` would intercept a pop, and `navigate` would also close a Crisis above.
    if (navigation.isFocused()) navigation.navigate('Screeners', undefined, { pop: true });
  }

  function showResult(): void {
    submitAttempt(type);
    setStepIndex(itemCount);
  }

  function selectAnswer(answer: number): void {
    const reason = findSelectionCrisisReason(type, answers, stepIndex, answer);
    // Crisis opens first, so that no storage delay or failure comes before it.
    if (reason) navigation.navigate('Crisis', { reason });
    setAnswer(type, stepIndex, answer);
    if (reason) showResult();
  }

  if (isIntroduction) {
    return (
      <ScreenerIntroduction
        type={type}
        answerCount={answers.length}
        hasResult={result !== undefined}
        onStart={() => setStepIndex(result ? itemCount : Math.min(answers.length, itemCount - 1))}
        onReset={() => resetAttempt(type)}
      />
    );
  }

  if (result && stepIndex === itemCount) {
    return (
      <AttemptResultView
        screener={result}
        isSaved={result === storedResult}
        saveError={saveError}
        onRetry={() => submitAttempt(type)}
        onCorrect={() => setStepIndex(itemCount - 1)}
        onClose={closeScreen}
      />
    );
  }

  return (
    <ScreenerItemView
      key={stepIndex}
      type={type}
      itemIndex={stepIndex}
      answer={answers[stepIndex]}
      saveError={saveError}
      onSelect={selectAnswer}
      onStop={closeScreen}
      onNext={stepIndex === itemCount - 1 ? showResult : () => setStepIndex(stepIndex + 1)}
    />
  );
}
