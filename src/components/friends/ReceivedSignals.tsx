import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Signal } from '../../../contract/models';
import { useAppearance } from '../../hooks/useAppearance';
import { useFriendsStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { formatSignalTime } from '../../i18n/formatFriend';
import { translate } from '../../i18n/translate';
import { getPresets } from '../../content/bundledContent';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeading } from '../ui/SectionHeading';
import { TextLink } from '../ui/TextLink';

const COLLAPSED_SIGNAL_COUNT = 3;

function getSignalText({ kind, presetId }: Signal): string {
  if (kind === 'paw') return translate('friends.received.paw');
  const preset = getPresets().find(({ id }) => id === presetId);
  return preset?.text ?? translate('friends.received.unknownPreset');
}

interface ReceivedSignalsProps {
  friendId: string;
  /** Newest first. */
  signals: Signal[];
  name: string;
}

/** The collapsed list has the newest signals, and every preset that was unseen when it mounted. */
export function ReceivedSignals({ friendId, signals, name }: ReceivedSignalsProps): ReactElement {
  const { isLargeText } = useAppearance();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const [initialSeenAt] = useState(
    useFriendsStore(({ activity }) => activity.seenAtByFriendId[friendId] ?? ''),
  );
  const collapsedSignals = signals.filter(
    ({ kind, at }, index) =>
      index < COLLAPSED_SIGNAL_COUNT || (kind === 'preset' && at > initialSeenAt),
  );
  const title = translate('friends.received.title', { name });
  if (signals.length === 0) {
    return <SectionHeading title={title} subtitle={translate('friends.received.empty')} />;
  }

  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {(isExpanded ? signals : collapsedSignals).map((signal) => (
          <View key={signal.id} accessible className="flex-row items-center gap-3 px-3.5 py-3">
            {!isLargeText && (
              <IconTile tone="accent" icon={signal.kind === 'paw' ? PawPrint : MessageSquareText} />
            )}
            <View className="flex-1">
              <AppText>{getSignalText(signal)}</AppText>
              <AppText variant="caption" color="textMuted">
                {formatSignalTime(signal.at, today)}
              </AppText>
            </View>
          </View>
        ))}
        {signals.length > collapsedSignals.length && (
          <View className="px-4">
            <TextLink
              label={translate(
                isExpanded ? 'friends.received.showFewer' : 'friends.received.showAll',
                {
                  count: signals.length,
                },
              )}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </View>
        )}
      </RowGroup>
    </>
  );
}
