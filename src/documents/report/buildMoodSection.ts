import { getAverage, listScaleValues } from '../../domain/diary/dayValues';
import {
  buildChartGeometry,
  type ChartGeometry,
  SCALE_COLOR_TOKENS,
} from '../../domain/diary/moodChart';
import type { MoodHistory } from '../../domain/diary/moodHistory';
import { formatTickDate } from '../../i18n/formatDate';
import { getScaleLabel, getValueLabel } from '../../i18n/formatScale';
import { translate } from '../../i18n/translate';
import { type MoodEntry, SCALE_NAMES, type ScaleName } from '../../schemas/moodEntry';
import { translateToHtml } from '../markup';
import { PRINT_COLORS } from '../page';

const PLOT_SIZE = { width: 480, height: 88, maxTickCount: 12 };
const PLOT_GAP = 8;
/** The first plot area starts at the origin. The scales are named to the left of it. */
const VIEW_BOX = '-156 0 648 206';

function buildPlot(scale: ScaleName, top: number, geometry: ChartGeometry): string {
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

function buildChart(geometry: ChartGeometry): string {
  const plotPitch = PLOT_SIZE.height + PLOT_GAP;
  return [
    `<svg class="chart" height="206" viewBox="${VIEW_BOX}" font-size="11" fill="${PRINT_COLORS.textMuted}">`,
    ...SCALE_NAMES.map((scale, index) => buildPlot(scale, index * plotPitch, geometry)),
    ...geometry.ticks.map(
      ({ date, x }) =>
        `<text x="${x}" y="${2 * plotPitch + 6}" text-anchor="middle">${formatTickDate(date, geometry.pointUnit)}</text>`,
    ),
    '</svg>',
  ].join('');
}

function buildScaleSummary(scale: ScaleName, entries: readonly MoodEntry[]): string {
  const values = [...new Set(listScaleValues(entries, scale))];
  const average = getAverage(entries, scale);
  const unknownCount = entries.filter((entry) => entry[scale] === null).length;
  const parts = [
    average !== null &&
      translateToHtml('report.pdf.scaleSummary', {
        average: average.toFixed(1).replace('.', ','),
        min: Math.min(...values),
        max: Math.max(...values),
      }),
    unknownCount > 0 && translateToHtml('report.pdf.unknownCount', { count: unknownCount }),
  ].filter(Boolean);
  return parts.length > 0 ? `<strong>${getScaleLabel(scale)}:</strong> ${parts.join('; ')}` : '';
}

export function buildMoodSection(history: MoodHistory): string {
  const { entries } = history;
  const heading = `<h2>${translateToHtml('report.sections.mood')}</h2>`;
  if (entries.length === 0) return `${heading}<p>${translateToHtml('report.noEntries')}</p>`;

  const geometry = buildChartGeometry(history, PLOT_SIZE);
  const count = translateToHtml('report.pdf.moodCount', {
    entryCount: translate('diary.entryCount', { count: entries.length }),
    dayCount: translate('diary.dayCount', {
      count: new Set(entries.map(({ date }) => date)).size,
    }),
  });
  return `${heading}
<p>${count} ${translateToHtml(`diary.chart.pointMeaning.${geometry.pointUnit}`)} ${translateToHtml(`report.pdf.blankMeaning.${geometry.pointUnit}`)}</p>
${buildChart(geometry)}
<p>${SCALE_NAMES.map((scale) => buildScaleSummary(scale, entries)).join(' &emsp; ')}</p>`;
}
