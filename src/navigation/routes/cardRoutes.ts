import { translate } from '../../i18n/translate';
import { CardDisplayScreen } from '../../screens/cards/CardDisplayScreen';
import { CardEditorScreen } from '../../screens/cards/CardEditorScreen';
import { CardsScreen } from '../../screens/cards/CardsScreen';
import { PinnedCardsScreen } from '../../screens/cards/PinnedCardsScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const cardRoutes = {
  Cards: defineRoute(
    () => CardsScreen,
    createHeaderGetter('cards.title', { isDark: true }),
    'public',
  ),
  CardDisplay: defineRoute(
    () => CardDisplayScreen,
    () => ({ isDark: true }),
    (params) => {
      if ('text' in params) return params.isOwnCard ? 'emergency' : 'private';
      return 'public';
    },
  ),
  PinnedCards: defineRoute(
    () => PinnedCardsScreen,
    createHeaderGetter('cards.pinned.title', { isDark: true }),
  ),
  CardEditor: defineRoute(
    () => CardEditorScreen,
    ({ card }) => ({
      title: translate(card ? 'cards.editor.editTitle' : 'cards.editor.newTitle'),
      isDark: true,
    }),
  ),
};
