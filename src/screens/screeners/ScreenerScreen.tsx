import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { AttemptResultView } from '../../components/screeners/AttemptResultView';
import { ScreenerIntroduction } from '../../components/screeners/ScreenerIntroduction';
import { ScreenerItemView } from '../../components/screeners/ScreenerItemView';
import { useStaleDate } from '../../components/screeners/useStaleDate';
import { findSelectionCrisisReason } from '../../domain/screeners/screeners';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useScreenerStore } from '../../hooks/useStores';
import { SCREENER_ITEM_COUNTS, type ScreenerType } from '../../schemas/screener';
import { hasPendingCorrection } from '../../stores/screenerStore';

const INTRODUCTION_INDEX = -1;

/** The steps are the introduction, one for each item, and the result at index `itemCount`. */
export function ScreenerScreen({ route }: StaticScreenProps<{ type: ScreenerType }>): ReactElement {
  const { type } = route.params;
  const navigation = useNavigation();
  const { attempts, setAnswer, submitAttempt, discardCorrection, closeAttempt } = useScreenerStore(
    (state) => state,
  );
  const attempt = attempts[type];
  const { answers, result, storedResult, saveError } = attempt;
  const itemCount = SCREENER_ITEM_COUNTS[type];
  const staleDate = useStaleDate(attempt);
  const hasCurrentResult = result !== undefined && !hasPendingCorrection(attempt);
  const [stepIndex, setStepIndex] = useState(hasCurrentResult ? itemCount : INTRODUCTION_INDEX);
  // The attempt is empty after its result is removed.
  const isIntroduction =
    stepIndex === INTRODUCTION_INDEX || stepIndex > answers.length || staleDate !== null;

  useBackInterceptor(!isIntroduction && stepIndex < itemCount, () => setStepIndex(stepIndex - 1));
  useEffect(() => () => closeAttempt(type), [closeAttempt, type]);

  function closeScreen(): void {
    // `useBackInterceptor` would intercept a pop, and `navigate` would also close a Crisis above.
    if (navigation.isFocused()) navigation.navigate('Screeners', undefined, { pop: true });
  }

  function showResult(): void {
    submitAttempt(type);
    setStepIndex(itemCount);
  }

  function stopCorrection(): void {
    discardCorrection(type);
    setStepIndex(itemCount);
  }

  function selectAnswer(answer: number): void {
    const reason = findSelectionCrisisReason(type, answers, stepIndex, answer);
    // Crisis opens before the write, so that a slow or failed write cannot delay it.
    if (reason) navigation.navigate('Crisis', { reason });
    setAnswer(type, stepIndex, answer);
    if (reason) showResult();
  }

  if (isIntroduction) {
    return (
      <ScreenerIntroduction
        type={type}
        staleDate={staleDate}
        onStart={(answerCount) =>
          setStepIndex(hasCurrentResult ? itemCount : Math.min(answerCount, itemCount - 1))
        }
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
      isCorrection={result !== undefined}
      onSelect={selectAnswer}
      onStop={result ? stopCorrection : closeScreen}
      onNext={stepIndex === itemCount - 1 ? showResult : () => setStepIndex(stepIndex + 1)}
    />
  );
}
