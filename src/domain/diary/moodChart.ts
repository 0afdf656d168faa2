import { line } from 'd3-shape';

import type { LocalDate } from '../../schemas/datedRecord';
import { type MoodEntry, SCALE_VALUES, type ScaleValue } from '../../schemas/moodEntry';
import type { ScaleName } from './checkIn';
import { addDays, countDaysBetween, listMonths } from '../common/dates';
import { type DateRange, getAverage, type MoodHistory } from './moodHistory';

/** A longer range has one point a week. */
const DAILY_MAX_DAY_COUNT = 100;
/** Points that are closer than this are drawn as a line only. */
const MARKER_MIN_SPACING = 6;
const VERTICAL_PADDING = 12;

export const LEGEND_SIZE = { width: 28, height: 14 };
export const SERIES_COLOR_TOKENS = { mood: 'primary', energy: 'accent' } as const;

interface ChartSize {
  width: number;
  height: number;
  maxTickCount: number;
}

/** SVG path data and stroke. Dashes and marker shape tell the series apart without colour. */
export interface ChartSeries {
  scale: ScaleName;
  linePath: string;
  dashArray: string | undefined;
  markerPath: string;
  isMarkerFilled: boolean;
}

export interface ChartGeometry {
  pointUnit: 'day' | 'week';
  strokeWidth: number;
  gridLines: { value: ScaleValue; y: number }[];
  /** With one point a week, each tick is the first day of a month. */
  ticks: { date: LocalDate; x: number }[];
  /** In drawing order: at equal values, the mood circle is inside the energy square. */
  series: ChartSeries[];
}

type Point = [x: number, y: number];

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}

function buildMarkerPath(scale: ScaleName, [x, y]: Point, radius: number): string {
  if (scale === 'mood') {
    const arc = `a${radius},${radius} 0 1 0`;
    return `M${x},${y}m-${radius},0${arc} ${radius * 2},0${arc} -${radius * 2},0`;
  }
  const side = radius * 2.5;
  return `M${x},${y}m-${side / 2},-${side / 2}h${side}v${side}h-${side}z`;
}

const buildLinePath = line<Point | null>()
  .defined((point) => point !== null)
  .x((point) => point?.[0] ?? 0)
  .y((point) => point?.[1] ?? 0);

function buildSeries(scale: ScaleName, points: (Point | null)[], spacing: number): ChartSeries {
  const radius = spacing >= 20 ? 4 : 2.4;
  const markerPaths = points.map((point, index) => {
    // A point with no neighbour has no line, so it always needs its marker.
    const isIsolated = !points[index - 1] && !points[index + 1];
    const hasMarker = point && (isIsolated || spacing >= MARKER_MIN_SPACING);
    return hasMarker ? buildMarkerPath(scale, point, radius) : '';
  });
  return {
    scale,
    linePath: buildLinePath(points) ?? '',
    dashArray: scale === 'energy' ? '4 3' : undefined,
    markerPath: markerPaths.join(''),
    isMarkerFilled: scale === 'mood',
  };
}

/** Returns the sample of a series that its legend shows, in a box of `LEGEND_SIZE`. */
export function buildLegendSeries(scale: ScaleName): ChartSeries {
  const { width, height } = LEGEND_SIZE;
  const y = height / 2;
  return { ...buildSeries(scale, [[width / 2, y]], width), linePath: `M0,${y}H${width}` };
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

/** Lays `history` out in a plot area of `size`. A day or week with no entry interrupts the lines. */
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
    series: (['energy', 'mood'] as const).map((scale) =>
      buildSeries(scale, listPoints(scale), spacing),
    ),
  };
}
