import type { ReactElement } from 'react';

import { useAction } from '../../hooks/useAction';
import { useFriendsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { CompanionCard } from '../companion/CompanionCard';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FriendsFacts } from './FriendsFacts';

/**
 * Explains which data friends and the server receive. No callable is invoked before its acceptance.
 */
export function FriendsIntroduction(): ReactElement {
  const accept = useAction(useFriendsStore((state) => state.acceptIntroduction));
  return (
    <>
      <CompanionCard scene="friends" title={translate('friends.introduction.title')}>
        <AppText>{translate('friends.introduction.body')}</AppText>
      </CompanionCard>
      <Button
        label={translate(accept.isPending ? 'friends.wait' : 'friends.introduction.accept')}
        isDisabled={accept.isPending}
        onPress={accept.runAction}
      />
      <SaveErrorNotice error={accept.error} />
      <FriendsFacts />
    </>
  );
}
