import { translate } from '../../i18n/translate';
import { MoodEntriesScreen } from '../../screens/diary/MoodEntriesScreen';
import { ReportScreen } from '../../screens/report/ReportScreen';
import { defineRoute } from '../defineRoute';

export const diaryRoutes = {
  MoodEntries: defineRoute(
    () => MoodEntriesScreen,
    () => ({ title: translate('diary.listTitle') }),
  ),
  Report: defineRoute(
    () => ReportScreen,
    () => ({ title: translate('report.screenTitle') }),
  ),
};
