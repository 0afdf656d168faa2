import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { GuidedNoteLink } from '../../components/diary/entry/GuidedNoteLink';
import { FilteredSituationList } from '../../components/practice/FilteredSituationList';
import { HiddenSituationsNotice } from '../../components/practice/HiddenSituationsNotice';
import { ListBanner } from '../../components/practice/ListBanner';
import { ListHeading } from '../../components/practice/ListHeading';
import { TOPIC_ICONS } from '../../components/practice/topicIcons';
import { useVisibleSituations } from '../../components/practice/useVisibleSituations';
import { getTopicSituations } from '../../content/bundledContent';
import { translate } from '../../i18n/translate';
import type { TopicTag } from '../../schemas/content';

export function TopicScreen({ route }: StaticScreenProps<{ tag: TopicTag }>): ReactElement {
  const { tag } = route.params;
  const { situations, hiddenCount } = useVisibleSituations(
    useMemo(() => getTopicSituations(tag), [tag]),
  );
  return (
    <FilteredSituationList situations={situations} banner={<ListBanner icon={TOPIC_ICONS[tag]} />}>
      <ListHeading
        title={translate(`practice.topics.${tag}`)}
        description={translate(`practice.topicExplanations.${tag}`)}
      />
      {situations.length === 0 && hiddenCount > 0 && <HiddenSituationsNotice />}
      {tag === 'rumination' && <GuidedNoteLink />}
    </FilteredSituationList>
  );
}
