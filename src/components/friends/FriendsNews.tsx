import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FRIEND_EVENT_KINDS } from '../../domain/friends/friendEvents';
import { useAppearance } from '../../hooks/useAppearance';
import { useFriendsStore } from '../../hooks/useStores';
import { formatFriendNames } from '../../i18n/formatFriend';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { joinLabels } from '../ui/joinLabels';
import { useUnseenEvents } from './useUnseenEvents';

/**
 * Shows one sentence for each kind of unseen event, with the names of the friends who caused it.
 */
export function FriendsNews(): ReactElement | null {
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  const friends = useFriendsStore(({ list }) => list?.friends) ?? [];
  const listEventKinds = useUnseenEvents();
  const sentences = FRIEND_EVENT_KINDS.flatMap((kind) => {
    const senders = friends.filter((friend) => listEventKinds(friend).includes(kind));
    if (senders.length === 0) return [];
    const names = formatFriendNames(senders, friends);
    return [translate(`friends.news.${kind}`, { names, count: senders.length })];
  });
  if (sentences.length === 0) return null;

  return (
    <TouchableCard
      label={joinLabels(translate('common.tabs.Friends'), sentences.join(' '))}
      onPress={() => navigation.navigate('Tabs', { screen: 'Friends' })}
      className="flex-row items-center gap-2.5 px-3.5 py-3"
    >
      {!isLargeText && <Icon icon={PawPrint} color="accent" size={20} />}
      <View className="flex-1 gap-1.5">
        {sentences.map((sentence) => (
          <AppText key={sentence} variant="caption">
            {sentence}
          </AppText>
        ))}
      </View>
      {!isLargeText && <Icon icon={ChevronRight} color="textMuted" size={20} />}
    </TouchableCard>
  );
}
