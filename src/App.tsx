import { type InitialState, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from './components/layout/AppearanceProvider';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import type { Tap } from './domain/interaction/doubleTap';
import { LastTapContext } from './hooks/useDoubleTapFilter';
import { ServicesContext } from './hooks/useServices';
import { StoresContext } from './hooks/useStores';
import { RootNavigator, type RootNavigatorProps } from './navigation/RootNavigator';
import type { EraseOutcome } from './schemas/pendingDeletion';
import { FatalErrorScreen } from './screens/crisis/FatalErrorScreen';
import type { AppServices } from './services/appServices';
import { createStores } from './stores/createStores';
import { createSessionStore } from './stores/sessionStore';

export interface AppProps {
  services: AppServices;
  /** The screens to open with. The default is Home, or the welcome on first run. */
  initialState?: InitialState;
}

interface SessionProps extends AppProps {
  eraseOutcome: EraseOutcome | null;
  navigationRef: RootNavigatorProps['navigationRef'];
  onRestart(eraseOutcome: EraseOutcome): void;
}

interface Restart {
  count: number;
  eraseOutcome: EraseOutcome | null;
  initialState?: InitialState;
}

/** Reports a failed erase, and keeps Crisis open if the user opened it during the erase. */
function createRestartState({ isPhoneErased }: EraseOutcome, isCrisisOpen: boolean): InitialState {
  return {
    routes: [
      // The navigator drops the one of Welcome and Tabs that it does not have.
      { name: 'Welcome' },
      { name: 'Tabs' },
      ...(isPhoneErased ? [] : [{ name: 'DeleteAll' }]),
      ...(isCrisisOpen ? [{ name: 'Crisis', params: {} }] : []),
    ],
  };
}

export function App({ services, initialState }: AppProps): ReactElement {
  const [restart, setRestart] = useState<Restart>({ count: 0, eraseOutcome: null, initialState });
  const navigationRef = useNavigationContainerRef();
  const lastTapRef = useRef<Tap>(null);

  function restartApp(eraseOutcome: EraseOutcome): void {
    const routes = navigationRef.current?.getRootState()?.routes ?? [];
    const state = createRestartState(
      eraseOutcome,
      routes.some(({ name }) => name === 'Crisis'),
    );
    setRestart(({ count }) => ({ count: count + 1, eraseOutcome, initialState: state }));
  }

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <LastTapContext value={lastTapRef}>
          <Session
            key={restart.count}
            services={services}
            initialState={restart.initialState}
            eraseOutcome={restart.eraseOutcome}
            navigationRef={navigationRef}
            onRestart={restartApp}
          />
        </LastTapContext>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

/** Owns the stores. "Delete all" replaces the session, and with it everything in memory. */
function Session({
  services,
  initialState,
  eraseOutcome,
  navigationRef,
  onRestart,
}: SessionProps): ReactElement {
  const [stores] = useState(() => createStores(services, onRestart, eraseOutcome));

  useEffect(() => {
    void stores
      .getStore(createSessionStore)
      .getState()
      .startSession()
      .finally(services.launchScreen.hideSplash);
  }, [services, stores]);

  return (
    <StoresContext value={stores}>
      <AppearanceProvider>
        <ErrorBoundary renderFallback={(retry) => <FatalErrorScreen onRetry={retry} />}>
          <RootNavigator initialState={initialState} navigationRef={navigationRef} />
        </ErrorBoundary>
      </AppearanceProvider>
    </StoresContext>
  );
}
