import { CheckInScreen } from '../../screens/diary/CheckInScreen';
import { DiarySearchScreen } from '../../screens/diary/DiarySearchScreen';
import { DiaryTagsScreen } from '../../screens/diary/DiaryTagsScreen';
import { DiaryYearScreen } from '../../screens/diary/DiaryYearScreen';
import { GuidedNoteScreen } from '../../screens/diary/GuidedNoteScreen';
import { MoodChartScreen } from '../../screens/diary/MoodChartScreen';
import { MoodEntryScreen } from '../../screens/diary/MoodEntryScreen';
import { PatternsScreen } from '../../screens/diary/PatternsScreen';
import { ReportScreen } from '../../screens/report/ReportScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const diaryRoutes = {
  CheckIn: defineRoute(() => CheckInScreen, createHeaderGetter('diary.shortcuts.checkIn')),
  DiarySearch: defineRoute(() => DiarySearchScreen, createHeaderGetter('diary.search.title')),
  DiaryTags: defineRoute(() => DiaryTagsScreen, createHeaderGetter('diary.tags.title')),
  DiaryYear: defineRoute(() => DiaryYearScreen, createHeaderGetter('diary.year.title')),
  GuidedNote: defineRoute(() => GuidedNoteScreen, createHeaderGetter('diary.guidedNote.title')),
  MoodChart: defineRoute(() => MoodChartScreen, createHeaderGetter('diary.chart.title')),
  MoodEntry: defineRoute(() => MoodEntryScreen, createHeaderGetter('diary.entry.title')),
  Patterns: defineRoute(() => PatternsScreen, createHeaderGetter('diary.patterns.title')),
  Report: defineRoute(() => ReportScreen, createHeaderGetter('report.screenTitle')),
};
