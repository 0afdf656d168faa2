import { createTimeSlicer } from '../domain/common/timeSlicer';
import {
  createMoodHistory,
  getLastDate,
  getReadRange,
  sortNewestFirst,
} from '../domain/diary/moodHistory';
import { analyzePatterns } from '../domain/diary/patterns';
import { listTags } from '../domain/diary/tags';
import { hasNote, type ReportData, type ReportSource } from '../domain/report/report';
import { bindRepositories, type Repositories } from '../repositories/createRepositories';
import type { Database } from '../repositories/database';
import { EMPTY_ABOUT_ME } from '../schemas/aboutMe';
import type { LocalDate } from '../schemas/datedRecord';
import { hasScaleAnswer } from '../schemas/moodEntry';
import type { ReportOptions } from '../schemas/report';

/** The options that change what is read or computed. */
export type ReportQuery = Pick<ReportOptions, 'period' | 'patterns'>;

export async function readReportData(
  database: Database,
  { period, patterns }: ReportQuery,
  today: LocalDate,
): Promise<ReportData> {
  const incompleteSources = new Set<ReportSource>();

  /** Returns repositories that record their read problems under `source`. */
  function observeSource(source: ReportSource): Repositories {
    return bindRepositories(
      database.createView((problem) => {
        incompleteSources.add(source);
        database.reportProblem(problem);
      }),
    );
  }

  const { firstDate, lastDate } = getReadRange(period, today);
  const yieldIfDue = createTimeSlicer();
  const diary = observeSource('diary');
  const [entries, tags, screeners, agenda, aboutMe, reviewMarks] = await Promise.all([
    diary.moodEntries.readRange(firstDate, lastDate),
    patterns ? diary.diaryTags.readAll() : [],
    observeSource('screeners').screeners.readRange(firstDate, lastDate),
    observeSource('agenda').agenda.readValue(),
    observeSource('aboutMe').aboutMe.readValue(),
    observeSource('review').reviewMarks.readAll(),
  ]);
  await yieldIfDue();
  const history = createMoodHistory(period, today, entries.filter(hasScaleAnswer));
  return {
    ...history,
    lastDate: getLastDate(history.lastDate, screeners),
    screeners,
    notes: sortNewestFirst(entries.filter(hasNote)),
    patterns: patterns ? analyzePatterns(entries).patterns : [],
    tags: listTags(tags),
    agenda: agenda ?? [],
    aboutMe: aboutMe ?? EMPTY_ABOUT_ME,
    reviewIds: reviewMarks.map(({ id }) => id),
    incompleteSources: [...incompleteSources],
  };
}
