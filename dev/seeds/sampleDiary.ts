import { addDays } from '../../src/domain/common/dates';
import { scoreScreener } from '../../src/domain/screeners/screeners';
import type { DatedRecord } from '../../src/schemas/datedRecord';
import { type MoodEntry, SCALE_VALUES, type ScaleValue } from '../../src/schemas/moodEntry';
import type { Screener, ScreenerType } from '../../src/schemas/screener';
import { FAKE_START_TIME } from '../fakes/fakeClock';
import type { AppContext } from '../prepareApp';

export const SAMPLE_TODAY = FAKE_START_TIME.slice(0, 10);

function createRecord(idPrefix: string, daysAgo: number, time: string): DatedRecord {
  const date = addDays(SAMPLE_TODAY, -daysAgo);
  const at = new Date(`${date}T${time}:00-03:00`).toISOString();
  return { id: `${idPrefix}-${at}`, at, date };
}

export function createMoodEntry(
  daysAgo: number,
  mood: ScaleValue,
  energy: ScaleValue,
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

function roundToScale(value: number): ScaleValue {
  return SCALE_VALUES.find((scaleValue) => value < scaleValue + 0.5) ?? 5;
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

export function seedMoodEntries(entries: MoodEntry[]): (context: AppContext) => Promise<void> {
  return ({ repositories }) => repositories.moodEntries.mergeRecords(entries);
}
