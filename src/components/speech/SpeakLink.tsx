import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import type { SpeechControl } from '../../hooks/useSpeech';
import { translate } from '../../i18n/translate';
import { TextLink } from '../ui/TextLink';

interface SpeakLinkProps {
  speech: SpeechControl;
  label: string;
  /** Replaces the default label that is shown during speech. */
  stopLabel?: string;
  /** Distinguishes links that show the same `label`. It should contain `label`. */
  accessibleName?: string;
  className?: string;
}

/** Starts or stops `speech` from an `ActionRow`. The caller shows `speech.problem` outside the row. */
export function SpeakLink({
  speech: { isSpeaking, toggleSpeech },
  label,
  stopLabel = translate('speech.stop'),
  accessibleName,
  className,
}: SpeakLinkProps): ReactElement {
  return (
    <TextLink
      icon={isSpeaking ? CircleStop : Volume2}
      label={isSpeaking ? stopLabel : label}
      accessibleName={isSpeaking ? translate('speech.stop') : accessibleName}
      onPress={toggleSpeech}
      className={className}
    />
  );
}
