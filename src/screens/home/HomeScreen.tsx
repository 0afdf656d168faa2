import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PinnedConversationRow } from '../../components/conversations/PinnedConversationRow';
import { CheckInCard } from '../../components/diary/checkIn/CheckInCard';
import { FriendsNews } from '../../components/friends/FriendsNews';
import { FriendsTile } from '../../components/friends/FriendsTile';
import { HomeBanner } from '../../components/home/HomeBanner';
import { HomeTile } from '../../components/home/HomeTile';
import { Screen } from '../../components/layout/Screen';
import { LockRemovalNotice } from '../../components/lock/LockRemovalNotice';
import { MissionCard } from '../../components/mission/MissionCard';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { THEME_IDS } from '../../schemas/content';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  return (
    <Screen banner={<HomeBanner />}>
      <ReadProblemNotice />
      <LockRemovalNotice />
      <PinnedConversationRow />
      <FriendsNews />
      <MissionCard />
      <CheckInCard />
      <View className={`gap-3 ${isLargeText ? 'flex-col' : 'flex-row'}`}>
        <HomeTile
          icon={MessagesSquare}
          tone="primary"
          title={translate('common.tabs.Practice')}
          subtitle={translate('home.themeCount', { count: THEME_IDS.length })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Practice' })}
        />
        <FriendsTile />
      </View>
    </Screen>
  );
}
