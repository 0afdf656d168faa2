import { FavoritePersonEditorScreen } from '../../screens/favoritePerson/FavoritePersonEditorScreen';
import { defineRoute } from '../defineRoute';

export const favoritePersonRoutes = {
  FavoritePersonEditor: defineRoute(() => FavoritePersonEditorScreen),
};
