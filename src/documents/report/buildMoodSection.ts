import { translate } from '../../i18n/translate';
import type { MoodEntry } from '../../schemas/moodEntry';
import { SCALE_NAMES, type ScaleName } from '../../domain/diary/checkIn';
import { getScaleLabel, getValueLabel } from '../../i18n/formatScale';
import {
  buildChartGeometry,
  buildLegendSeries,
  type ChartGeometry,
  type ChartSeries,
  LEGEND_SIZE,
  SERIES_COLOR_TOKENS,
} from '../../domain/diary/moodChart';
import { formatTickDate } from '../../i18n/formatDate';
import { getAverage, type MoodHistory } from '../../domain/diary/moodHistory';
import { translateToHtml } from '../markup';
import { PRINT_COLORS } from './styles';

const PLOT_SIZE = { width: 466, height: 170, maxTickCount: 12 };
/** The plot area starts at the origin. The scales are named around it. */
const VIEW_BOX = '-100 -18 648 206';

function buildSeriesPaths(series: ChartSeries, strokeWidth: number): string {
  const color = PRINT_COLORS[SERIES_COLOR_TOKENS[series.scale]];
  const fill = series.isMarkerFilled ? color : PRINT_COLORS.surface;
  return `<g stroke="${color}" stroke-linejoin="round"><path d="${series.linePath}" fill="none" stroke-width="${strokeWidth}" stroke-dasharray="${series.dashArray ?? 'none'}"/><path d="${series.markerPath}" fill="${fill}" stroke-width="${series.isMarkerFilled ? 0 : 1.5}"/></g>`;
}

function buildAxis(scale: ScaleName, { gridLines }: ChartGeometry): string {
  const x = scale === 'mood' ? -100 : PLOT_SIZE.width + 8;
  const labels = gridLines.map(
    ({ value, y }) => `<text x="${x}" y="${y + 4}">${value} ${getValueLabel(scale, value)}</text>`,
  );
  return `<g fill="${PRINT_COLORS[SERIES_COLOR_TOKENS[scale]]}"><text x="${x}" y="-6" font-weight="bold">${getScaleLabel(scale)}</text>${labels.join('')}</g>`;
}

function buildChart(geometry: ChartGeometry): string {
  const { gridLines, ticks, series, strokeWidth, pointUnit } = geometry;
  return [
    `<svg class="chart" height="206" viewBox="${VIEW_BOX}" font-size="11" fill="${PRINT_COLORS.textMuted}">`,
    `<path d="${gridLines.map(({ y }) => `M0,${y}H${PLOT_SIZE.width}`).join('')}" stroke="${PRINT_COLORS.border}"/>`,
    ...SCALE_NAMES.map((scale) => buildAxis(scale, geometry)),
    ...series.map((item) => buildSeriesPaths(item, strokeWidth)),
    ...ticks.map(
      ({ date, x }) =>
        `<text x="${x}" y="${PLOT_SIZE.height + 12}" text-anchor="middle">${formatTickDate(date, pointUnit)}</text>`,
    ),
    '</svg>',
  ].join('');
}

function buildScaleSummary(scale: ScaleName, entries: readonly MoodEntry[]): string {
  const values = [...new Set(entries.map((entry) => entry[scale]))];
  const summary = translateToHtml('report.pdf.scaleSummary', {
    average: (getAverage(entries, scale) ?? 0).toFixed(1).replace('.', ','),
    min: Math.min(...values),
    max: Math.max(...values),
  });
  const sample = buildSeriesPaths(buildLegendSeries(scale), 2);
  return `<svg width="${LEGEND_SIZE.width}" height="${LEGEND_SIZE.height}">${sample}</svg> <strong>${getScaleLabel(scale)}:</strong> ${summary}`;
}

export function buildMoodSection(history: MoodHistory): string {
  const { entries } = history;
  const heading = `<h2>${translateToHtml('report.sections.mood')}</h2>`;
  if (entries.length === 0) return `${heading}<p>${translateToHtml('report.noEntries')}</p>`;

  const geometry = buildChartGeometry(history, PLOT_SIZE);
  const count = translateToHtml('report.pdf.moodCount', {
    entryCount: translate('diary.entryCount', { count: entries.length }),
    dayCount: translate('report.pdf.dayCount', {
      count: new Set(entries.map(({ date }) => date)).size,
    }),
  });
  return `${heading}
<p>${count} ${translateToHtml(`diary.pointMeaning.${geometry.pointUnit}`)} ${translateToHtml(`report.pdf.blankMeaning.${geometry.pointUnit}`)}</p>
${buildChart(geometry)}
<p>${SCALE_NAMES.map((scale) => buildScaleSummary(scale, entries)).join(' &emsp; ')}</p>`;
}
