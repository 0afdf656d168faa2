import type { AboutMeContent } from '../i18n/formatAboutMe';
import { formatLongDate } from '../i18n/formatDate';
import { translate } from '../i18n/translate';
import type { LocalDate } from '../schemas/datedRecord';
import type { Block, DocumentModel, DocumentPage, ProfileRow } from './documentModel';

/** The allergies and the medication precede the statements, because a nurse needs them first. */
function buildProfileBlock({ lead, fields, topics }: AboutMeContent): Block {
  const rows = [
    ...fields.map(({ name, label, value }): ProfileRow => {
      return { label, items: [value], style: name === 'allergies' ? 'critical' : 'plain' };
    }),
    ...topics.map(({ label, items }): ProfileRow => ({ label, items, style: 'statements' })),
  ];
  return { type: 'profile', lead, rows };
}

export function buildAboutMePage(content: AboutMeContent, today: LocalDate): DocumentPage {
  return {
    title: translate('aboutMe.title'),
    fields: [],
    blocks: [buildProfileBlock(content)],
    footer: [translate('aboutMe.pdf.origin', { date: formatLongDate(today) })],
  };
}

export function buildAboutMeDocument(content: AboutMeContent, today: LocalDate): DocumentModel {
  return {
    title: translate('aboutMe.title'),
    fileName: translate('aboutMe.pdf.fileName'),
    pages: [buildAboutMePage(content, today)],
  };
}
