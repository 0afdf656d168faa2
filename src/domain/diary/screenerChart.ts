import type { Screener, ScreenerBand, ScreenerType } from '../../schemas/screener';
import { countDaysBetween } from '../common/dates';
import { BAND_RANGES, getMaxTotal } from '../screeners/screeners';
import { buildLinePath, buildMarkerPath, type Point, roundCoordinate } from './chartPaths';
import type { ChartSeries } from './moodChart';

const HORIZONTAL_PADDING = 12;
const MARKER_RADIUS = 3.5;

export interface ScreenerChartGeometry extends ChartSeries {
  /** Horizontal stripes, the lowest band first. */
  bands: { band: ScreenerBand; min: number; max: number; top: number; height: number }[];
}

/** Lays out the totals of `results`, which are of `type` and oldest first, by date. */
export function buildScreenerChart(
  type: ScreenerType,
  results: readonly Screener[],
  size: { width: number; height: number },
): ScreenerChartGeometry {
  // Each total has a row of equal height, so a point is never on the border between two bands.
  const rowHeight = size.height / (getMaxTotal(type) + 1);
  const dayOffsets = results.map(({ date }) => countDaysBetween(results[0]?.date ?? date, date));
  const spanDays = dayOffsets.at(-1) ?? 0;
  const points = results.map(({ total }, index): Point => {
    const fraction = spanDays === 0 ? 0.5 : (dayOffsets[index] ?? 0) / spanDays;
    return [
      roundCoordinate(HORIZONTAL_PADDING + fraction * (size.width - 2 * HORIZONTAL_PADDING)),
      roundCoordinate(size.height - (total + 0.5) * rowHeight),
    ];
  });
  return {
    linePath: buildLinePath(points),
    markerPath: buildMarkerPath(points, MARKER_RADIUS),
    bands: BAND_RANGES[type].map((range) => ({
      ...range,
      top: size.height - (range.max + 1) * rowHeight,
      height: (range.max - range.min + 1) * rowHeight,
    })),
  };
}
