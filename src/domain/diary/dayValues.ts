import type { LocalDate } from '../../schemas/datedRecord';
import {
  type MoodEntry,
  SCALE_VALUES,
  type ScaleAnswer,
  type ScaleName,
  type ScaleValue,
} from '../../schemas/moodEntry';
import { groupBy } from '../common/groupBy';

/** Returns the values of `entries` on `scale`, without "Não sei" and unanswered scales. */
export function listScaleValues(entries: readonly MoodEntry[], scale: ScaleName): ScaleValue[] {
  return entries.map((entry) => entry[scale]).filter((value) => typeof value === 'number');
}

/** Returns null when no entry has a value on `scale`. */
export function getAverage(entries: readonly MoodEntry[], scale: ScaleName): number | null {
  const values = listScaleValues(entries, scale);
  if (values.length === 0) return null;
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function roundToScale(value: number): ScaleValue {
  return SCALE_VALUES.find((scaleValue) => value < scaleValue + 0.5) ?? 5;
}

/**
 * Returns the rounded average of one day's `entries`. Without a value it returns null if an entry
 * answered "Não sei", and undefined if none answered `scale`.
 */
export function getDayAnswer(
  entries: readonly MoodEntry[],
  scale: ScaleName,
): ScaleAnswer | undefined {
  const average = getAverage(entries, scale);
  if (average !== null) return roundToScale(average);
  return entries.some((entry) => entry[scale] === null) ? null : undefined;
}

export function groupByDate(entries: readonly MoodEntry[]): Map<LocalDate, MoodEntry[]> {
  return groupBy(entries, ({ date }) => date);
}
