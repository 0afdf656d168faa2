import { translate } from '../../i18n/translate';
import { getTheme } from '../../repositories/contentRepository';
import { PhraseEditorScreen } from '../../screens/phrases/PhraseEditorScreen';
import { PhraseScreen } from '../../screens/phrases/PhraseScreen';
import { PhrasesScreen } from '../../screens/phrases/PhrasesScreen';
import { SituationListScreen } from '../../screens/practice/SituationListScreen';
import { SituationScreen } from '../../screens/practice/SituationScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';
import { TopicScreen } from '../../screens/search/TopicScreen';
import { defineRoute } from '../defineRoute';

export const practiceRoutes = {
  Situation: defineRoute(
    () => SituationScreen,
    ({ themeId }) => ({ title: getTheme(themeId).title }),
  ),
  SituationList: defineRoute(
    () => SituationListScreen,
    ({ themeId }) => ({ title: getTheme(themeId).title }),
  ),
  Search: defineRoute(
    () => SearchScreen,
    () => ({ title: translate('search.title') }),
  ),
  Topic: defineRoute(
    () => TopicScreen,
    () => ({ title: translate('search.topics.title') }),
  ),
  Phrases: defineRoute(
    () => PhrasesScreen,
    () => ({ title: translate('phrases.title') }),
  ),
  Phrase: defineRoute(
    () => PhraseScreen,
    () => ({ title: translate('phrases.phraseTitle') }),
  ),
  PhraseEditor: defineRoute(
    () => PhraseEditorScreen,
    () => ({ title: translate('phrases.editor.title') }),
  ),
};
