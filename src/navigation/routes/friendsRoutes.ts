import { translate } from '../../i18n/translate';
import { FriendScreen } from '../../screens/friends/FriendScreen';
import { InviteCodeScreen } from '../../screens/friends/InviteCodeScreen';
import { RedeemCodeScreen } from '../../screens/friends/RedeemCodeScreen';
import { defineRoute } from '../defineRoute';

export const friendsRoutes = {
  Friend: defineRoute(() => FriendScreen),
  InviteCode: defineRoute(
    () => InviteCodeScreen,
    () => ({ title: translate('friends.code.title') }),
  ),
  RedeemCode: defineRoute(
    () => RedeemCodeScreen,
    () => ({ title: translate('friends.redeem.title') }),
  ),
};
