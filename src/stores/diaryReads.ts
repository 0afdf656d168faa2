import { listMonths } from '../domain/common/dates';
import { createTimeSlicer } from '../domain/common/timeSlicer';
import { getYear, listYearMonths } from '../domain/diary/calendar';
import {
  createMoodHistory,
  getReadRange,
  type MoodHistory,
  type Period,
  sortNewestFirst,
} from '../domain/diary/moodHistory';
import { createEntryMatcher, type EntryFilter } from '../domain/diary/noteSearch';
import { analyzePatterns, type PatternAnalysis } from '../domain/diary/patterns';
import type { Repositories } from '../repositories/createRepositories';
import type { DailyMission } from '../schemas/dailyMission';
import type { LocalDate } from '../schemas/datedRecord';
import type { MoodEntry } from '../schemas/moodEntry';
import type { Screener } from '../schemas/screener';

export interface DiaryMonth {
  month: string;
  entries: MoodEntry[];
  screeners: Screener[];
  doneMissions: DailyMission[];
}

export interface DiaryYear {
  year: string;
  entries: MoodEntry[];
  /** Each year that has an entry, a questionnaire result or a mission. */
  storedYears: string[];
}

export interface EntrySearch {
  filter: EntryFilter;
  /** The search stops at the first month that brings its matches to this count. */
  minCount: number;
  signal: AbortSignal;
  /** Receives all the matches so far, after each month that adds one. */
  onProgress(entries: MoodEntry[]): void;
}

export interface DiaryReads {
  /** Reads no other month, and lists no keys. */
  readMonth(month: string): Promise<DiaryMonth>;
  readYear(year: string): Promise<DiaryYear>;
  readHistory(period: Period, today: LocalDate): Promise<MoodHistory>;
  readPatterns(period: Period, today: LocalDate): Promise<PatternAnalysis>;
  readScreeners(period: Period, today: LocalDate): Promise<Screener[]>;
  /** Resolves with the matches, newest first, and whether older months are left unread. */
  searchEntries(search: EntrySearch): Promise<{ entries: MoodEntry[]; hasOlder: boolean }>;
}

/** `waitForWrites` resolves once the entries that the user has just logged are stored. */
export function createDiaryReads(
  { moodEntries, screeners, dailyMissions }: Repositories,
  waitForWrites: () => Promise<void>,
): DiaryReads {
  async function readEntries(months: string[]): Promise<MoodEntry[]> {
    await waitForWrites();
    const yieldIfDue = createTimeSlicer();
    const entries: MoodEntry[] = [];
    for (const month of months) {
      entries.push(...(await moodEntries.readMonth(month)));
      await yieldIfDue();
    }
    return entries;
  }

  async function readPeriodEntries(period: Period, today: LocalDate): Promise<MoodEntry[]> {
    const { firstDate, lastDate } = getReadRange(period, today);
    const entries = await readEntries(listMonths(firstDate, lastDate));
    return entries.filter(({ date }) => date >= firstDate && date <= lastDate);
  }

  return {
    async readMonth(month) {
      const [entries, results, missions] = await Promise.all([
        readEntries([month]),
        screeners.readMonth(month),
        dailyMissions.readMonth(month),
      ]);
      const doneMissions = missions.filter(({ status }) => status === 'done');
      return { month, entries, screeners: results, doneMissions };
    },
    async readYear(year) {
      const entries = await readEntries(listYearMonths(year));
      const storedMonths = await Promise.all(
        [moodEntries, screeners, dailyMissions].map((log) => log.listStoredMonths()),
      );
      return { year, entries, storedYears: [...new Set(storedMonths.flat().map(getYear))] };
    },
    readHistory: async (period, today) =>
      createMoodHistory(period, today, await readPeriodEntries(period, today)),
    readPatterns: async (period, today) => analyzePatterns(await readPeriodEntries(period, today)),
    readScreeners(period, today) {
      const { firstDate, lastDate } = getReadRange(period, today);
      return screeners.readRange(firstDate, lastDate);
    },
    async searchEntries({ filter, minCount, signal, onProgress }) {
      let entries: MoodEntry[] = [];
      let hasOlder = false;
      await moodEntries.forEachMonth((matches) => {
        hasOlder = entries.length >= minCount;
        if (hasOlder || signal.aborted) return false;
        if (matches.length === 0) return true;
        entries = [...entries, ...sortNewestFirst(matches)];
        onProgress(entries);
        return true;
      }, createEntryMatcher(filter));
      return { entries, hasOlder };
    },
  };
}
