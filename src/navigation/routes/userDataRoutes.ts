import { translate } from '../../i18n/translate';
import { ChangePhoneScreen } from '../../screens/userData/ChangePhoneScreen';
import { DeleteAllScreen } from '../../screens/userData/DeleteAllScreen';
import { ExportScreen } from '../../screens/userData/ExportScreen';
import { RestoreScreen } from '../../screens/userData/RestoreScreen';
import { defineRoute } from '../defineRoute';

export const userDataRoutes = {
  ChangePhone: defineRoute(
    () => ChangePhoneScreen,
    () => ({ title: translate('userData.changePhone.title') }),
  ),
  DeleteAll: defineRoute(
    () => DeleteAllScreen,
    () => ({ title: translate('userData.deleteAll.title') }),
  ),
  Export: defineRoute(
    () => ExportScreen,
    () => ({ title: translate('userData.export.title') }),
  ),
  Restore: defineRoute(
    () => RestoreScreen,
    () => ({ title: translate('userData.restore.title') }),
  ),
};
