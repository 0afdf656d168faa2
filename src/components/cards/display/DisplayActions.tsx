import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { useSpeech } from '../../../hooks/useSpeech';
import { translate } from '../../../i18n/translate';
import { SpeakLink } from '../../speech/SpeakLink';
import { SpeechProblemNotice } from '../../speech/SpeechProblemNotice';
import { ActionRow } from '../../ui/ActionRow';
import { TextLink } from '../../ui/TextLink';

interface DisplayActionsProps {
  spokenText: string;
  isTurned: boolean;
  onTurn(): void;
}

/** Renders the links that speak `spokenText` and rotate the displayed text. */
export function DisplayActions({
  spokenText,
  isTurned,
  onTurn,
}: DisplayActionsProps): ReactElement {
  const speech = useSpeech(spokenText);
  return (
    <>
      <SpeechProblemNotice problem={speech.problem} />
      <ActionRow>
        <SpeakLink
          speech={speech}
          label={translate('speech.speakAloud')}
          className="min-w-[138px]"
        />
        <TextLink
          icon={RotateCw}
          label={translate(isTurned ? 'cards.display.turnBack' : 'cards.display.turn')}
          onPress={onTurn}
        />
      </ActionRow>
    </>
  );
}
