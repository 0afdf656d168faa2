import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hand from 'lucide-react-native/icons/hand';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import VolumeX from 'lucide-react-native/icons/volume-x';

import type { BuiltInCardId } from '../../domain/cards/builtInCards';
import type { Tone } from '../ui/tones';

export const CARD_ICONS: Record<BuiltInCardId, { icon: LucideIcon; tone: Tone }> = {
  noTouch: { icon: Hand, tone: 'accent' },
  time: { icon: Hourglass, tone: 'primary' },
  quiet: { icon: VolumeX, tone: 'accent' },
  leave: { icon: DoorOpen, tone: 'primary' },
  write: { icon: Pencil, tone: 'accent' },
  yesOrNo: { icon: ThumbsUp, tone: 'primary' },
  help: { icon: HeartHandshake, tone: 'accent' },
  pain: { icon: Bandage, tone: 'primary' },
  callPerson: { icon: Phone, tone: 'accent' },
  autistic: { icon: InfinityIcon, tone: 'primary' },
  reaching: { icon: IdCard, tone: 'accent' },
  suicide: { icon: LifeBuoy, tone: 'crisis' },
};
