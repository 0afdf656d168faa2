import { CardDisplayScreen } from '../../screens/cards/CardDisplayScreen';
import { CardsScreen } from '../../screens/cards/CardsScreen';
import { defineRoute } from '../defineRoute';

export const cardRoutes = {
  CardDisplay: defineRoute(() => CardDisplayScreen),
  Cards: defineRoute(() => CardsScreen),
};
