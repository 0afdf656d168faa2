import { FriendPictureScreen } from '../../screens/friends/FriendPictureScreen';
import { FriendScreen } from '../../screens/friends/FriendScreen';
import { InviteCodeScreen } from '../../screens/friends/InviteCodeScreen';
import { RedeemCodeScreen } from '../../screens/friends/RedeemCodeScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const friendsRoutes = {
  Friend: defineRoute(() => FriendScreen),
  FriendPicture: defineRoute(
    () => FriendPictureScreen,
    createHeaderGetter('friends.picture.title'),
  ),
  InviteCode: defineRoute(() => InviteCodeScreen, createHeaderGetter('friends.code.title')),
  RedeemCode: defineRoute(() => RedeemCodeScreen, createHeaderGetter('friends.redeem.title')),
};
