import { type ReactElement, useEffect } from 'react';

import { type Invitation, isInvitationExpired } from '../../../contract/models';
import { useServices } from '../../hooks/useServices';
import { useFriendsStore } from '../../hooks/useStores';
import { formatCodeExpiry, formatInvitationMessage } from '../../i18n/formatFriend';
import { translate } from '../../i18n/translate';
import { CodeCard } from '../sharing/CodeCard';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { describeFriendsError } from './describeFriendsError';
import { RegenerateCodeControl } from './RegenerateCodeControl';
import { ServerButton } from './ServerButton';
import { useAttempt } from './useAttempt';

/** Shows the user's code. An expired code is hidden and renewed. */
export function InvitationView({
  invitation,
  isListFull,
}: {
  invitation: Invitation;
  isListFull: boolean;
}): ReactElement {
  const { clock } = useServices();
  const startAttempt = useFriendsStore((state) => state.startAttempt);
  const isOnline = useFriendsStore((state) => state.isOnline);
  const renewal = useAttempt('renewExpiredCode');
  // The device clock can be wrong, so a code that a renewal returned is never treated as expired.
  const isExpired =
    renewal?.status !== 'succeeded' && isInvitationExpired(invitation, clock.getNow().getTime());

  useEffect(() => {
    if (isExpired && isOnline) void startAttempt({ name: 'renewExpiredCode' });
  }, [isExpired, isOnline, startAttempt]);

  if (isExpired) {
    if (renewal?.status === 'pending') return <Skeleton />;
    return (
      <>
        <AppText color="textMuted">{translate('friends.code.expired')}</AppText>
        {renewal?.status === 'failed' && <Notice message={describeFriendsError(renewal.error)} />}
        <ServerButton
          label={translate(renewal ? 'common.retry' : 'friends.code.renew')}
          onPress={() => startAttempt({ name: 'renewExpiredCode' })}
        />
      </>
    );
  }
  return (
    <>
      <AppText color="textMuted">
        {translate(isListFull ? 'friends.list.full' : 'friends.code.body')}
      </AppText>
      <CodeCard
        code={invitation.inviteCode}
        caption={translate('friends.code.expiry', { time: formatCodeExpiry(invitation) })}
        shareMessage={formatInvitationMessage(invitation)}
      />
      <Notice isStatic message={translate('friends.code.warning')} />
      <RegenerateCodeControl inviteCode={invitation.inviteCode} />
    </>
  );
}
