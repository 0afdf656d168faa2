import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';

import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';

/** Replaces locked data on an unlocked route. Its text does not reveal whether that data exists. */
export function LockedDataNotice({ kind }: { kind: 'cards' | 'photos' }): ReactElement {
  const navigation = useNavigation();
  const isDark = useAppearance().colorScheme === 'dark';
  return (
    <Notice
      isStatic
      tone="primary"
      icon={LockKeyhole}
      message={translate(`lock.hidden.${kind}`)}
      action={{
        label: translate('lock.unlock'),
        onPress: () => navigation.navigate('Unlock', { isDark }),
      }}
    />
  );
}
