import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useEffect, useState } from 'react';

import { logError } from '../../domain/common/logError';
import { useIsScreenFocused } from '../../hooks/useIsActive';
import { useLockStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';

/** Offers the lock, once for each installation. Do not render it next to crisis guidance. */
export function LockOffer(): ReactElement | null {
  const navigation = useNavigation();
  const claimOffer = useLockStore((state) => state.claimOffer);
  const hasNoPin = useLockStore(({ status }) => status === 'missing');
  const isFocused = useIsScreenFocused();
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    if (!isFocused || !hasNoPin) return;
    claimOffer().then(
      (isClaimed) => isClaimed && setIsShown(true),
      (error: unknown) => logError('Claiming the lock offer', error),
    );
  }, [claimOffer, hasNoPin, isFocused]);

  function openLockSettings(): void {
    setIsShown(false);
    navigation.navigate('LockSettings');
  }

  if (!isShown || !hasNoPin) return null;
  return (
    <Notice
      isStatic
      tone="primary"
      icon={LockKeyhole}
      message={translate('lock.offer.message')}
      action={{ label: translate('lock.offer.open'), onPress: openLockSettings }}
      secondaryAction={{ label: translate('lock.offer.dismiss'), onPress: () => setIsShown(false) }}
    />
  );
}
