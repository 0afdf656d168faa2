import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Bed from 'lucide-react-native/icons/bed';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Brain from 'lucide-react-native/icons/brain';
import Bus from 'lucide-react-native/icons/bus';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Drama from 'lucide-react-native/icons/drama';
import Ear from 'lucide-react-native/icons/ear';
import Feather from 'lucide-react-native/icons/feather';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListTodo from 'lucide-react-native/icons/list-todo';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import Moon from 'lucide-react-native/icons/moon';
import Power from 'lucide-react-native/icons/power';
import Repeat from 'lucide-react-native/icons/repeat';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Tornado from 'lucide-react-native/icons/tornado';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

import type { BuiltInTagId } from '../../../constants/diaryTags';
import { isBuiltInTagId } from '../../../domain/diary/tags';

const TAG_ICONS: Record<BuiltInTagId, LucideIcon> = {
  noise: Volume2,
  meeting: Users,
  masking: Drama,
  badSleep: Moon,
  overload: Zap,
  shutdown: Power,
  interest: Sparkles,
  alone: Armchair,
  change: Shuffle,
  crowd: Store,
  commute: Bus,
  conflict: MessageCircleWarning,
  demands: ListTodo,
  meltdown: CloudLightning,
  company: HeartHandshake,
  movement: Footprints,
  routine: Repeat,
  goodSleep: Bed,
  headache: Brain,
  hunger: Utensils,
  heart: HeartPulse,
  tension: BicepsFlexed,
  breath: Wind,
  stomach: Tornado,
  thirst: GlassWater,
  heavy: Weight,
  senses: Ear,
  relaxed: Feather,
};

export function getTagIcon(tagId: string): LucideIcon {
  return isBuiltInTagId(tagId) ? TAG_ICONS[tagId] : Tag;
}
