import { formatLongDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { layOutResults, listIncludedResults, type ReportData } from '../../domain/report/report';
import { buildMoodSection } from './buildMoodSection';
import {
  buildOmissionNote,
  buildResultTable,
  buildScreenerIntroduction,
  type ScreenerContext,
} from './buildScreenerSection';
import { escapeHtml, translateToHtml } from '../markup';
import { buildDocument } from '../page';
import { REPORT_CSS } from './styles';

const BLANK_NAME = '_'.repeat(48);

interface ReportInput extends ScreenerContext {
  data: ReportData;
  nickname: string;
}

function buildHeader({ data, options, nickname }: ReportInput): string {
  const name = options.nickname && nickname ? escapeHtml(nickname) : BLANK_NAME;
  const dateRange = translateToHtml('diary.dateRange', {
    firstDate: formatLongDate(data.firstDate),
    lastDate: formatLongDate(data.lastDate),
  });
  return `<header><h1>${translateToHtml('report.title')}</h1>
<p><strong>${translateToHtml('report.pdf.name')}:</strong> ${name}</p>
<p><strong>${translateToHtml('diary.period')}:</strong> ${dateRange}</p></header>`;
}

/** Returns a self-contained document of one or two A4 pages. It loads no resource. */
export function buildReportHtml(input: ReportInput): string {
  const { data, options, wording } = input;
  const results = listIncludedResults(data, options);
  const { pages, omitted } = layOutResults(data, options);
  const credit = translateToHtml('report.pdf.credit', { credit: wording.getScreenerCredit() });

  const sections = pages.map((rows, index) => {
    const isFirst = index === 0;
    const isLast = index === pages.length - 1;
    return [
      buildHeader(input),
      isFirst && options.mood && buildMoodSection(data),
      isFirst && buildScreenerIntroduction(results, input),
      buildResultTable(rows, input),
      isLast
        ? buildOmissionNote(omitted, options)
        : `<p class="muted">${translateToHtml('report.pdf.continues')}</p>`,
      '<footer>',
      isLast && results.length > 0 && `<p>${credit}</p>`,
      `<p>${translateToHtml('report.pdf.origin')} ${translateToHtml('report.pdf.footer', { page: index + 1, pageCount: pages.length })}</p>`,
      '</footer>',
    ]
      .filter(Boolean)
      .join('\n');
  });

  return buildDocument({ title: translate('report.title'), css: REPORT_CSS, pages: sections });
}
