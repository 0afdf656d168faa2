import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hand from 'lucide-react-native/icons/hand';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Pencil from 'lucide-react-native/icons/pencil';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GRID_CARD_IDS, type GridCardId } from '../../domain/cards/builtInCards';
import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import type { Tone } from '../ui/tones';

const CARD_ICONS: Record<GridCardId, { icon: LucideIcon; tone: Tone }> = {
  noTouch: { icon: Hand, tone: 'accent' },
  time: { icon: Hourglass, tone: 'primary' },
  quiet: { icon: VolumeX, tone: 'primary' },
  leave: { icon: DoorOpen, tone: 'accent' },
  write: { icon: Pencil, tone: 'accent' },
  yesOrNo: { icon: ThumbsUp, tone: 'primary' },
  help: { icon: HeartHandshake, tone: 'primary' },
  autistic: { icon: InfinityIcon, tone: 'accent' },
  reaching: { icon: IdCard, tone: 'accent' },
};

/** Each tile has an icon and a few words, and one tap shows its full text. */
export function BuiltInCardGrid(): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  return (
    <View className="flex-row flex-wrap gap-3">
      {GRID_CARD_IDS.map((id) => {
        const label = translate(`cards.builtIn.${id}.label`);
        const text = translate(`cards.builtIn.${id}.text`);
        return (
          <TouchableCard
            key={id}
            label={label}
            accessibilityHint={text}
            onPress={() => navigation.navigate('CardDisplay', { cardId: id })}
            className={`grow p-3.5 ${isLargeText ? 'basis-full flex-row items-center gap-3' : 'basis-2/5 flex-col gap-2'}`}
          >
            <IconTile {...CARD_ICONS[id]} />
            <AppText variant="strong" className="shrink">
              {label}
            </AppText>
          </TouchableCard>
        );
      })}
    </View>
  );
}
