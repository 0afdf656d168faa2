import { findSituations } from '../../content/bundledContent';
import { findTags } from '../../domain/diary/tags';
import { listChosenNotes, type ReportData } from '../../domain/report/report';
import { formatLongDate } from '../../i18n/formatDate';
import { describePattern } from '../../i18n/formatDiary';
import { translate } from '../../i18n/translate';
import type { ReportOptions } from '../../schemas/report';
import type { Block } from '../documentModel';

/** Returns no block for empty `items`, so that a heading never prints alone. */
function buildListSection(heading: string, items: readonly string[], caption?: string): Block[] {
  if (items.length === 0) return [];
  const captions: Block[] = caption ? [{ type: 'paragraph', style: 'muted', text: caption }] : [];
  return [{ type: 'heading', text: heading }, { type: 'list', items }, ...captions];
}

export function buildAgendaSection({ agenda }: ReportData): Block[] {
  return buildListSection(translate('report.sections.agenda'), agenda);
}

export function buildPatternSection({ patterns, tags }: ReportData): Block[] {
  const sentences = patterns.flatMap((pattern) =>
    findTags(tags, [pattern.tagId]).map((tag) => {
      const { finding, comparison } = describePattern(pattern, tag);
      return [...finding, comparison].join(' ');
    }),
  );
  const caption = translate('report.pdf.patternsCaption');
  return buildListSection(translate('report.sections.patterns'), sentences, caption);
}

export function buildReviewSection({ reviewIds }: ReportData): Block[] {
  const titles = findSituations(reviewIds).map(({ title }) => title);
  const caption = translate('report.pdf.reviewCaption');
  return buildListSection(translate('report.pdf.reviewHeading'), titles, caption);
}

/** Prints the chosen notes in full, oldest first. */
export function buildNoteSection(data: ReportData, options: ReportOptions): Block[] {
  const notes = listChosenNotes(data, options).reverse();
  if (notes.length === 0) return [];
  return [
    { type: 'heading', text: translate('report.sections.notes') },
    ...notes.flatMap(({ date, note }): Block[] => [
      { type: 'subheading', text: formatLongDate(date) },
      { type: 'lines', items: note.split('\n').filter(Boolean) },
    ]),
  ];
}
