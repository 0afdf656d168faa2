import { DAY_MS } from '../../../contract/limits';
import { type MoodEntry, SCALE_NAMES, type ScaleName } from '../../schemas/moodEntry';
import { getDayAnswer, groupByDate } from './dayValues';
import { type Frequency, getFisherPValue, getPrewhitenedPValue, getRate } from './statistics';

/** A comparison needs this many days with the tag, and as many without it. */
export const GROUP_MIN_DAY_COUNT = 5;
/** The chance of any false pattern in one period, shared equally among the comparisons. */
const FAMILY_ERROR_RATE = 0.03;

const LEVELS = ['low', 'high'] as const;
const LAG_DAYS = { sameDay: 0, nextDay: 1 } as const;
const TIMINGS = ['sameDay', 'nextDay'] as const;

/** How often `scale` was at `level` on the days with a tag, or after them, and on the other days. */
export interface Pattern {
  tagId: string;
  scale: ScaleName;
  /** `low` is a day's value of 1 or 2, and `high` is 4 or 5. */
  level: (typeof LEVELS)[number];
  timing: (typeof TIMINGS)[number];
  tagged: Frequency;
  other: Frequency;
}

export interface TagCount {
  tagId: string;
  dayCount: number;
}

export interface PatternAnalysis {
  /** The supported patterns, the strongest evidence first. */
  patterns: Pattern[];
  /** The number of days with each tag, the most frequent first. */
  tagCounts: TagCount[];
  /** The number of days with an entry. */
  dayCount: number;
  /** False when no tag has enough days with and without it to be compared. */
  hasComparison: boolean;
}

interface Day {
  index: number;
  entries: MoodEntry[];
  tagIds: Set<string>;
}

/** Whether a day was at the level, with the tags of that day or of the day before. */
interface Observation {
  dayIndex: number;
  tagIds: Set<string>;
  isMatch: boolean;
}

interface Comparison {
  pattern: Pattern;
  observations: Observation[];
}

function listDays(entries: readonly MoodEntry[]): Day[] {
  return Array.from(groupByDate(entries), ([date, dayEntries]) => ({
    index: Date.parse(date) / DAY_MS,
    entries: dayEntries,
    tagIds: new Set(dayEntries.flatMap(({ tagIds = [] }) => tagIds)),
  }));
}

function countTags(days: readonly { tagIds: Set<string> }[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { tagIds } of days) {
    tagIds.forEach((tagId) => counts.set(tagId, (counts.get(tagId) ?? 0) + 1));
  }
  return counts;
}

/** Returns one comparison for each tag that has enough `observations` with and without it. */
function compareTags(
  observations: Observation[],
  outcome: Pick<Pattern, 'scale' | 'level' | 'timing'>,
): Comparison[] {
  const matches = observations.filter(({ isMatch }) => isMatch);
  const matchCounts = countTags(matches);
  return Array.from(countTags(observations)).flatMap(([tagId, dayCount]) => {
    const tagged = { matchCount: matchCounts.get(tagId) ?? 0, dayCount };
    const other = {
      matchCount: matches.length - tagged.matchCount,
      dayCount: observations.length - dayCount,
    };
    if (Math.min(tagged.dayCount, other.dayCount) < GROUP_MIN_DAY_COUNT) return [];
    return [{ pattern: { tagId, ...outcome, tagged, other }, observations }];
  });
}

function listComparisons(days: Day[], scale: ScaleName): Comparison[] {
  const tagIdsByDayIndex = new Map(days.map(({ index, tagIds }) => [index, tagIds]));
  const values = days.map(({ index, entries }) => ({ index, value: getDayAnswer(entries, scale) }));
  return TIMINGS.flatMap((timing) =>
    LEVELS.flatMap((level) => {
      const observations = values.flatMap(({ index, value }) => {
        // The tags of a day without an entry are unknown, so that day is excluded from both groups.
        const tagIds = tagIdsByDayIndex.get(index - LAG_DAYS[timing]);
        if (!value || !tagIds) return [];
        return [{ dayIndex: index, tagIds, isMatch: level === 'low' ? value <= 2 : value >= 4 }];
      });
      return compareTags(observations, { scale, level, timing });
    }),
  );
}

function getSerialPValue({ pattern, observations }: Comparison): number {
  return getPrewhitenedPValue(
    new Map(
      observations.map(({ dayIndex, tagIds }) => [dayIndex, Number(tagIds.has(pattern.tagId))]),
    ),
    new Map(observations.map(({ dayIndex, isMatch }) => [dayIndex, Number(isMatch)])),
  );
}

/**
 * Returns the patterns that pass both tests at the Bonferroni threshold, strongest first. Fisher's
 * exact test is valid for small counts, and the prewhitened test for autocorrelated days.
 */
function selectSignificantPatterns(comparisons: Comparison[]): Pattern[] {
  // Each comparison is tested in both directions.
  const maxPValue = FAMILY_ERROR_RATE / (2 * comparisons.length);
  return comparisons
    .filter(({ pattern }) => getFisherPValue(pattern.tagged, pattern.other) <= maxPValue)
    .map((comparison) => ({ pattern: comparison.pattern, pValue: getSerialPValue(comparison) }))
    .filter(({ pValue }) => pValue <= maxPValue)
    .sort((first, second) => first.pValue - second.pValue)
    .map(({ pattern }) => pattern);
}

function isMoreFrequentWithTag({ tagged, other }: Pattern): boolean {
  return getRate(tagged) > getRate(other);
}

/** Identifies a pattern among those of one analysis. */
export function getPatternKey({ tagId, scale, timing }: Pattern): string {
  return `${tagId}:${scale}:${timing}`;
}

/**
 * Keeps one pattern for each key. "Low more often" and "high less often" state the same finding, so
 * the one that is more frequent with the tag is preferred.
 */
function removeInversePatterns(patterns: Pattern[]): Pattern[] {
  const patternsByKey = new Map<string, Pattern>();
  for (const pattern of patterns) {
    const kept = patternsByKey.get(getPatternKey(pattern));
    if (!kept || (!isMoreFrequentWithTag(kept) && isMoreFrequentWithTag(pattern))) {
      patternsByKey.set(getPatternKey(pattern), pattern);
    }
  }
  return [...patternsByKey.values()];
}

/** Compares mood and energy with each tag of `entries`. docs/diary.md describes the method. */
export function analyzePatterns(entries: readonly MoodEntry[]): PatternAnalysis {
  const days = listDays(entries);
  const comparisons = SCALE_NAMES.flatMap((scale) => listComparisons(days, scale));
  return {
    patterns: removeInversePatterns(selectSignificantPatterns(comparisons)),
    tagCounts: Array.from(countTags(days), ([tagId, dayCount]) => ({ tagId, dayCount })).sort(
      (first, second) => second.dayCount - first.dayCount,
    ),
    dayCount: days.length,
    hasComparison: comparisons.length > 0,
  };
}

/**
 * Returns the first requirement that `analysis` does not meet, to explain why it has no pattern.
 */
export function getUnmetRequirement(
  analysis: PatternAnalysis,
): 'entries' | 'tags' | 'days' | 'evidence' {
  if (analysis.dayCount === 0) return 'entries';
  if (analysis.tagCounts.length === 0) return 'tags';
  return analysis.hasComparison ? 'evidence' : 'days';
}
