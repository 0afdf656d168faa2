import PawPrint from 'lucide-react-native/icons/paw-print';
import { type ReactElement, useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useFriendsStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { formatSignalTime } from '../../i18n/formatFriend';
import { translate } from '../../i18n/translate';
import { StatusLine } from '../ui/StatusLine';
import { FriendsErrorNotice } from './FriendsErrorNotice';
import { ServerButton } from './ServerButton';

export function PawButton({ friendId }: { friendId: string }): ReactElement {
  const sendPaw = useFriendsStore((state) => state.sendPaw);
  const today = useToday();
  const [sentAt, setSentAt] = useState<string | null>(null);
  const send = useAction(async () => setSentAt(await sendPaw(friendId)));
  return (
    <>
      <ServerButton
        icon={PawPrint}
        label={translate('friends.paw.send')}
        isPending={send.isPending}
        onPress={send.runAction}
      />
      {sentAt && (
        <StatusLine
          message={translate('friends.paw.sent', { time: formatSignalTime(sentAt, today) })}
        />
      )}
      <FriendsErrorNotice error={send.error} rateLimit="paw" onRetry={send.runAction} />
    </>
  );
}
