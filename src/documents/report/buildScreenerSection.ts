import { formatNumericDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import {
  type Screener,
  SCREENER_TYPES,
  type ScreenerBand,
  type ScreenerType,
} from '../../schemas/screener';
import type { ScreenerContent } from '../../schemas/screenerContent';
import { hasPositiveItemNine, isFlagged, type ReportOptions } from '../../domain/report/report';
import { getMaxTotal } from '../../domain/screeners/screeners';
import { escapeHtml, translateToHtml } from '../markup';

const COLUMNS = ['name', 'date', 'band', 'total', 'flag'] as const;

/** The published wording of the screeners, which the domain layer cannot load itself. */
interface ScreenerWording {
  getScreenerContent(type: ScreenerType): ScreenerContent;
  getBandLabel(type: ScreenerType, band: ScreenerBand): string;
  getScreenerCredit(): string;
}

export interface ScreenerContext {
  options: ReportOptions;
  wording: ScreenerWording;
}

/** Without item 9, every flagged result gets the same words, so that none reveals the answer. */
function getFlagText(result: Screener, { options, wording }: ScreenerContext): string {
  if (!isFlagged(result)) return '';
  if (!options.itemNine) return translate('report.pdf.undisclosedFlag');
  if (!hasPositiveItemNine(result)) return translate('report.pdf.totalFlag');
  const { options: answerOptions } = wording.getScreenerContent('PHQ9');
  const answer = answerOptions.find(({ value }) => value === result.answers.at(-1));
  return translate('report.pdf.itemNineFlag', { answer: answer?.label ?? '' });
}

function buildRow(result: Screener, context: ScreenerContext): string {
  const { type, date, band, total } = result;
  const cells = [
    translate(`report.sections.${type}`),
    formatNumericDate(date),
    context.wording.getBandLabel(type, band),
    translate('report.pdf.total', { total, maxTotal: getMaxTotal(type) }),
  ].map((text) => `<td>${escapeHtml(text)}</td>`);
  return `<tr>${cells.join('')}<td class="flag">${escapeHtml(getFlagText(result, context))}</td></tr>`;
}

/** An empty flag column is left without a heading: it would read as "no risk". */
export function buildResultTable(rows: readonly Screener[], context: ScreenerContext): string {
  if (rows.length === 0) return '';
  const headings = COLUMNS.map((column) =>
    column === 'flag' && !rows.some(isFlagged)
      ? '<th></th>'
      : `<th>${translateToHtml(`report.pdf.columns.${column}`)}</th>`,
  );
  return `<table><tr>${headings.join('')}</tr>${rows.map((row) => buildRow(row, context)).join('')}</table>`;
}

function buildItemNineAlert(results: readonly Screener[], context: ScreenerContext): string {
  const positives = results.filter(hasPositiveItemNine);
  const [latest] = positives;
  if (!latest || !context.options.itemNine) return '';
  const alert = translateToHtml('report.pdf.itemNineAlert', {
    count: positives.length,
    date: formatNumericDate(latest.date),
  });
  const wording = context.wording.getScreenerContent('PHQ9').items.at(-1) ?? '';
  return `<p class="alert"><span class="flag">${alert}</span><br>${translateToHtml('report.pdf.itemNineWording', { wording })}</p>`;
}

/** `results` are all that the report includes, newest first within a type. */
export function buildScreenerIntroduction(
  results: readonly Screener[],
  context: ScreenerContext,
): string {
  const subjects = SCREENER_TYPES.filter((type) => context.options[type]).map((type) =>
    results.some((result) => result.type === type)
      ? translateToHtml(`report.pdf.subjects.${type}`)
      : translateToHtml('report.pdf.noResults', { name: translate(`report.sections.${type}`) }),
  );
  if (subjects.length === 0) return '';
  const note = results.length > 0 ? translateToHtml('report.pdf.screeningNote') : '';
  return `<h2>${translateToHtml('report.pdf.screenersHeading')}</h2>
<p>${subjects.join('<br>')}</p>${note && `<p><strong>${note}</strong></p>`}${buildItemNineAlert(results, context)}`;
}

/** Counts the results that the table has no room for, and the flagged ones among them. */
export function buildOmissionNote(omitted: readonly Screener[], options: ReportOptions): string {
  const lines = SCREENER_TYPES.flatMap((type) => {
    const results = omitted.filter((result) => result.type === type);
    const [latest] = results;
    if (!latest) return [];
    const totals = [...new Set(results.map(({ total }) => total))];
    return translateToHtml('report.pdf.omitted', {
      name: translate(`report.sections.${type}`),
      count: results.length,
      firstDate: formatNumericDate((results.at(-1) ?? latest).date),
      lastDate: formatNumericDate(latest.date),
      min: Math.min(...totals),
      max: Math.max(...totals),
    });
  });
  const flagCounts = [
    ['omittedFlagged', omitted.filter(isFlagged).length],
    ['omittedItemNine', options.itemNine ? omitted.filter(hasPositiveItemNine).length : 0],
  ] as const;
  for (const [key, count] of flagCounts) {
    if (count === 0) continue;
    lines.push(`<span class="flag">${translateToHtml(`report.pdf.${key}`, { count })}</span>`);
  }
  return lines.length > 0 ? `<p>${lines.join('<br>')}</p>` : '';
}
