import { ThemeSky } from '../../components/scenery/ThemeIllustration';
import { getTheme } from '../../content/bundledContent';
import { getThemeId } from '../../domain/practice/practice';
import { translate } from '../../i18n/translate';
import { PhraseEditorScreen } from '../../screens/phrases/PhraseEditorScreen';
import { PhraseOrderScreen } from '../../screens/phrases/PhraseOrderScreen';
import { PhraseScreen } from '../../screens/phrases/PhraseScreen';
import { PhrasesScreen } from '../../screens/phrases/PhrasesScreen';
import { ReviewListScreen } from '../../screens/practice/ReviewListScreen';
import { SituationScreen } from '../../screens/practice/SituationScreen';
import { ThemeScreen } from '../../screens/practice/ThemeScreen';
import { TopicScreen } from '../../screens/practice/TopicScreen';
import { VisibleThemesScreen } from '../../screens/practice/VisibleThemesScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const practiceRoutes = {
  Theme: defineRoute(
    () => ThemeScreen,
    ({ themeId }) => ({ headerBackground: <ThemeSky themeId={themeId} /> }),
  ),
  Topic: defineRoute(
    () => TopicScreen,
    () => ({ isScenic: true }),
  ),
  ReviewList: defineRoute(
    () => ReviewListScreen,
    () => ({ isScenic: true }),
  ),
  Situation: defineRoute(
    () => SituationScreen,
    ({ situationId }) => {
      const themeId = getThemeId(situationId);
      return { title: themeId && getTheme(themeId).title };
    },
  ),
  VisibleThemes: defineRoute(
    () => VisibleThemesScreen,
    createHeaderGetter('practice.visibleThemes.title'),
  ),
  Search: defineRoute(() => SearchScreen, createHeaderGetter('search.title')),
  Phrases: defineRoute(() => PhrasesScreen, createHeaderGetter('phrases.title')),
  Phrase: defineRoute(() => PhraseScreen, createHeaderGetter('phrases.phraseTitle')),
  PhraseEditor: defineRoute(
    () => PhraseEditorScreen,
    ({ phraseId }) => ({
      title: translate(phraseId ? 'phrases.editor.title' : 'phrases.own.newTitle'),
    }),
  ),
  PhraseOrder: defineRoute(() => PhraseOrderScreen, createHeaderGetter('phrases.order.title')),
};
