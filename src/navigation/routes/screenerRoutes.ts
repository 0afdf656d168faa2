import { ScreenersScreen } from '../../screens/screeners/ScreenersScreen';
import { defineRoute } from '../defineRoute';

export const screenerRoutes = {
  Screeners: defineRoute(() => ScreenersScreen),
};
