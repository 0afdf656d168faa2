import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';

import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';
import { useLockStore } from '../../hooks/useStores';
import { ReadFailureNotice } from '../storage/ReadFailureNotice';

/** Replaces locked data on an unlocked route. Its text does not reveal whether that data exists. */
export function LockedDataNotice({ kind }: { kind: 'cards' | 'photos' | 'plan' }): ReactElement {
  const navigation = useNavigation();
  const isDark = useAppearance().colorScheme === 'dark';
  // Until the lock's record is read, a PIN may not exist, so the notice must not name one.
  const isLockUnread = useLockStore(
    ({ status }) => status === 'loading' || status === 'read_failed',
  );
  if (isLockUnread) return <ReadFailureNotice />;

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
