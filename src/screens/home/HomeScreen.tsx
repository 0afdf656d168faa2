import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PinnedConversationRow } from '../../components/conversations/PinnedConversationRow';
import { CheckInCard } from '../../components/diary/checkIn/CheckInCard';
import { FriendsNews } from '../../components/friends/FriendsNews';
import { HomeBanner } from '../../components/home/HomeBanner';
import { HomeTile } from '../../components/home/HomeTile';
import { Screen } from '../../components/layout/Screen';
import { LockRemovalNotice } from '../../components/lock/LockRemovalNotice';
import { MissionCard } from '../../components/mission/MissionCard';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { useAppearance } from '../../hooks/useAppearance';

export function HomeScreen(): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <Screen banner={<HomeBanner />}>
      <ReadProblemNotice />
      <LockRemovalNotice />
      <FriendsNews />
      <PinnedConversationRow />
      <MissionCard />
      <CheckInCard />
      <View className={`gap-3 ${isLargeText ? 'flex-col' : 'flex-row'}`}>
        <HomeTile icon={MessagesSquare} tone="primary" tab="Practice" />
        <HomeTile icon={Users} tone="accent" tab="Friends" />
      </View>
    </Screen>
  );
}
