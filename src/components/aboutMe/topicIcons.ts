import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Clock from 'lucide-react-native/icons/clock';
import Ear from 'lucide-react-native/icons/ear';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import type { AboutMeTopic } from '../../constants/consultationLimits';

export const TOPIC_ICONS: Record<AboutMeTopic, LucideIcon> = {
  communication: MessageCircle,
  senses: Ear,
  touch: Hand,
  pain: Activity,
  overload: BatteryLow,
  waiting: Clock,
};
