import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Speech from 'lucide-react-native/icons/speech';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getTurns } from '../../domain/conversations/script';
import { useAction } from '../../hooks/useAction';
import { useConversationStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { Conversation } from '../../schemas/conversation';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { ActionRow } from '../ui/ActionRow';
import { StatusLine } from '../ui/StatusLine';
import { TextLink } from '../ui/TextLink';
import { getListedText } from '../../i18n/formatListedText';

export function PageActions({ conversation }: { conversation: Conversation }): ReactElement {
  const navigation = useNavigation();
  const { conversations, pinnedId, setPinnedId } = useConversationStore((state) => state);
  const [pinMessage, setPinMessage] = useState<string | null>(null);
  const params = { conversationId: conversation.id };
  const isPinned = pinnedId === conversation.id;

  const togglePin = useAction(async () => {
    const replaced = conversations.find(({ id }) => id === pinnedId);
    const title = replaced && getListedText(replaced.title, 'conversation');
    await setPinnedId(isPinned ? null : conversation.id);
    if (isPinned) setPinMessage(null);
    else if (title) setPinMessage(translate('conversations.page.pinReplaced', { title }));
    else setPinMessage(translate('conversations.page.pinned'));
  });

  return (
    <View className="-my-2">
      <ActionRow>
        <TextLink
          icon={Pencil}
          label={translate('conversations.page.edit')}
          onPress={() => navigation.navigate('ConversationEditor', params)}
        />
        {getTurns(conversation).length > 0 && (
          <TextLink
            icon={Speech}
            label={translate('conversations.page.rehearse')}
            onPress={() => navigation.navigate('ConversationRehearsal', params)}
          />
        )}
        <TextLink
          icon={isPinned ? PinOff : Pin}
          label={translate(isPinned ? 'conversations.page.unpin' : 'conversations.page.pin')}
          onPress={togglePin.runAction}
        />
      </ActionRow>
      {(pinMessage || togglePin.error) && (
        <View className="gap-2 pb-2">
          {isPinned && pinMessage && <StatusLine message={pinMessage} />}
          <SaveErrorNotice error={togglePin.error} />
        </View>
      )}
    </View>
  );
}
