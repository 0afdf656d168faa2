import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Drama from 'lucide-react-native/icons/drama';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Repeat from 'lucide-react-native/icons/repeat';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import type { TopicTag } from '../../schemas/content';

export const TOPIC_ICONS: Record<TopicTag, LucideIcon> = {
  interoception: PersonStanding,
  'last-minute-change': CalendarClock,
  'delayed-processing': Hourglass,
  'masking-burnout': Drama,
  rumination: Repeat,
  'adjustment-without-disclosure': SlidersHorizontal,
};
