import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSpeech } from '../../hooks/useSpeech';
import { translate } from '../../i18n/translate';
import { Button } from '../ui/Button';
import { SpeechProblemNotice } from './SpeechProblemNotice';

interface SpeakButtonProps {
  text: string;
  /** Shown while nothing is being spoken. */
  label: string;
  /** Distinguishes buttons that show the same `label`. It should contain `label`. */
  accessibleName?: string;
  variant?: 'primary' | 'secondary' | 'plain';
  className?: string;
}

/** Speaks `text` on a tap and stops on the next. A problem appears below the button. */
export function SpeakButton({
  text,
  label,
  accessibleName,
  variant = 'secondary',
  className = '',
}: SpeakButtonProps): ReactElement {
  const { isSpeaking, problem, toggleSpeech } = useSpeech(text);
  return (
    <View className={`gap-2 ${className}`}>
      <Button
        variant={variant}
        icon={isSpeaking ? CircleStop : Volume2}
        label={isSpeaking ? translate('speech.stop') : label}
        accessibleName={isSpeaking ? undefined : accessibleName}
        isDisabled={text.trim() === ''}
        onPress={toggleSpeech}
      />
      <SpeechProblemNotice problem={problem} />
    </View>
  );
}
