import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FilteredSituationList } from '../../components/practice/FilteredSituationList';
import { ListHeading } from '../../components/practice/ListHeading';
import { ThemeBanner } from '../../components/practice/ThemeBanner';
import { getSituations, getTheme } from '../../content/bundledContent';
import { getTopicTags } from '../../domain/practice/practice';
import { translate } from '../../i18n/translate';
import type { Situation, ThemeId } from '../../schemas/content';

function getFirstTopicTitle(situation: Situation): string | undefined {
  const [tag] = getTopicTags(situation);
  return tag && translate(`practice.topics.${tag}`);
}

export function ThemeScreen({ route }: StaticScreenProps<{ themeId: ThemeId }>): ReactElement {
  const { themeId } = route.params;
  return (
    <FilteredSituationList
      situations={getSituations(themeId)}
      banner={<ThemeBanner themeId={themeId} />}
      getCaption={getFirstTopicTitle}
    >
      <ListHeading title={getTheme(themeId).title} />
    </FilteredSituationList>
  );
}
