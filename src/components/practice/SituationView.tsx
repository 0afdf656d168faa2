import { type ReactElement, useRef, useState } from 'react';

import { translate } from '../../i18n/translate';
import type { Situation } from '../../schemas/content';
import type { PracticeChoice } from '../../schemas/practiceLog';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { OutcomePanel } from './OutcomePanel';
import { ResponseCard } from './ResponseCard';
import { SceneCard } from './SceneCard';
import { SensitiveNotice } from './SensitiveNotice';
import { SituationFooter } from './SituationFooter';

interface SituationViewProps {
  situation: Situation;
  /** This response starts expanded, without a call of `onChoice`. */
  initialOpenIndex?: number;
  saveError: Error | null;
  /** Called once for each response that the user opens, and for a skip. */
  onChoice(choice: PracticeChoice): void;
  onNext(): void;
}

export function SituationView({
  situation,
  initialOpenIndex,
  saveError,
  onChoice,
  onNext,
}: SituationViewProps): ReactElement {
  const [isNoticeAccepted, setIsNoticeAccepted] = useState(false);
  const [openIndex, setOpenIndex] = useState(initialOpenIndex);
  const chosenIndexes = useRef(new Set<number>());
  const { id: situationId, title, notice } = situation;
  const hasOpenResponse = openIndex !== undefined;

  function openResponse(chosenIndex: number): void {
    setOpenIndex(chosenIndex);
    if (chosenIndexes.current.has(chosenIndex)) return;
    chosenIndexes.current.add(chosenIndex);
    onChoice({ situationId, chosenIndex });
  }

  function skipScene(): void {
    onChoice({ situationId, chosenIndex: null });
    onNext();
  }

  function skipAtNotice(): void {
    onChoice({ situationId, chosenIndex: null, isSkippedAtNotice: true });
    onNext();
  }

  if (notice && !isNoticeAccepted) {
    return (
      <Screen
        key="notice"
        footer={
          <SituationFooter
            saveError={saveError}
            mainLabel={translate('practice.sensitive.show')}
            onMainPress={() => setIsNoticeAccepted(true)}
            onSkip={skipAtNotice}
          />
        }
      >
        <SensitiveNotice title={title} notice={notice} />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <SituationFooter
          saveError={saveError}
          mainLabel={translate('practice.next')}
          onMainPress={hasOpenResponse ? onNext : skipScene}
          onSkip={skipScene}
        />
      }
    >
      <SceneCard situation={situation} />
      <AppText role="heading" variant="label" color="textMuted" className="-mb-1">
        {translate('practice.question')}
      </AppText>
      {situation.options.map((option, optionIndex) => (
        <ResponseCard
          key={option.text}
          text={option.text}
          isOpen={optionIndex === openIndex}
          onPress={() => openResponse(optionIndex)}
        >
          <OutcomePanel option={option} source={{ situationId, optionIndex }} />
        </ResponseCard>
      ))}
      <AppText variant="caption" color="textMuted">
        {translate(hasOpenResponse ? 'practice.compareHint' : 'practice.chooseHint')}
      </AppText>
    </Screen>
  );
}
