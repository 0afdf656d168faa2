import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { ErrorBoundary } from '../components/layout/ErrorBoundary';
import { ErrorView } from '../components/layout/ErrorView';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import type { HeaderOptions } from './defineRoute';

interface RouteFrameProps extends PropsWithChildren {
  header: HeaderOptions;
  isTab: boolean;
}

/** Connects `ScreenFrame` to the navigator. The header stays mounted after an error in the screen. */
export function RouteFrame({ header, isTab, children }: RouteFrameProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenFrame
      {...header}
      isTab={isTab}
      onBack={isTab || header.isRoot ? undefined : navigation.goBack}
      onOpenCrisis={() =>
        navigation.navigate('Crisis', { isDark: header.isDark }, { pop: true, merge: true })
      }
    >
      <ErrorBoundary renderFallback={(retry) => <ErrorView onRetry={retry} />}>
        {children}
      </ErrorBoundary>
    </ScreenFrame>
  );
}
