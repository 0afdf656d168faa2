import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CRISIS_CHAT_URL } from '../../constants/crisisLine';
import { useExternalApp } from '../../hooks/useExternalApp';
import { useServices } from '../../hooks/useServices';
import { translate } from '../../i18n/translate';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

/**
 * Opens the CVV chat. Its availability is unknown, so a notice with alternatives follows each
 * opening.
 */
export function CrisisChatRow(): ReactElement {
  const { dialer } = useServices();
  const [wasOpened, setWasOpened] = useState(false);
  const chat = useExternalApp(() =>
    dialer.openWebPage(CRISIS_CHAT_URL).then(() => setWasOpened(true)),
  );
  return (
    <>
      <ListRow
        variant="grouped"
        isCompact
        icon={MessageCircle}
        title={translate('crisis.chat')}
        subtitle={translate('crisis.chatDetail')}
        onPress={chat.openApp}
      />
      {(chat.hasFailed || wasOpened) && (
        <View className="px-3 pb-3">
          <Notice message={translate(chat.hasFailed ? 'crisis.chatFailed' : 'crisis.chatReturn')} />
        </View>
      )}
    </>
  );
}
