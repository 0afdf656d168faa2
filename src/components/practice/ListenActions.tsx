import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useSpeech } from '../../hooks/useSpeech';
import { translate } from '../../i18n/translate';
import { SpeechProblemNotice } from '../speech/SpeechProblemNotice';
import { ActionRow } from '../ui/ActionRow';
import { TextLink } from '../ui/TextLink';

interface ListenActionsProps extends PropsWithChildren {
  text: string;
  /** Distinguishes the link for a screen reader, because a situation shows two "Ouvir" links. */
  accessibleName: string;
}

/** A row of links: "Ouvir", which reads `text` aloud, followed by `children`. */
export function ListenActions({
  text,
  accessibleName,
  children,
}: ListenActionsProps): ReactElement {
  const { isSpeaking, problem, toggleSpeech } = useSpeech(text);
  return (
    <View>
      <ActionRow>
        <TextLink
          icon={isSpeaking ? CircleStop : Volume2}
          label={translate(isSpeaking ? 'practice.stopListening' : 'speech.listen')}
          accessibleName={isSpeaking ? translate('speech.stop') : accessibleName}
          onPress={toggleSpeech}
        />
        {children}
      </ActionRow>
      {problem && (
        <View className="pb-3">
          <SpeechProblemNotice problem={problem} />
        </View>
      )}
    </View>
  );
}
