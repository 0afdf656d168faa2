import { ChangePhoneScreen } from '../../screens/userData/ChangePhoneScreen';
import { DeleteAllScreen } from '../../screens/userData/DeleteAllScreen';
import { ExportScreen } from '../../screens/userData/ExportScreen';
import { RestoreScreen } from '../../screens/userData/RestoreScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const userDataRoutes = {
  ChangePhone: defineRoute(
    () => ChangePhoneScreen,
    createHeaderGetter('userData.changePhone.title'),
  ),
  DeleteAll: defineRoute(() => DeleteAllScreen, createHeaderGetter('userData.deleteAll.title')),
  Export: defineRoute(() => ExportScreen, createHeaderGetter('userData.export.title')),
  Restore: defineRoute(() => RestoreScreen, createHeaderGetter('userData.restore.title')),
};
