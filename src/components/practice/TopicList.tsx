import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { TOPIC_TAGS } from '../../schemas/content';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { TOPIC_ICONS } from './topicIcons';

export const TopicList = memo(function TopicList(): ReactElement {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {TOPIC_TAGS.map((tag) => (
        <ListRow
          key={tag}
          variant="grouped"
          tone="accent"
          icon={TOPIC_ICONS[tag]}
          title={translate(`practice.topics.${tag}`)}
          subtitle={translate(`practice.topicExplanations.${tag}`)}
          onPress={() => navigation.navigate('Topic', { tag })}
        />
      ))}
    </RowGroup>
  );
});
