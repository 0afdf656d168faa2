import type { LucideIcon } from 'lucide-react-native';

import type { ConversationArea } from '../../schemas/conversationTemplate';
import { THEME_ICONS } from '../practice/themeIcons';

export const AREA_ICONS: Record<ConversationArea, LucideIcon> = {
  work: THEME_ICONS.work,
  health: THEME_ICONS.health,
  study: THEME_ICONS.college,
  home: THEME_ICONS.family,
  money: THEME_ICONS.money,
  relationships: THEME_ICONS.friends,
};
