import { translate, type TranslationKey } from '../../i18n/translate';
import { AboutMeCardScreen } from '../../screens/aboutMe/AboutMeCardScreen';
import { AboutMeDetailsScreen } from '../../screens/aboutMe/AboutMeDetailsScreen';
import type { AboutMeParams } from '../../screens/aboutMe/aboutMeParams';
import { AboutMePreviewScreen } from '../../screens/aboutMe/AboutMePreviewScreen';
import { AboutMeScreen } from '../../screens/aboutMe/AboutMeScreen';
import { AboutMeTopicScreen } from '../../screens/aboutMe/AboutMeTopicScreen';
import { AgendaScreen } from '../../screens/report/AgendaScreen';
import { ReportNotesScreen } from '../../screens/report/ReportNotesScreen';
import { ReportPreviewScreen } from '../../screens/report/ReportPreviewScreen';
import { createHeaderGetter, defineRoute, type HeaderOptions } from '../defineRoute';

function createEditorHeaderGetter(
  titleKey: TranslationKey,
): (params: AboutMeParams) => HeaderOptions {
  return (params) => ({ title: translate(titleKey), isDark: params?.isDark });
}

export const consultationRoutes = {
  AboutMe: defineRoute(() => AboutMeScreen, createEditorHeaderGetter('aboutMe.title')),
  AboutMeCard: defineRoute(
    () => AboutMeCardScreen,
    createHeaderGetter('aboutMe.title', { isDark: true }),
    'emergency',
  ),
  AboutMeDetails: defineRoute<AboutMeParams>(
    () => AboutMeDetailsScreen,
    createEditorHeaderGetter('aboutMe.details.title'),
  ),
  AboutMePreview: defineRoute<AboutMeParams>(
    () => AboutMePreviewScreen,
    createEditorHeaderGetter('report.preview.title'),
  ),
  AboutMeTopic: defineRoute(() => AboutMeTopicScreen, createEditorHeaderGetter('aboutMe.title')),
  Agenda: defineRoute(() => AgendaScreen, createHeaderGetter('report.agenda.title')),
  ReportNotes: defineRoute(() => ReportNotesScreen, createHeaderGetter('report.notes.title')),
  ReportPreview: defineRoute(() => ReportPreviewScreen, createHeaderGetter('report.preview.title')),
};
