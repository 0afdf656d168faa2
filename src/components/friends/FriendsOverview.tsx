import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { CompanionCard } from '../companion/CompanionCard';
import { AppText } from '../ui/AppText';
import { FriendsFacts } from './FriendsFacts';

/** Describes Friends while there is no list to show. */
export function FriendsOverview(): ReactElement {
  return (
    <CompanionCard>
      <AppText role="heading" variant="heading">
        {translate('friends.introduction.title')}
      </AppText>
      <FriendsFacts />
    </CompanionCard>
  );
}
