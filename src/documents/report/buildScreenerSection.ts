import { getBandLabel, getScreenerContent } from '../../content/screenerContent';
import {
  hasPositiveItemNine,
  isFlagged,
  listIncludedResults,
  type ReportData,
  selectTableResults,
} from '../../domain/report/report';
import { getMaxTotal } from '../../domain/screeners/screeners';
import { formatNumericDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import type { ReportOptions } from '../../schemas/report';
import { type Screener, SCREENER_TYPES } from '../../schemas/screener';
import type { Block, TableRow } from '../documentModel';

const COLUMNS = ['name', 'date', 'band', 'total'] as const;

/** Without item 9, every flagged result gets the same words, so that none reveals the answer. */
function getFlagText(result: Screener, options: ReportOptions): string {
  if (!isFlagged(result)) return '';
  if (!options.itemNine) return translate('report.pdf.undisclosedFlag');
  if (!hasPositiveItemNine(result)) return translate('report.pdf.totalFlag');
  const { options: answerOptions } = getScreenerContent('PHQ9');
  const answer = answerOptions.find(({ value }) => value === result.answers.at(-1));
  return translate('report.pdf.itemNineFlag', { answer: answer?.label ?? '' });
}

function buildRow(result: Screener, options: ReportOptions): TableRow {
  const { type, date, band, total } = result;
  return {
    cells: [
      translate(`report.sections.${type}`),
      formatNumericDate(date),
      getBandLabel(type, band),
      translate('report.pdf.total', { total, maxTotal: getMaxTotal(type) }),
    ],
    flag: getFlagText(result, options),
  };
}

/** An empty flag column has no heading, because with one it would read as "no risk". */
function buildResultTable(rows: readonly Screener[], options: ReportOptions): Block {
  const headings = [
    ...COLUMNS.map((column) => translate(`report.pdf.columns.${column}`)),
    rows.some(isFlagged) ? translate('report.pdf.columns.flag') : '',
  ];
  return { type: 'table', headings, items: rows.map((row) => buildRow(row, options)) };
}

function buildItemNineAlert(results: readonly Screener[], options: ReportOptions): Block[] {
  const positives = results.filter(hasPositiveItemNine);
  const [latest] = positives;
  if (!latest || !options.itemNine) return [];
  const title = translate('report.pdf.itemNineAlert', {
    count: positives.length,
    date: formatNumericDate(latest.date),
  });
  const wording = getScreenerContent('PHQ9').items.at(-1) ?? '';
  return [{ type: 'alert', title, text: translate('report.pdf.itemNineWording', { wording }) }];
}

/** Counts the results that are not in the table, and the flagged ones among them. */
function buildOmissionNote(omitted: readonly Screener[], options: ReportOptions): Block[] {
  const blocks = SCREENER_TYPES.flatMap((type): Block[] => {
    const results = omitted.filter((result) => result.type === type);
    const [latest] = results;
    if (!latest) return [];
    const totals = [...new Set(results.map(({ total }) => total))];
    const text = translate('report.pdf.omitted', {
      name: translate(`report.sections.${type}`),
      count: results.length,
      firstDate: formatNumericDate((results.at(-1) ?? latest).date),
      lastDate: formatNumericDate(latest.date),
      min: Math.min(...totals),
      max: Math.max(...totals),
    });
    return [{ type: 'paragraph', text }];
  });
  const flagCounts = [
    ['omittedFlagged', omitted.filter(isFlagged).length],
    ['omittedItemNine', options.itemNine ? omitted.filter(hasPositiveItemNine).length : 0],
  ] as const;
  for (const [key, count] of flagCounts) {
    if (count === 0) continue;
    blocks.push({
      type: 'paragraph',
      style: 'flag',
      text: translate(`report.pdf.${key}`, { count }),
    });
  }
  return blocks;
}

export function buildScreenerSection(data: ReportData, options: ReportOptions): Block[] {
  const results = listIncludedResults(data, options);
  const subjects = SCREENER_TYPES.filter((type) => options[type]).map((type): Block => ({
    type: 'paragraph',
    text: results.some((result) => result.type === type)
      ? translate(`report.pdf.subjects.${type}`)
      : translate('report.pdf.noResults', { name: translate(`report.sections.${type}`) }),
  }));
  if (subjects.length === 0) return [];
  const heading: Block = { type: 'heading', text: translate('report.pdf.screenersHeading') };
  if (results.length === 0) return [heading, ...subjects];

  const { rows, omitted } = selectTableResults(data, options);
  return [
    heading,
    ...subjects,
    { type: 'paragraph', style: 'strong', text: translate('report.pdf.screeningNote') },
    ...buildItemNineAlert(results, options),
    buildResultTable(rows, options),
    ...buildOmissionNote(omitted, options),
  ];
}
