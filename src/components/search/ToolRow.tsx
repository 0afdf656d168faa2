import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { ListRow } from '../ui/ListRow';
import { type ToolId, TOOLS } from './tools';

/** Opens the screen of `toolId`. Render it inside a `RowGroup`. */
export const ToolRow = memo(function ToolRow({ toolId }: { toolId: ToolId }): ReactElement {
  const navigation = useNavigation();
  const { icon, openTool } = TOOLS[toolId];
  return (
    <ListRow
      variant="grouped"
      icon={icon}
      title={translate(`search.tools.${toolId}`)}
      onPress={() => openTool(navigation)}
    />
  );
});
