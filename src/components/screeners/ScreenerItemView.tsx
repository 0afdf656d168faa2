import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isSelfHarmItem } from '../../domain/screeners/screeners';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { screeners } from '../../i18n/ptBR/screeners';
import { translate } from '../../i18n/translate';
import { getScreenerContent } from '../../content/screenerContent';
import type { ScreenerType } from '../../schemas/screener';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { ChoiceList } from '../ui/ChoiceList';
import { joinLabels } from '../ui/joinLabels';
import { Notice } from '../ui/Notice';
import { Disclosure } from './Disclosure';

const EXPLANATIONS: Record<ScreenerType, Record<number, string>> = screeners.explanations;

interface ScreenerItemViewProps {
  type: ScreenerType;
  itemIndex: number;
  answer: number | undefined;
  /** True when the attempt has a result. The result is updated only after the last item. */
  isCorrection: boolean;
  onSelect(answer: number): void;
  onNext(): void;
  onStop(): void;
}

/**
 * Render it with a different `key` for each item, to reset the scroll offset and the explanation.
 */
export function ScreenerItemView({
  type,
  itemIndex,
  answer,
  isCorrection,
  onSelect,
  onNext,
  onStop,
}: ScreenerItemViewProps): ReactElement {
  const { stem, items, options } = getScreenerContent(type);
  const number = itemIndex + 1;
  const position = translate('screeners.item.position', { number, itemCount: items.length });
  const explanation = EXPLANATIONS[type][number];
  useAnnouncement(joinLabels(position, items[itemIndex]));

  return (
    <Screen
      footer={
        <>
          <ChoiceList
            isCompact
            label={translate('screeners.item.options')}
            choices={options}
            value={answer}
            onChange={onSelect}
          />
          <ButtonRow>
            <Button variant="secondary" label={translate('screeners.item.stop')} onPress={onStop} />
            <Button
              label={translate(
                number < items.length ? 'screeners.item.next' : 'screeners.item.finish',
              )}
              isDisabled={answer === undefined}
              onPress={onNext}
            />
          </ButtonRow>
        </>
      }
    >
      <Card variant="flush">
        <View className="gap-1 px-4 py-3">
          <AppText variant="label" color="primary">
            {position}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {stem}
          </AppText>
          <AppText role="heading" variant="heading" hasLongWords>
            {items[itemIndex]}
          </AppText>
        </View>
        {explanation && (
          <Disclosure label={translate('screeners.item.explain')}>
            <AppText hasLongWords>{explanation}</AppText>
            <AppText variant="caption" color="textMuted">
              {translate('screeners.item.explanationNote')}
            </AppText>
          </Disclosure>
        )}
      </Card>
      {isSelfHarmItem(type, itemIndex) && (
        <Notice
          isStatic
          tone="crisis"
          icon={LifeBuoy}
          message={translate('screeners.item.selfHarmNote')}
        />
      )}
      {isCorrection && (
        <AppText variant="caption" color="textMuted">
          {translate('screeners.item.correctionNote')}
        </AppText>
      )}
    </Screen>
  );
}
