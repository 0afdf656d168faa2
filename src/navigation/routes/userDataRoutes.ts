import { ChangePhoneScreen } from '../../screens/userData/ChangePhoneScreen';
import { DeleteAllScreen } from '../../screens/userData/DeleteAllScreen';
import { ExportScreen } from '../../screens/userData/ExportScreen';
import { RestoreScreen } from '../../screens/userData/RestoreScreen';
import { defineRoute } from '../defineRoute';

export const userDataRoutes = {
  ChangePhone: defineRoute(() => ChangePhoneScreen),
  DeleteAll: defineRoute(() => DeleteAllScreen),
  Export: defineRoute(() => ExportScreen),
  Restore: defineRoute(() => RestoreScreen),
};
