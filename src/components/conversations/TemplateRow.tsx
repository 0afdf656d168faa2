import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import type { TemplateSummary } from '../../schemas/conversationTemplate';
import { ListRow } from '../ui/ListRow';

/** Opens the setup form of `template`. Render it inside a `RowGroup`. */
export const TemplateRow = memo(function TemplateRow({
  template,
}: {
  template: TemplateSummary;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      variant="grouped"
      title={template.title}
      onPress={() => navigation.navigate('ConversationSetup', { templateId: template.id })}
    />
  );
});
