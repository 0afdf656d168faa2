import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { ConversationRow } from '../../components/conversations/ConversationRow';
import { TemplateBrowser } from '../../components/conversations/TemplateBrowser';
import { ListScreen } from '../../components/layout/ListScreen';
import { ReadFailureNotice } from '../../components/storage/ReadFailureNotice';
import { Button } from '../../components/ui/Button';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Skeleton } from '../../components/ui/Skeleton';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useConversationStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

const TABS = ['own', 'templates'] as const;
type Tab = (typeof TABS)[number];

export function ConversationsScreen(): ReactElement {
  const navigation = useNavigation();
  const loadStatus = useLoadOnFocus(useConversationStore((state) => state.loadConversations));
  const conversations = useConversationStore((state) => state.conversations);
  const [tab, setTab] = useState<Tab>('own');
  const hasConversations = conversations.length > 0;
  const isOwnListShown = hasConversations && tab === 'own';

  return (
    <ListScreen
      isGrouped
      items={isOwnListShown ? conversations : []}
      getKey={({ id }) => id}
      renderItem={(conversation) => <ConversationRow conversation={conversation} />}
      actions={
        isOwnListShown ? (
          <Button
            icon={Plus}
            label={translate('conversations.prepare')}
            onPress={() => setTab('templates')}
          />
        ) : (
          <Button
            variant="secondary"
            icon={PencilLine}
            label={translate('conversations.list.startEmpty')}
            onPress={() => navigation.navigate('ConversationSetup', {})}
          />
        )
      }
    >
      {loadStatus === 'failed' && <ReadFailureNotice />}
      {hasConversations && (
        <SegmentedControl<Tab>
          label={translate('conversations.list.tabs.label')}
          choices={TABS.map((value) => ({
            value,
            label: translate(`conversations.list.tabs.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {!isOwnListShown && (loadStatus === 'loading' ? <Skeleton /> : <TemplateBrowser />)}
    </ListScreen>
  );
}
