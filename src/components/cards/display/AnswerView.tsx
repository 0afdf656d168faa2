import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppearance } from '../../../hooks/useAppearance';
import { translate } from '../../../i18n/translate';
import { AppText } from '../../ui/AppText';
import { ScrollTarget } from '../../ui/ScrollTarget';
import { Touchable } from '../../ui/Touchable';
import { LargeText } from './LargeText';
import { LINK_ROW_HEIGHT, useCardArea } from './useCardArea';

/** The border and the padding of the panel, on both sides together. */
const PANEL_INSET = 28;
const CAPTION_HEIGHT = 28;
/** Three lines of the card's text and the gap below them. */
const CARD_TEXT_HEIGHT = 93;
/** Below this area height, the card's text is hidden to leave space for the answer. */
const CARD_TEXT_MIN_AREA_HEIGHT = 300;

export interface Answer {
  text: string;
  /** Counts the consecutive selections of this answer, starting at 1. */
  repeatCount: number;
  isWritten: boolean;
}

interface AnswerViewProps {
  answer: Answer;
  cardText: string;
  onShowCard(): void;
}

/** Shows `answer`. Each repetition changes the caption and alternates the background colour. */
export function AnswerView({ answer, cardText, onShowCard }: AnswerViewProps): ReactElement {
  const { text, repeatCount, isWritten } = answer;
  const { isLargeText } = useAppearance();
  const { width, height } = useCardArea(isWritten ? LINK_ROW_HEIGHT : 0);
  const hasCardText = !isWritten && !isLargeText && height >= CARD_TEXT_MIN_AREA_HEIGHT;
  const area = {
    width: width - PANEL_INSET,
    height: height - PANEL_INSET - CAPTION_HEIGHT - (hasCardText ? CARD_TEXT_HEIGHT : 0),
  };
  const caption = translate(
    repeatCount > 1 ? 'cards.display.repeatedAnswerCaption' : 'cards.display.answerCaption',
    { ordinal: repeatCount },
  );
  const fillClass =
    repeatCount % 2 === 0 ? 'border-accent bg-accentTint' : 'border-border bg-surface';
  useAnnouncement(`${caption}: ${text}`);

  return (
    <>
      {hasCardText && (
        <Touchable
          label={translate('cards.display.backToCard', { text: cardText })}
          onPress={onShowCard}
        >
          <AppText variant="scene" color="textMuted" numberOfLines={3}>
            {cardText}
          </AppText>
        </Touchable>
      )}
      <ScrollTarget isUnconditional revealKey={`${repeatCount} ${text}`} className="grow">
        <View
          testID="answer-panel"
          className={`grow items-center justify-center gap-2 rounded-card border-2 p-3 ${fillClass}`}
        >
          <AppText variant="label" color="textMuted" className="text-center">
            {caption}
          </AppText>
          <View className="w-full">
            <LargeText variant="answer" text={text} area={area} />
          </View>
        </View>
      </ScrollTarget>
    </>
  );
}
