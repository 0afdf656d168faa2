import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { ErrorBoundary } from '../components/layout/ErrorBoundary';
import { ErrorView } from '../components/layout/ErrorView';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { LockView } from '../components/lock/LockView';
import type { AccessLevel } from '../domain/lock/lockRules';
import { useIsLocked } from '../hooks/useIsLocked';
import { useLockStore } from '../hooks/useStores';
import { translate } from '../i18n/translate';
import type { HeaderOptions } from './defineRoute';

interface RouteFrameProps extends PropsWithChildren {
  header: HeaderOptions;
  accessLevel: AccessLevel;
  isTab: boolean;
}

/**
 * Connects `ScreenFrame` to the navigator, and replaces a locked route and its header with the lock.
 * The header stays mounted after an error in the screen.
 */
export function RouteFrame({
  header,
  accessLevel,
  isTab,
  children,
}: RouteFrameProps): ReactElement {
  const navigation = useNavigation();
  const isLockedNow = useIsLocked(accessLevel);
  // Locking renders at once. Unlocking mounts the screen in an interruptible render, during which
  // the crisis button responds.
  const isLocked = useDeferredValue(isLockedNow) || isLockedNow;
  // The system redraws the last frame before the app can check the lock timeout, so the screen is
  // made transparent in the background. It stays mounted, to receive the result of a picker.
  const isConcealed = useLockStore(({ backgroundStart }) => backgroundStart !== null);
  const shownHeader =
    isLocked || isConcealed
      ? { isDark: header.isDark, title: translate('common.appName') }
      : header;

  /** A Crisis screen that is already in the stack keeps its params, and so its colour scheme. */
  function openCrisis(): void {
    const isInStack = navigation.getState()?.routes.some(({ name }) => name === 'Crisis');
    const params = isInStack ? {} : { isDark: header.isDark };
    navigation.navigate('Crisis', params, { pop: true, merge: true });
  }

  return (
    <ScreenFrame
      {...shownHeader}
      isTab={isTab}
      onBack={isTab || header.isRoot ? undefined : navigation.goBack}
      onOpenCrisis={openCrisis}
    >
      <View
        collapsable={false}
        aria-hidden={isConcealed}
        style={{ flex: 1, opacity: isConcealed ? 0 : 1 }}
      >
        <ErrorBoundary
          key={isLocked ? 'lock' : 'screen'}
          renderFallback={(retry) => <ErrorView onRetry={retry} />}
        >
          {isLocked ? <LockView /> : children}
        </ErrorBoundary>
      </View>
    </ScreenFrame>
  );
}
