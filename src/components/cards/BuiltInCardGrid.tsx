import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hand from 'lucide-react-native/icons/hand';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Pencil from 'lucide-react-native/icons/pencil';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import type { cards } from '../../i18n/ptBR/cards';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import type { Tone } from '../ui/tones';

const BUILT_IN_CARDS: { id: keyof typeof cards.builtIn; icon: LucideIcon; tone: Tone }[] = [
  { id: 'noTouch', icon: Hand, tone: 'accent' },
  { id: 'time', icon: Hourglass, tone: 'primary' },
  { id: 'quiet', icon: VolumeX, tone: 'primary' },
  { id: 'leave', icon: DoorOpen, tone: 'accent' },
  { id: 'write', icon: Pencil, tone: 'accent' },
  { id: 'yesOrNo', icon: ThumbsUp, tone: 'primary' },
  { id: 'help', icon: HeartHandshake, tone: 'primary' },
  { id: 'autistic', icon: InfinityIcon, tone: 'accent' },
];

/** Each tile has an icon and a few words, and one tap shows its full text. */
export function BuiltInCardGrid(): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  return (
    <View className="flex-row flex-wrap gap-3">
      {BUILT_IN_CARDS.map(({ id, icon, tone }) => {
        const label = translate(`cards.builtIn.${id}.label`);
        const text = translate(`cards.builtIn.${id}.text`);
        return (
          <TouchableCard
            key={id}
            label={label}
            accessibilityHint={text}
            onPress={() => navigation.navigate('CardDisplay', { text })}
            className={`grow p-3.5 ${isLargeText ? 'basis-full flex-row items-center gap-3' : 'basis-2/5 flex-col gap-2'}`}
          >
            <IconTile icon={icon} tone={tone} />
            <AppText variant="strong" className="shrink">
              {label}
            </AppText>
          </TouchableCard>
        );
      })}
    </View>
  );
}
