import { type InitialState, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, startTransition, useEffect, useRef, useState } from 'react';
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
  /** Sets the initial navigation state. The default is Home, or Welcome on first run. */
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

/**
 * Returns the navigation state after a deletion: DeleteAll if it failed, and Crisis if it was open.
 */
function createRestartState({ status }: LocalDeletionResult, isCrisisOpen: boolean): InitialState {
  return {
    routes: [
      // The navigator registers either Welcome or Tabs, and ignores the other route.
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

/** Creates the stores. "Delete all" remounts this component, which discards all in-memory state. */
function Session({
  services,
  initialState,
  deletionResult,
  navigationRef,
  onRestart,
}: SessionProps): ReactElement {
  const [stores] = useState(() => createStores(services, onRestart, deletionResult));
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    // In a transition, React renders the navigator in short tasks instead of a single long one.
    void stores
      .getStore(createSessionStore)
      .getState()
      .startSession()
      .finally(() => startTransition(() => setIsStarted(true)));
  }, [stores]);

  useEffect(() => {
    if (isStarted) services.launchScreen.hideSplash();
  }, [isStarted, services]);

  return (
    <ServicesContext value={stores.services}>
      <StoresContext value={stores}>
        <LockTimers />
        <AppearanceProvider>
          <ErrorBoundary renderFallback={(retry) => <FatalErrorScreen onRetry={retry} />}>
            <RootNavigator
              isStarted={isStarted}
              initialState={initialState}
              navigationRef={navigationRef}
            />
          </ErrorBoundary>
        </AppearanceProvider>
      </StoresContext>
    </ServicesContext>
  );
}
