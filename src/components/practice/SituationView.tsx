import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import List from 'lucide-react-native/icons/list';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { getTopicTags, isSensitive } from '../../domain/practice/practice';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { usePhraseStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { Situation } from '../../schemas/content';
import { Screen } from '../layout/Screen';
import { SavePhraseButton } from '../phrases/SavePhraseButton';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { EmptyState } from '../ui/EmptyState';
import { TextLink } from '../ui/TextLink';
import { ResponseCard } from './ResponseCard';

interface SituationViewProps {
  situation: Situation;
  saveError: Error | null;
  /** Called once for each response that the user opens. */
  onChoose(optionIndex: number): void;
  onSkip(): void;
  onNext(): void;
}

export function SituationView({
  situation,
  saveError,
  onChoose,
  onSkip,
  onNext,
}: SituationViewProps): ReactElement {
  const navigation = useNavigation();
  const [isBehindNotice, setIsBehindNotice] = useState(isSensitive(situation));
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const chosenIndexes = useRef(new Set<number>());
  // A failed read only leaves a saved response unmarked, and saving it again changes nothing.
  useLoadOnFocus(usePhraseStore((state) => state.loadPhrases));
  const skipButton = (
    <Button variant="secondary" label={translate('practice.skip')} onPress={onSkip} />
  );

  function openResponse(optionIndex: number): void {
    setOpenIndex(optionIndex);
    if (chosenIndexes.current.has(optionIndex)) return;
    chosenIndexes.current.add(optionIndex);
    onChoose(optionIndex);
  }

  if (isBehindNotice) {
    return (
      <Screen
        key="notice"
        footer={
          <ButtonRow>
            {skipButton}
            <Button
              label={translate('practice.sensitive.show')}
              onPress={() => setIsBehindNotice(false)}
            />
          </ButtonRow>
        }
      >
        <EmptyState
          icon={EyeOff}
          title={translate('practice.sensitive.title')}
          body={translate('practice.sensitive.notice')}
        />
        <SaveErrorNotice error={saveError} />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <>
          <SaveErrorNotice error={saveError} />
          <ButtonRow>
            {skipButton}
            <Button
              label={translate('practice.next')}
              isDisabled={openIndex === null}
              onPress={onNext}
            />
          </ButtonRow>
        </>
      }
    >
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink flex-row flex-wrap gap-1.5">
          {getTopicTags(situation).map((tag) => (
            <Badge key={tag} label={translate(`practice.topics.${tag}`)} />
          ))}
        </View>
        <TextLink
          icon={List}
          label={translate('practice.showList')}
          accessibleName={translate('practice.showListLabel')}
          onPress={() =>
            navigation.navigate('SituationList', { themeId: situation.themeId }, { pop: true })
          }
        />
      </View>
      <AppText variant="scene">{situation.text}</AppText>
      {situation.options.map((option, optionIndex) => (
        <ResponseCard
          key={option.text}
          option={option}
          isOpen={optionIndex === openIndex}
          onPress={() => openResponse(optionIndex)}
        >
          <SavePhraseButton situationId={situation.id} optionIndex={optionIndex} />
        </ResponseCard>
      ))}
      <AppText variant="caption" color="textMuted">
        {translate(openIndex === null ? 'practice.chooseHint' : 'practice.compareHint')}
      </AppText>
    </Screen>
  );
}
