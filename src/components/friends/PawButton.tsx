import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement } from 'react';

import { useFriendsStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { formatSignalTime } from '../../i18n/formatFriend';
import { translate } from '../../i18n/translate';
import { StatusLine } from '../ui/StatusLine';
import { AttemptFailure } from './AttemptFailure';
import { ServerButton } from './ServerButton';
import { useAttempt } from './useAttempt';

export function PawButton({ friendId }: { friendId: string }): ReactElement {
  const startAttempt = useFriendsStore((state) => state.startAttempt);
  const today = useToday();
  const attempt = useAttempt('sendPaw', friendId);
  const sentAt = attempt?.result?.sentAt;
  return (
    <>
      <ServerButton
        icon={PawPrint}
        label={translate('friends.paw.send')}
        isPending={attempt?.status === 'pending'}
        onPress={() => startAttempt({ name: 'sendPaw', friendId })}
      />
      {sentAt && (
        <StatusLine
          message={translate('friends.paw.sent', { time: formatSignalTime(sentAt, today) })}
        />
      )}
      <AttemptFailure attempt={attempt} />
    </>
  );
}
