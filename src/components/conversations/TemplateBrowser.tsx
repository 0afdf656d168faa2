import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactElement, useState } from 'react';

import { getConversationTemplates } from '../../content/bundledContent';
import { translate } from '../../i18n/translate';
import { CONVERSATION_AREAS, type ConversationArea } from '../../schemas/conversationTemplate';
import { AppText } from '../ui/AppText';
import { Chip, ChipGroup } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { TemplateRow } from './TemplateRow';

/** The ways to start a conversation: the templates of one area at a time, or an empty page. */
export function TemplateBrowser(): ReactElement {
  const navigation = useNavigation();
  const [selectedArea, setSelectedArea] = useState<ConversationArea>('work');
  return (
    <>
      <AppText variant="caption" color="textMuted">
        {translate('conversations.list.introduction')}
      </AppText>
      <ChipGroup role="radiogroup" label={translate('conversations.list.areaLabel')}>
        {CONVERSATION_AREAS.map((area) => (
          <Chip
            key={area}
            selectionRole="radio"
            label={translate(`conversations.areas.${area}`)}
            isSelected={area === selectedArea}
            onPress={() => setSelectedArea(area)}
          />
        ))}
      </ChipGroup>
      <RowGroup>
        {getConversationTemplates()
          .filter(({ area }) => area === selectedArea)
          .map((template) => (
            <TemplateRow key={template.id} template={template} />
          ))}
      </RowGroup>
      <ListRow
        icon={PencilLine}
        tone="accent"
        title={translate('conversations.list.startEmpty')}
        subtitle={translate('conversations.list.startEmptyHint')}
        onPress={() => navigation.navigate('ConversationSetup', {})}
      />
      <AppText variant="caption" color="textMuted">
        {translate('conversations.list.situationHint')}
      </AppText>
    </>
  );
}
