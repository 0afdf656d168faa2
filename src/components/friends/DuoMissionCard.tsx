import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { DuoMission } from '../../../contract/models';
import { useAction } from '../../hooks/useAction';
import { useFriendsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { FriendsErrorNotice } from './FriendsErrorNotice';
import { ServerButton } from './ServerButton';

/** Names who has done today's mission, and says nothing of who has not. */
export function DuoMissionCard({ duo, name }: { duo: DuoMission; name: string }): ReactElement {
  const setDuoDone = useFriendsStore((state) => state.setDuoDone);
  const save = useAction(setDuoDone);
  // A retry repeats this request, even if a refresh has changed `duo` since the failure.
  const [request, setRequest] = useState({ duoId: duo.id, done: true });

  function toggleDone(): void {
    setRequest({ duoId: duo.id, done: !duo.isDoneBySelf });
    void save.runAction(duo.id, !duo.isDoneBySelf);
  }

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <AppText role="heading" variant="label" color="textMuted">
          {translate('friends.duo.title')}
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
          isPending={save.isPending}
          onPress={toggleDone}
        />
      </View>
      <FriendsErrorNotice
        error={save.error}
        onRetry={() => save.runAction(request.duoId, request.done)}
      />
    </Card>
  );
}
