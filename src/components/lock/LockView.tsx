import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { useIsScreenFocused } from '../../hooks/useIsActive';
import { useRetryReads } from '../../hooks/useRetryReads';
import { useLockStore, useSessionStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { BiometricUnlock } from './BiometricUnlock';
import { PinChallenge } from './PinChallenge';
import { ResetControl } from './ResetControl';
import { ResetWaitNotice } from './ResetWaitNotice';

function SupportButtons(): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  const hasTabs = useSessionStore(({ phase }) => phase === 'ready');

  function openSos(): void {
    if (hasTabs) navigation.navigate('Tabs', { screen: 'Sos' }, { pop: true });
    else navigation.navigate('Breathing');
  }

  return (
    <View className={`gap-2 ${isLargeText ? 'flex-col' : 'flex-row'}`}>
      <Button
        variant="secondary"
        label={translate('common.tabs.Sos')}
        onPress={openSos}
        className="grow"
      />
      <Button
        variant="secondary"
        label={translate('lock.cards')}
        onPress={() => navigation.navigate('Cards')}
        className="grow"
      />
    </View>
  );
}

/** Replaces a locked route. Only the focused route shows it, so there is one keypad at a time. */
export function LockView(): ReactElement | null {
  // The state is deferred, as in `RouteFrame`, so the keypad stays until the screen replaces it.
  const { status, lock } = useDeferredValue(useLockStore((state) => state));
  const retryReads = useRetryReads();
  const { isLargeText } = useAppearance();
  const isFocused = useIsScreenFocused();
  if (!isFocused || status === 'missing' || status === 'unlocked') return null;

  return (
    // Large text unpins a footer, so the buttons then come first and need no scrolling.
    <Screen footer={!isLargeText && <SupportButtons />}>
      {isLargeText && <SupportButtons />}
      <ResetWaitNotice />
      <View className="grow justify-center gap-2">
        {status === 'locked' ? (
          <PinChallenge hint={translate('lock.hint')} />
        ) : (
          <EmptyState
            icon={LockKeyhole}
            title={translate('lock.unavailable.title')}
            body={translate(`lock.unavailable.${status}`)}
          >
            <Button label={translate('common.retry')} onPress={retryReads} />
          </EmptyState>
        )}
        {lock?.isBiometricsEnabled && <BiometricUnlock />}
        {(status === 'locked' || status === 'damaged') && <ResetControl />}
      </View>
    </Screen>
  );
}
