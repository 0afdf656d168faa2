import { line } from 'd3-shape';

export type Point = [x: number, y: number];

export function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}

const generateLine = line<Point | null>()
  .defined((point) => point !== null)
  .x((point) => point?.[0] ?? 0)
  .y((point) => point?.[1] ?? 0);

/** Returns SVG path data that joins `points`. A null point interrupts the line. */
export function buildLinePath(points: readonly (Point | null)[]): string {
  return generateLine(points) ?? '';
}

/** Returns SVG path data with a circle at each point. */
export function buildMarkerPath(points: readonly (Point | null)[], radius: number): string {
  const arc = `a${radius},${radius} 0 1 0`;
  const circle = `m-${radius},0${arc} ${radius * 2},0${arc} -${radius * 2},0`;
  return points.map((point) => (point ? `M${point.join(',')}${circle}` : '')).join('');
}
