import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { CompanionCard } from '../companion/CompanionCard';
import { FriendsFacts } from './FriendsFacts';

/** Describes Friends while there is no list to show. */
export function FriendsOverview(): ReactElement {
  return (
    <CompanionCard scene="friends" title={translate('friends.introduction.title')}>
      <FriendsFacts />
    </CompanionCard>
  );
}
