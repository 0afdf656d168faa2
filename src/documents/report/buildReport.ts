import { getScreenerCredit } from '../../content/screenerContent';
import { hasReportContent, isIncomplete, type ReportData } from '../../domain/report/report';
import { getAboutMeContent } from '../../i18n/formatAboutMe';
import { formatLongDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import type { ReportOptions } from '../../schemas/report';
import { buildAboutMePage } from '../buildAboutMe';
import type { Block, DocumentModel, DocumentPage, LabeledValue } from '../documentModel';
import { paginateBlocks } from '../pageLayout';
import { buildMoodSection } from './buildMoodSection';
import {
  buildAgendaSection,
  buildNoteSection,
  buildPatternSection,
  buildReviewSection,
} from './buildOptionalSections';
import { buildScreenerSection } from './buildScreenerSection';

function buildIncompleteAlert(): Block {
  return {
    type: 'alert',
    title: translate('report.pdf.incomplete.title'),
    text: translate('report.pdf.incomplete.text'),
  };
}

function buildBlocks(data: ReportData, options: ReportOptions): Block[] {
  return [
    ...(isIncomplete(data, options) ? [buildIncompleteAlert()] : []),
    ...(options.agenda ? buildAgendaSection(data) : []),
    ...(options.mood ? buildMoodSection(data) : []),
    ...buildScreenerSection(data, options),
    ...(options.patterns ? buildPatternSection(data) : []),
    ...(options.review ? buildReviewSection(data) : []),
    ...buildNoteSection(data, options),
  ];
}

function buildHeaderFields(data: ReportData, name: string): LabeledValue[] {
  const dateRange = translate('diary.dateRange', {
    firstDate: formatLongDate(data.firstDate),
    lastDate: formatLongDate(data.lastDate),
  });
  return [
    { label: translate('report.pdf.name'), value: name },
    { label: translate('diary.period'), value: dateRange },
  ];
}

function buildFooter(blocks: readonly Block[]): string[] {
  const credit = translate('report.pdf.credit', { credit: getScreenerCredit() });
  const hasResults = blocks.some(({ type }) => type === 'table');
  return [...(hasResults ? [credit] : []), translate('report.pdf.origin')];
}

function addPageNumber(page: DocumentPage, index: number, pages: DocumentPage[]): DocumentPage {
  const number = translate('report.pdf.pageNumber', { page: index + 1, pageCount: pages.length });
  return { ...page, footer: [...page.footer.slice(0, -1), `${page.footer.at(-1)} ${number}`] };
}

/** Returns whether `options` include any part that has something to print. */
export function canBuildReport(data: ReportData, options: ReportOptions): boolean {
  const hasAboutMe = options.aboutMe && getAboutMeContent(data.aboutMe) !== null;
  return hasAboutMe || hasReportContent(data, options);
}

/** "Sobre mim" is printed alone on the last page, so that it can be handed to another person. */
export function buildReport(
  data: ReportData,
  options: ReportOptions,
  nickname: string,
): DocumentModel {
  const title = translate('report.title');
  const fields = buildHeaderFields(data, options.nickname ? nickname : '');
  const pages = paginateBlocks(buildBlocks(data, options))
    .filter((blocks) => blocks.length > 0)
    .map((blocks): DocumentPage => ({ title, fields, blocks, footer: buildFooter(blocks) }));
  const aboutMe = options.aboutMe && getAboutMeContent(data.aboutMe);
  if (aboutMe) pages.push(buildAboutMePage(aboutMe, data.lastDate));
  return {
    title,
    fileName: translate('report.fileName', { date: data.lastDate }),
    pages: pages.map(addPageNumber),
  };
}
