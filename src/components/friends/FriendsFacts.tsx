import Handshake from 'lucide-react-native/icons/handshake';
import Lock from 'lucide-react-native/icons/lock';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n/translate';
import { FactRow } from '../ui/FactRow';

export function FriendsFacts(): ReactElement {
  return (
    <View className="gap-3 p-1">
      <FactRow icon={PawPrint} text={translate('friends.facts.paw')} />
      <FactRow icon={Handshake} text={translate('friends.facts.duo')} />
      <FactRow icon={Lock} text={translate('friends.facts.privacy')} />
    </View>
  );
}
