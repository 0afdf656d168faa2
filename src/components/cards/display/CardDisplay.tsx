import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useBackInterceptor } from '../../../hooks/useBackInterceptor';
import { defineDraft, useDraft } from '../../../hooks/useDraft';
import { useHaptics } from '../../../hooks/useHaptics';
import { useIsLocked } from '../../../hooks/useIsLocked';
import { translate } from '../../../i18n/translate';
import { Screen } from '../../layout/Screen';
import { ActionRow } from '../../ui/ActionRow';
import { TextLink } from '../../ui/TextLink';
import { AnswerButtons } from './AnswerButtons';
import { type Answer, AnswerView } from './AnswerView';
import { DisplayActions } from './DisplayActions';
import { LargeText } from './LargeText';
import { SaveAsCardLink } from './SaveAsCardLink';
import { TurnableView } from './TurnableView';
import { LINK_ROW_HEIGHT, useCardArea } from './useCardArea';
import { WritingView } from './WritingView';

const WRITTEN_ANSWER_DRAFT = defineDraft<string>();

interface CardDisplayProps {
  text: string;
  /** Keys the draft of the typed answer, so that it does not appear on another card. */
  draftId: string;
  /** Speech synthesis reads this instead of `text`. */
  spokenText?: string;
  /** Is rendered instead of `text`. */
  content?: ReactNode;
  /** Is rendered below the text, and is not rotated with it. */
  links?: ReactNode;
  /** Handles Back while no answer is displayed. Without it, Back closes the screen. */
  onBack?(): void;
}

/** Displays `text` full screen with the answer buttons. Back returns from an answer to `text`. */
export function CardDisplay(props: CardDisplayProps): ReactElement {
  // The key discards a displayed answer when the app locks.
  return <AnswerableCard key={String(useIsLocked('private'))} {...props} />;
}

function AnswerableCard({
  text,
  draftId,
  spokenText = text,
  content,
  links,
  onBack,
}: CardDisplayProps): ReactElement {
  const area = useCardArea(links ? LINK_ROW_HEIGHT : 0);
  const canSaveCard = !useIsLocked('private');
  const draft = useDraft(WRITTEN_ANSWER_DRAFT, '', draftId);
  const playImpact = useHaptics();
  const [answer, setAnswer] = useState<Answer | null>(null);
  const [isWriting, setIsWriting] = useState(false);
  const [isTurned, setIsTurned] = useState(false);

  function showCard(): void {
    setAnswer(null);
    setIsWriting(false);
  }

  function showAnswer(answerText: string, isWritten = false): void {
    const repeatCount = !isWritten && answer?.text === answerText ? answer.repeatCount + 1 : 1;
    setAnswer({ text: answerText, repeatCount, isWritten });
    setIsWriting(false);
    playImpact('light');
  }

  function clearWrittenAnswer(): void {
    draft.discardDraft();
    setIsWriting(true);
  }

  const handleBack = isWriting || answer ? showCard : onBack;
  useBackInterceptor(handleBack !== undefined, () => handleBack?.());

  if (isWriting)
    return <WritingView draft={draft} onShow={(written) => showAnswer(written, true)} />;
  return (
    <Screen
      footer={
        <>
          <DisplayActions
            spokenText={answer?.text ?? spokenText}
            isTurned={isTurned}
            onTurn={() => setIsTurned(!isTurned)}
          />
          <AnswerButtons onAnswer={showAnswer} onWrite={() => setIsWriting(true)} />
        </>
      }
    >
      <TurnableView isTurned={isTurned}>
        {answer ? (
          <AnswerView answer={answer} cardText={text} onShowCard={showCard} />
        ) : (
          (content ?? <LargeText text={text} area={area} />)
        )}
      </TurnableView>
      {!answer && links}
      {answer?.isWritten && (
        <ActionRow>
          <TextLink
            icon={Eraser}
            label={translate('cards.writing.clear')}
            onPress={clearWrittenAnswer}
          />
          {canSaveCard && <SaveAsCardLink text={answer.text} />}
        </ActionRow>
      )}
    </Screen>
  );
}
