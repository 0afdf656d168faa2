import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Compass from 'lucide-react-native/icons/compass';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { ShortcutRow, ShortcutTile } from '../ui/ShortcutTile';

export function PracticeShortcuts(): ReactElement {
  const navigation = useNavigation();
  return (
    <ShortcutRow>
      <ShortcutTile
        icon={Compass}
        label={translate('practice.shortcuts.selfCheck')}
        onPress={() => navigation.navigate('SelfCheck')}
      />
      <ShortcutTile
        icon={MessageSquareText}
        label={translate('conversations.shortcut')}
        onPress={() => navigation.navigate('Conversations')}
      />
      <ShortcutTile
        icon={Bookmark}
        label={translate('practice.shortcuts.phrases')}
        onPress={() => navigation.navigate('Phrases')}
      />
      <ShortcutTile
        icon={Flag}
        label={translate('practice.shortcuts.review')}
        onPress={() => navigation.navigate('ReviewList')}
      />
    </ShortcutRow>
  );
}
