import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Friend } from '../../../contract/models';
import { parseInviteCode } from '../../domain/friends/friends';
import { defineDraft, useDraft } from '../../hooks/useDraft';
import { useFriendsStore } from '../../hooks/useStores';
import { formatFriendName } from '../../i18n/formatFriend';
import { translate } from '../../i18n/translate';
import { DraftNotice } from '../forms/DraftNotice';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { StatusLine } from '../ui/StatusLine';
import { TextField } from '../ui/TextField';
import { AttemptFailure } from './AttemptFailure';
import { FriendRow } from './FriendRow';
import { ServerButton } from './ServerButton';
import { useAttempt } from './useAttempt';

const INVITE_CODE_DRAFT = defineDraft<string>();

/** A malformed code is refused here, so it does not count as a failed guess on the server. */
export function RedeemCodeForm({ friends }: { friends: Friend[] }): ReactElement {
  const startAttempt = useFriendsStore((state) => state.startAttempt);
  const isOnline = useFriendsStore((state) => state.isOnline);
  const draft = useDraft(INVITE_CODE_DRAFT, '');
  const attempt = useAttempt('redeemCode');
  const [invalidText, setInvalidText] = useState<string | null>(null);
  const addedFriend = friends.find(({ id }) => id === attempt?.result?.addedFriendId);
  const code = parseInviteCode(draft.value);
  const isInvalid = invalidText === draft.value;

  async function submitCode(): Promise<void> {
    if (!isOnline) return;
    setInvalidText(code ? null : draft.value);
    if (!code) return;
    Keyboard.dismiss();
    if (await startAttempt({ name: 'redeemCode', code })) draft.discardDraft();
  }

  return (
    <>
      <AppText color="textMuted">{translate('friends.redeem.body')}</AppText>
      <DraftNotice draft={draft} />
      <Card className="gap-3">
        <TextField
          label={translate('friends.redeem.label')}
          hint={isInvalid ? undefined : translate('friends.redeem.hint')}
          error={isInvalid ? translate('friends.redeem.invalid') : undefined}
          value={draft.value}
          onChangeText={draft.setValue}
          onSubmitEditing={submitCode}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        {attempt?.action.code === code && (
          <AttemptFailure attempt={attempt} onRetrySuccess={draft.discardDraft} />
        )}
        <ServerButton
          icon={UserPlus}
          label={translate('friends.redeem.submit')}
          isPending={attempt?.status === 'pending'}
          onPress={submitCode}
        />
      </Card>
      {addedFriend && !draft.isChanged && invalidText === null && (
        <>
          <StatusLine
            message={translate('friends.redeem.added', {
              name: formatFriendName(addedFriend, friends),
            })}
          />
          <FriendRow friend={addedFriend} />
        </>
      )}
    </>
  );
}
