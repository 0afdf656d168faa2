import UserMinus from 'lucide-react-native/icons/user-minus';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Friend, Signal } from '../../../contract/models';
import { useAppearance } from '../../hooks/useAppearance';
import { useIsActive } from '../../hooks/useIsActive';
import { useFriendsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { ConfirmedServerAction } from './ConfirmedServerAction';
import { DuoMissionCard } from './DuoMissionCard';
import { PawButton } from './PawButton';
import { PresetPicker } from './PresetPicker';
import { ReceivedSignals } from './ReceivedSignals';
import { useFriendSummary } from './useFriendSummary';

interface FriendDetailsProps {
  friend: Friend;
  /** What `friend` sent, newest first. */
  signals: Signal[];
}

export function FriendDetails({ friend, signals }: FriendDetailsProps): ReactElement {
  const { isLargeText } = useAppearance();
  const { name, summary } = useFriendSummary(friend);
  const markSeen = useFriendsStore((state) => state.markSeen);
  const removeFriend = useFriendsStore((state) => state.removeFriend);
  const isActive = useIsActive();
  const newestEventAt = signals[0]?.at ?? friend.createdAt;

  useEffect(() => {
    if (isActive) markSeen(friend.id, newestEventAt);
  }, [isActive, markSeen, friend.id, newestEventAt]);

  return (
    <>
      <View className="flex-row items-center gap-3">
        {!isLargeText && <Avatar name={friend.nickname || name} size={64} />}
        <View className="flex-1">
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {summary}
          </AppText>
        </View>
      </View>
      <PawButton friendId={friend.id} />
      <DuoMissionCard duo={friend.duo} name={name} />
      <ReceivedSignals signals={signals} name={name} />
      <PresetPicker friendId={friend.id} name={name} />
      <View className="mt-3 gap-3 border-t border-border pt-3">
        <ConfirmedServerAction
          icon={UserMinus}
          label={translate('friends.remove.open')}
          question={translate('friends.remove.question', { name })}
          confirmLabel={translate('friends.remove.confirm')}
          onConfirm={() => removeFriend(friend.id)}
        />
      </View>
    </>
  );
}
