import { addDays } from '../../src/domain/common/dates';
import { roundToScale } from '../../src/domain/diary/dayValues';
import { scoreScreener } from '../../src/domain/screeners/screeners';
import type { DailyMission } from '../../src/schemas/dailyMission';
import type { DatedRecord } from '../../src/schemas/datedRecord';
import type { MoodEntry, ScaleAnswer } from '../../src/schemas/moodEntry';
import type { Screener, ScreenerType } from '../../src/schemas/screener';
import { FAKE_START_TIME } from '../fakes/fakeClock';
import type { AppContext } from '../prepareApp';

export const SAMPLE_TODAY = FAKE_START_TIME.slice(0, 10);

export const DONE_MISSION: DailyMission = {
  date: SAMPLE_TODAY,
  missionId: null,
  customText: 'Regar as plantas',
  status: 'done',
  swaps: 0,
};

function createRecord(idPrefix: string, daysAgo: number, time: string): DatedRecord {
  const date = addDays(SAMPLE_TODAY, -daysAgo);
  const at = new Date(`${date}T${time}:00-03:00`).toISOString();
  return { id: `${idPrefix}-${at}`, at, date, time };
}

export function createMoodEntry(
  daysAgo: number,
  mood: ScaleAnswer,
  energy: ScaleAnswer,
  time = '08:15',
): MoodEntry {
  return { ...createRecord('mood', daysAgo, time), mood, energy };
}

/** `answerDigits` has one digit for each item, as in "110000001". */
export function createResult(daysAgo: number, type: ScreenerType, answerDigits: string): Screener {
  const answers = Array.from(answerDigits, Number);
  return { ...createRecord(type, daysAgo, '09:00'), ...scoreScreener(type, answers) };
}

/** Returns a result of each type for each day. Every PHQ-9 is flagged, by item 9 or by its total. */
export function createDailyResults(dayCount: number): Screener[] {
  return Array.from({ length: dayCount }, (_, daysAgo) => [
    createResult(daysAgo, 'PHQ9', daysAgo % 3 === 0 ? '333333220' : '222221122'),
    createResult(daysAgo, 'GAD7', '2211101'),
  ]).flat();
}

/** Returns a deterministic history with blank days, and a blank month about half a year ago. */
export function createMoodEntries(dayCount: number): MoodEntry[] {
  return Array.from({ length: dayCount }, (_, daysAgo) => daysAgo)
    .filter((daysAgo) => ![4, 6].includes(daysAgo % 13) || daysAgo === 6)
    .filter((daysAgo) => daysAgo < 150 || daysAgo > 185)
    .map((daysAgo) =>
      createMoodEntry(
        daysAgo,
        roundToScale(3.3 + Math.cos(daysAgo / 29) * 0.8 + Math.sin(daysAgo * 1.7)),
        roundToScale(2.5 + Math.sin(daysAgo / 41) * 0.7 + Math.sin(daysAgo * 1.1 - 0.6)),
      ),
    );
}

/**
 * Returns one entry a day. Energy is mostly low on the days with a meeting, and mood is mostly good
 * on the days with the user's interest. Noise has no effect.
 */
export function createTaggedEntries(dayCount: number): MoodEntry[] {
  return Array.from({ length: dayCount }, (_, daysAgo) => {
    const hasMeeting = [1, 4, 9, 11, 17, 18].includes(daysAgo % 19);
    const hasInterest = [0, 5, 6, 13, 15, 20, 21].includes(daysAgo % 23);
    const hasNoise = daysAgo % 5 === 2;
    const isEnergyLow = hasMeeting !== (daysAgo % 8 === 3);
    const isMoodGood = hasInterest !== (daysAgo % 10 === 7);
    const tags = { meeting: hasMeeting, interest: hasInterest, noise: hasNoise };
    return {
      ...createMoodEntry(daysAgo, isMoodGood ? 4 : 3, isEnergyLow ? 2 : 3),
      tagIds: Object.entries(tags).flatMap(([tagId, isPresent]) => (isPresent ? [tagId] : [])),
    };
  });
}

export function seedMoodEntries(entries: MoodEntry[]): (context: AppContext) => Promise<void> {
  return ({ repositories }) => repositories.moodEntries.mergeRecords(entries);
}
