import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Friend } from '../../../contract/models';
import { type FriendsList, getSignalsFrom } from '../../domain/friends/friends';
import { useAppearance } from '../../hooks/useAppearance';
import { useIsActive } from '../../hooks/useIsActive';
import { useFriendsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { TextLink } from '../ui/TextLink';
import { AnimalPicture } from './AnimalPicture';
import { DuoMissionCard } from './DuoMissionCard';
import { ListRefreshRow } from './ListRefreshRow';
import { PawButton } from './PawButton';
import { PresetPicker } from './PresetPicker';
import { ReceivedSignals } from './ReceivedSignals';
import { RemoveFriendControl } from './RemoveFriendControl';
import { useFriendIdentity } from './useFriendIdentity';

export function FriendDetails({
  friend,
  list,
}: {
  friend: Friend;
  list: FriendsList;
}): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  const { name, animalId } = useFriendIdentity(friend);
  const markSeen = useFriendsStore((state) => state.markSeen);
  const isActive = useIsActive();

  useEffect(() => {
    if (isActive) markSeen(friend);
  }, [isActive, markSeen, friend, list.signals]);

  return (
    <>
      <View className={isLargeText ? 'gap-2' : 'flex-row items-center gap-4'}>
        <AnimalPicture animalId={animalId} size={80} />
        <View className="shrink">
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          <TextLink
            label={translate('friends.picture.open')}
            onPress={() => navigation.navigate('FriendPicture', { friendId: friend.id })}
          />
        </View>
      </View>
      <PawButton friendId={friend.id} />
      <ReceivedSignals friendId={friend.id} signals={getSignalsFrom(list, friend.id)} name={name} />
      <ListRefreshRow />
      <DuoMissionCard friend={friend} name={name} />
      <PresetPicker friendId={friend.id} name={name} />
      <View className="mt-3 gap-3 border-t border-border pt-3">
        <RemoveFriendControl friendId={friend.id} name={name} />
      </View>
    </>
  );
}
