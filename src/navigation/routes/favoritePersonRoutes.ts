import { translate } from '../../i18n/translate';
import { FavoritePersonEditorScreen } from '../../screens/favoritePerson/FavoritePersonEditorScreen';
import { FavoritePersonScreen } from '../../screens/favoritePerson/FavoritePersonScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const favoritePersonRoutes = {
  FavoritePerson: defineRoute(
    () => FavoritePersonScreen,
    createHeaderGetter('favoritePerson.title', { isDark: true }),
    'emergency',
  ),
  FavoritePersonEditor: defineRoute(
    () => FavoritePersonEditorScreen,
    (params) => ({ title: translate('favoritePerson.title'), isDark: params?.isDark }),
  ),
};
