import { getTheme } from '../../content/bundledContent';
import { PhraseEditorScreen } from '../../screens/phrases/PhraseEditorScreen';
import { PhraseScreen } from '../../screens/phrases/PhraseScreen';
import { PhrasesScreen } from '../../screens/phrases/PhrasesScreen';
import { SituationListScreen } from '../../screens/practice/SituationListScreen';
import { SituationScreen } from '../../screens/practice/SituationScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';
import { TopicScreen } from '../../screens/search/TopicScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const practiceRoutes = {
  Situation: defineRoute(
    () => SituationScreen,
    ({ themeId }) => ({ title: getTheme(themeId).title }),
  ),
  SituationList: defineRoute(
    () => SituationListScreen,
    ({ themeId }) => ({ title: getTheme(themeId).title }),
  ),
  Search: defineRoute(() => SearchScreen, createHeaderGetter('search.title')),
  Topic: defineRoute(() => TopicScreen, createHeaderGetter('search.topics.title')),
  Phrases: defineRoute(() => PhrasesScreen, createHeaderGetter('phrases.title')),
  Phrase: defineRoute(() => PhraseScreen, createHeaderGetter('phrases.phraseTitle')),
  PhraseEditor: defineRoute(() => PhraseEditorScreen, createHeaderGetter('phrases.editor.title')),
};
