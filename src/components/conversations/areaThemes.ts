import type { ThemeId } from '../../schemas/content';
import type { ConversationArea } from '../../schemas/conversationTemplate';

/** The practice theme whose illustration each area uses. */
export const AREA_THEMES: Record<ConversationArea, ThemeId> = {
  work: 'work',
  health: 'health',
  study: 'college',
  home: 'family',
  money: 'money',
  relationships: 'friends',
};
