import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { ListScreen } from '../../components/layout/ListScreen';
import { SituationRow } from '../../components/practice/SituationRow';
import { AppText } from '../../components/ui/AppText';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { translate } from '../../i18n/translate';
import { getTheme } from '../../content/bundledContent';
import { getTopicSituations } from '../../content/situationSearch';
import type { TopicTag } from '../../schemas/content';

export function TopicScreen({ route }: StaticScreenProps<{ tag: TopicTag }>): ReactElement {
  const { tag } = route.params;
  const situations = useMemo(() => getTopicSituations(tag), [tag]);
  return (
    <ListScreen
      items={situations}
      getKey={({ id }) => id}
      renderItem={(situation) => (
        <SituationRow situation={situation} caption={getTheme(situation.themeId).title} />
      )}
    >
      <AppText role="heading" variant="title">
        {translate(`practice.topics.${tag}`)}
      </AppText>
      <AppText color="textMuted">{translate(`search.topics.explanations.${tag}`)}</AppText>
      <SectionHeading
        title={translate('search.topics.situationCount', { count: situations.length })}
      />
    </ListScreen>
  );
}
