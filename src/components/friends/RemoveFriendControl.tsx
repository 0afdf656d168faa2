import type { ReactElement } from 'react';

import { useFriendsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { RemoveControl } from '../storage/RemoveControl';
import { AppText } from '../ui/AppText';
import { AttemptFailure } from './AttemptFailure';
import { useAttempt } from './useAttempt';

export function RemoveFriendControl({
  friendId,
  name,
}: {
  friendId: string;
  name: string;
}): ReactElement {
  const startAttempt = useFriendsStore((state) => state.startAttempt);
  const isOnline = useFriendsStore((state) => state.isOnline);
  const attempt = useAttempt('removeFriend', friendId);

  if (attempt?.status === 'pending') {
    return (
      <AppText variant="label" color="textMuted" className="py-3">
        {translate('friends.wait')}
      </AppText>
    );
  }
  return (
    <>
      <AttemptFailure attempt={attempt} />
      {isOnline && (
        <RemoveControl
          label={translate('friends.remove.open')}
          question={translate('friends.remove.question', { name })}
          confirmLabel={translate('friends.remove.confirm')}
          failureMessage={translate('friends.unconfirmed.removeFriend')}
          onRemove={async () => void (await startAttempt({ name: 'removeFriend', friendId }))}
        />
      )}
    </>
  );
}
