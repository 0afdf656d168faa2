import { MoodEntriesScreen } from '../../screens/diary/MoodEntriesScreen';
import { ReportScreen } from '../../screens/report/ReportScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const diaryRoutes = {
  MoodEntries: defineRoute(() => MoodEntriesScreen, createHeaderGetter('diary.listTitle')),
  Report: defineRoute(() => ReportScreen, createHeaderGetter('report.screenTitle')),
};
