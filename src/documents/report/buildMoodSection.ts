import { listScaleValues } from '../../domain/diary/dayValues';
import { buildChartGeometry } from '../../domain/diary/moodChart';
import type { MoodHistory } from '../../domain/diary/moodHistory';
import { getScaleLabel } from '../../i18n/formatScale';
import { translate } from '../../i18n/translate';
import { type MoodEntry, SCALE_NAMES, type ScaleName } from '../../schemas/moodEntry';
import type { Block } from '../documentModel';
import { PLOT_SIZE } from '../renderMoodChart';

/**
 * Returns the average of the integers `values` with one decimal, with a half rounded up. It scales
 * before dividing, because 3.05 has no exact binary form and would round down.
 */
function formatAverage(values: readonly number[]): string {
  const sum = values.reduce((total, value) => total + value, 0);
  return (Math.round((10 * sum) / values.length) / 10).toFixed(1).replace('.', ',');
}

function buildScaleSummary(scale: ScaleName, entries: readonly MoodEntry[]): Block[] {
  const values = listScaleValues(entries, scale);
  const distinctValues = [...new Set(values)];
  const unknownCount = entries.filter((entry) => entry[scale] === null).length;
  const parts = [
    values.length > 0 &&
      translate('report.pdf.scaleSummary', {
        average: formatAverage(values),
        min: Math.min(...distinctValues),
        max: Math.max(...distinctValues),
      }),
    unknownCount > 0 && translate('report.pdf.unknownCount', { count: unknownCount }),
  ].filter(Boolean);
  if (parts.length === 0) return [];
  return [{ type: 'paragraph', text: `${getScaleLabel(scale)}: ${parts.join('; ')}` }];
}

export function buildMoodSection(history: MoodHistory): Block[] {
  const { entries } = history;
  const heading: Block = { type: 'heading', text: translate('report.sections.mood') };
  if (entries.length === 0)
    return [heading, { type: 'paragraph', text: translate('report.noEntries') }];

  const { pointUnit } = buildChartGeometry(history, PLOT_SIZE);
  const sentences = [
    translate('report.pdf.moodCount', {
      entryCount: translate('diary.entryCount', { count: entries.length }),
      dayCount: translate('diary.dayCount', {
        count: new Set(entries.map(({ date }) => date)).size,
      }),
    }),
    translate(`diary.chart.pointMeaning.${pointUnit}`),
    translate(`report.pdf.blankMeaning.${pointUnit}`),
  ];
  return [
    heading,
    { type: 'paragraph', text: sentences.join(' ') },
    { type: 'moodChart', history },
    ...SCALE_NAMES.flatMap((scale) => buildScaleSummary(scale, entries)),
  ];
}
