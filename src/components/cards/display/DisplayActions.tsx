import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { useSpeech } from '../../../hooks/useSpeech';
import { translate } from '../../../i18n/translate';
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
  const { isSpeaking, problem, toggleSpeech } = useSpeech(spokenText);
  return (
    <>
      <SpeechProblemNotice problem={problem} />
      <ActionRow>
        <TextLink
          icon={isSpeaking ? Square : Volume2}
          label={translate(isSpeaking ? 'speech.stop' : 'speech.speakAloud')}
          onPress={toggleSpeech}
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
