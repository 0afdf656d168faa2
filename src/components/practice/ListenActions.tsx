import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useSpeech } from '../../hooks/useSpeech';
import { translate } from '../../i18n/translate';
import { SpeakLink } from '../speech/SpeakLink';
import { SpeechProblemNotice } from '../speech/SpeechProblemNotice';
import { ActionRow } from '../ui/ActionRow';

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
  const speech = useSpeech(text);
  return (
    <View>
      <ActionRow>
        <SpeakLink
          speech={speech}
          label={translate('speech.listen')}
          stopLabel={translate('practice.stopListening')}
          accessibleName={accessibleName}
        />
        {children}
      </ActionRow>
      {speech.problem && (
        <View className="pb-3">
          <SpeechProblemNotice problem={speech.problem} />
        </View>
      )}
    </View>
  );
}
