import type { ReactElement } from 'react';

import { FriendsGate } from '../../components/friends/FriendsGate';
import { RedeemCodeForm } from '../../components/friends/RedeemCodeForm';
import { Screen } from '../../components/layout/Screen';

export function RedeemCodeScreen(): ReactElement {
  return (
    <Screen>
      <FriendsGate>{({ friends }) => <RedeemCodeForm friends={friends} />}</FriendsGate>
    </Screen>
  );
}
