import { type InitialState, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from './components/layout/AppearanceProvider';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { LockTimers } from './components/lock/LockTimers';
import type { Tap } from './domain/interaction/doubleTap';
import { LastTapContext } from './hooks/useDoubleTapFilter';
import { ServicesContext } from './hooks/useServices';
import { StoresContext } from './hooks/useStores';
import { RootNavigator, type RootNavigatorProps } from './navigation/RootNavigator';
import { FatalErrorScreen } from './screens/crisis/FatalErrorScreen';
import type { AppServices } from './services/appServices';
import { createStores } from './stores/createStores';
import type { LocalDeletionResult } from './stores/deletionStore';
import { createSessionStore } from './stores/sessionStore';

export interface AppProps {
  services: AppServices;
  /** The screens to open with. The default is Home, or the welcome on first run. */
  initialState?: InitialState;
}

interface SessionProps extends AppProps {
  deletionResult: LocalDeletionResult | null;
  navigationRef: RootNavigatorProps['navigationRef'];
  onRestart(deletionResult: LocalDeletionResult): void;
}

interface Restart {
  count: number;
  deletionResult: LocalDeletionResult | null;
  initialState?: InitialState;
}

/** Reports a failed deletion, and keeps Crisis open if the user opened it during the deletion. */
function createRestartState({ status }: LocalDeletionResult, isCrisisOpen: boolean): InitialState {
  return {
    routes: [
      // The navigator drops the one of Welcome and Tabs that it does not have.
      { name: 'Welcome' },
      { name: 'Tabs' },
      ...(status === 'localFailed' ? [{ name: 'DeleteAll' }] : []),
      ...(isCrisisOpen ? [{ name: 'Crisis', params: {} }] : []),
    ],
  };
}

export function App({ services, initialState }: AppProps): ReactElement {
  const [restart, setRestart] = useState<Restart>({ count: 0, deletionResult: null, initialState });
  const navigationRef = useNavigationContainerRef();
  const lastTapRef = useRef<Tap>(null);

  function restartApp(deletionResult: LocalDeletionResult): void {
    const routes = navigationRef.current?.getRootState()?.routes ?? [];
    const state = createRestartState(
      deletionResult,
      routes.some(({ name }) => name === 'Crisis'),
    );
    setRestart(({ count }) => ({ count: count + 1, deletionResult, initialState: state }));
  }

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <LastTapContext value={lastTapRef}>
        <Session
          key={restart.count}
          services={services}
          initialState={restart.initialState}
          deletionResult={restart.deletionResult}
          navigationRef={navigationRef}
          onRestart={restartApp}
        />
      </LastTapContext>
    </SafeAreaProvider>
  );
}

/** Owns the stores. "Delete all" replaces the session, and with it everything in memory. */
function Session({
  services,
  initialState,
  deletionResult,
  navigationRef,
  onRestart,
}: SessionProps): ReactElement {
  const [stores] = useState(() => createStores(services, onRestart, deletionResult));

  useEffect(() => {
    void stores
      .getStore(createSessionStore)
      .getState()
      .startSession()
      .finally(services.launchScreen.hideSplash);
  }, [services, stores]);

  return (
    <ServicesContext value={stores.services}>
      <StoresContext value={stores}>
        <LockTimers />
        <AppearanceProvider>
          <ErrorBoundary renderFallback={(retry) => <FatalErrorScreen onRetry={retry} />}>
            <RootNavigator initialState={initialState} navigationRef={navigationRef} />
          </ErrorBoundary>
        </AppearanceProvider>
      </StoresContext>
    </ServicesContext>
  );
}
