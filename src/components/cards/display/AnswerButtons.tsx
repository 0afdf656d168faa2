import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Keyboard from 'lucide-react-native/icons/keyboard';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../../hooks/useAppearance';
import { translate } from '../../../i18n/translate';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const ANSWERS = [
  { id: 'yes', icon: Check },
  { id: 'no', icon: X },
  { id: 'unsure', icon: CircleQuestionMark },
] as const;

interface AnswerButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

function AnswerButton({ icon, label, onPress }: AnswerButtonProps): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isRepeatable
      className={`grow flex-row items-center justify-center gap-2 rounded-button bg-primaryTint py-5 ${isLargeText ? 'px-4' : 'basis-2/5 px-1'}`}
    >
      {!isLargeText && <Icon icon={icon} color="primary" />}
      <AppText variant="heading" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

interface AnswerButtonsProps {
  onAnswer(text: string): void;
  onWrite(): void;
}

export function AnswerButtons({ onAnswer, onWrite }: AnswerButtonsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {ANSWERS.map(({ id, icon }) => {
        const label = translate(`cards.display.answers.${id}`);
        return <AnswerButton key={id} icon={icon} label={label} onPress={() => onAnswer(label)} />;
      })}
      <AnswerButton icon={Keyboard} label={translate('cards.writing.open')} onPress={onWrite} />
    </View>
  );
}
