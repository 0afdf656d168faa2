import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { TOPIC_TAGS } from '../../schemas/content';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeading } from '../ui/SectionHeading';
import { TOPIC_ICONS } from './topicIcons';

export const TopicList = memo(function TopicList(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading
        title={translate('search.topics.title')}
        subtitle={translate('search.topics.introduction')}
      />
      <RowGroup>
        {TOPIC_TAGS.map((tag) => (
          <ListRow
            key={tag}
            variant="grouped"
            tone="accent"
            icon={TOPIC_ICONS[tag]}
            title={translate(`practice.topics.${tag}`)}
            subtitle={translate(`search.topics.explanations.${tag}`)}
            onPress={() => navigation.navigate('Topic', { tag })}
          />
        ))}
      </RowGroup>
    </>
  );
});
