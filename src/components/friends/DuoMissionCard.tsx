import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Friend } from '../../../contract/models';
import { useFriendsStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { formatDayAndMonth } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { AttemptFailure } from './AttemptFailure';
import { ServerButton } from './ServerButton';
import { useAttempt } from './useAttempt';

/** Shows today's duo mission and who has completed it. It never shows who has not. */
export function DuoMissionCard({
  friend: { id: friendId, duo },
  name,
}: {
  friend: Friend;
  name: string;
}): ReactElement {
  const startAttempt = useFriendsStore((state) => state.startAttempt);
  const attempt = useAttempt('setDuoDone', friendId);
  const isToday = useToday() === duo.date;

  function toggleDone(): void {
    void startAttempt({ name: 'setDuoDone', friendId, duoId: duo.id, done: !duo.isDoneBySelf });
  }

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <AppText role="heading" variant="label" color="textMuted">
          {translate(isToday ? 'friends.duo.title' : 'friends.duo.datedTitle', {
            date: formatDayAndMonth(duo.date),
          })}
        </AppText>
        <AppText variant="heading">{duo.text}</AppText>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        {duo.isDoneByFriend && <Badge label={translate('friends.duo.doneByFriend', { name })} />}
        {duo.isDoneBySelf && <Badge tone="primary" label={translate('friends.duo.doneBySelf')} />}
        <ServerButton
          variant="secondary"
          className="max-w-full grow"
          label={translate(duo.isDoneBySelf ? 'friends.duo.unmark' : 'friends.duo.markDone')}
          isPending={attempt?.status === 'pending'}
          onPress={toggleDone}
        />
      </View>
      <AttemptFailure attempt={attempt} />
    </Card>
  );
}
