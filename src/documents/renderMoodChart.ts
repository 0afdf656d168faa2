import {
  buildChartGeometry,
  type ChartGeometry,
  SCALE_COLOR_TOKENS,
} from '../domain/diary/moodChart';
import type { MoodHistory } from '../domain/diary/moodHistory';
import { formatTickDate } from '../i18n/formatDate';
import { getScaleLabel, getValueLabel } from '../i18n/formatScale';
import { SCALE_NAMES, type ScaleName } from '../schemas/moodEntry';
import { PRINT_COLORS } from './page';

export const PLOT_SIZE = { width: 480, height: 88, maxTickCount: 12 };
const PLOT_GAP = 8;
/** The first plot area starts at the origin. The scales are named to the left of it. */
const VIEW_BOX = '-156 0 648 206';

function renderPlot(scale: ScaleName, top: number, geometry: ChartGeometry): string {
  const { gridLines, series, strokeWidth } = geometry;
  const color = PRINT_COLORS[SCALE_COLOR_TOKENS[scale]];
  return [
    `<g transform="translate(0 ${top})" fill="${color}">`,
    `<text x="-156" y="16" font-weight="bold">${getScaleLabel(scale)}</text>`,
    ...gridLines.map(
      ({ value, y }) =>
        `<text x="-100" y="${y + 4}">${value} ${getValueLabel(scale, value)}</text>`,
    ),
    `<path d="${gridLines.map(({ y }) => `M0,${y}H${PLOT_SIZE.width}`).join('')}" stroke="${PRINT_COLORS.border}"/>`,
    `<path d="${series[scale].linePath}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linejoin="round"/>`,
    `<path d="${series[scale].markerPath}"/>`,
    '</g>',
  ].join('');
}

/** Returns an SVG with mood above energy, each with its own labels. */
export function renderMoodChart(history: MoodHistory): string {
  const geometry = buildChartGeometry(history, PLOT_SIZE);
  const plotPitch = PLOT_SIZE.height + PLOT_GAP;
  return [
    `<svg class="chart" height="206" viewBox="${VIEW_BOX}" font-size="11" fill="${PRINT_COLORS.textMuted}">`,
    ...SCALE_NAMES.map((scale, index) => renderPlot(scale, index * plotPitch, geometry)),
    ...geometry.ticks.map(
      ({ date, x }) =>
        `<text x="${x}" y="${2 * plotPitch + 6}" text-anchor="middle">${formatTickDate(date, geometry.pointUnit)}</text>`,
    ),
    '</svg>',
  ].join('');
}
