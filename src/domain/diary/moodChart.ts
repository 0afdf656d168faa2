import type { LocalDate } from '../../schemas/datedRecord';
import {
  type MoodEntry,
  SCALE_VALUES,
  type ScaleName,
  type ScaleValue,
} from '../../schemas/moodEntry';
import { addDays, countDaysBetween, listMonths } from '../common/dates';
import { buildLinePath, buildMarkerPath, type Point, roundCoordinate } from './chartPaths';
import { getAverage } from './dayValues';
import type { DateRange, MoodHistory } from './moodHistory';

/** A longer range has one point a week. */
const DAILY_MAX_DAY_COUNT = 100;
/** Points that are closer than this are drawn as a line only. */
const MARKER_MIN_SPACING = 6;
const VERTICAL_PADDING = 12;

export const SCALE_COLOR_TOKENS = { mood: 'primary', energy: 'accent' } as const;

interface ChartSize {
  width: number;
  height: number;
  maxTickCount: number;
}

/** SVG path data. */
export interface ChartSeries {
  linePath: string;
  markerPath: string;
}

/** Each scale has its own plot area. Both areas have this geometry. */
export interface ChartGeometry {
  pointUnit: 'day' | 'week';
  strokeWidth: number;
  gridLines: { value: ScaleValue; y: number }[];
  /** With one point a week, each tick is the first day of a month. */
  ticks: { date: LocalDate; x: number }[];
  series: Record<ScaleName, ChartSeries>;
}

function buildSeries(points: (Point | null)[], spacing: number): ChartSeries {
  const markers = points.filter(
    // A point with no neighbour has no line, so it always needs its marker.
    (_, index) => spacing >= MARKER_MIN_SPACING || (!points[index - 1] && !points[index + 1]),
  );
  return {
    linePath: buildLinePath(points),
    markerPath: buildMarkerPath(markers, spacing >= 20 ? 4 : 2.4),
  };
}

function listTickDates(
  { firstDate, lastDate }: DateRange,
  dayCount: number,
  maxTickCount: number,
): LocalDate[] {
  const dates =
    dayCount > DAILY_MAX_DAY_COUNT
      ? listMonths(firstDate, lastDate)
          .map((month) => `${month}-01`)
          .filter((date) => date >= firstDate)
      : Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
  const step = Math.ceil(dates.length / maxTickCount);
  const offset = Math.floor(((dates.length - 1) % step) / 2);
  return dates.filter((_, index) => index % step === offset);
}

/** Lays `history` out in a plot area of `size`. A day or week with no value interrupts the line. */
export function buildChartGeometry(history: MoodHistory, size: ChartSize): ChartGeometry {
  const { firstDate, lastDate, entries } = history;
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  const daysPerPoint = dayCount > DAILY_MAX_DAY_COUNT ? 7 : 1;
  const pointCount = Math.ceil(dayCount / daysPerPoint);
  const spacing = size.width / pointCount;

  // Weeks are counted back from `lastDate`, so only the first can be shorter than seven days.
  const buckets = Array.from({ length: pointCount }, (): MoodEntry[] => []);
  for (const entry of entries) {
    const indexFromEnd = Math.floor(countDaysBetween(entry.date, lastDate) / daysPerPoint);
    buckets[pointCount - 1 - indexFromEnd]?.push(entry);
  }

  function getY(value: number): number {
    const plotHeight = size.height - 2 * VERTICAL_PADDING;
    return roundCoordinate(VERTICAL_PADDING + (plotHeight * (5 - value)) / 4);
  }

  function listPoints(scale: ScaleName): (Point | null)[] {
    return buckets.map((bucket, index) => {
      const average = getAverage(bucket, scale);
      return average === null ? null : [roundCoordinate((index + 0.5) * spacing), getY(average)];
    });
  }

  return {
    pointUnit: daysPerPoint === 1 ? 'day' : 'week',
    strokeWidth: spacing >= 20 ? 2.25 : 1.75,
    gridLines: SCALE_VALUES.map((value) => ({ value, y: getY(value) })),
    ticks: listTickDates(history, dayCount, size.maxTickCount).map((date) => {
      const daysFromEnd = countDaysBetween(date, lastDate) + 0.5;
      return { date, x: roundCoordinate(size.width - (daysFromEnd / daysPerPoint) * spacing) };
    }),
    series: {
      mood: buildSeries(listPoints('mood'), spacing),
      energy: buildSeries(listPoints('energy'), spacing),
    },
  };
}
