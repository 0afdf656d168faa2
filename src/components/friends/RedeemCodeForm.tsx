import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Friend } from '../../../contract/models';
import { parseInviteCode } from '../../domain/friends/friends';
import { useAction } from '../../hooks/useAction';
import { defineDraft, useDraft } from '../../hooks/useDraft';
import { useFriendsStore } from '../../hooks/useStores';
import { formatFriendName } from '../../i18n/formatFriend';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { StatusLine } from '../ui/StatusLine';
import { TextField } from '../ui/TextField';
import { FriendRow } from './FriendRow';
import { FriendsErrorNotice } from './FriendsErrorNotice';
import { ServerButton } from './ServerButton';

const INVITE_CODE_DRAFT = defineDraft<string>();

/** A malformed code is refused here, so it does not count as a failed guess on the server. */
export function RedeemCodeForm({ friends }: { friends: Friend[] }): ReactElement {
  const redeemCode = useFriendsStore((state) => state.redeemCode);
  const isOnline = useFriendsStore((state) => state.isOnline);
  const draft = useDraft(INVITE_CODE_DRAFT, '');
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const [addedFriendId, setAddedFriendId] = useState<string | null>(null);
  const addedFriend = friends.find(({ id }) => id === addedFriendId);
  const code = parseInviteCode(draft.value);
  const isSubmitted = submittedText === draft.value;

  const redeem = useAction(async () => {
    if (!isOnline) return;
    setSubmittedText(draft.value);
    setAddedFriendId(null);
    if (!code) return;
    Keyboard.dismiss();
    setAddedFriendId(await redeemCode(code));
    draft.discardDraft();
  });

  return (
    <>
      <AppText color="textMuted">{translate('friends.redeem.body')}</AppText>
      <Card className="gap-3">
        <TextField
          label={translate('friends.redeem.label')}
          hint={translate('friends.redeem.hint')}
          error={isSubmitted && !code ? translate('friends.redeem.invalid') : undefined}
          value={draft.value}
          onChangeText={draft.setValue}
          onSubmitEditing={() => redeem.runAction()}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        {isSubmitted && (
          <FriendsErrorNotice error={redeem.error} rateLimit="guess" onRetry={redeem.runAction} />
        )}
        <ServerButton
          icon={UserPlus}
          label={translate('friends.redeem.submit')}
          isPending={redeem.isPending}
          onPress={redeem.runAction}
        />
      </Card>
      {addedFriend && (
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
