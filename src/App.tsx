import type { InitialState } from '@react-navigation/native';
import { type ReactElement, useEffect, useReducer, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from './components/layout/AppearanceProvider';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { ServicesContext } from './hooks/useServices';
import { StoresContext } from './hooks/useStores';
import { RootNavigator } from './navigation/RootNavigator';
import { FatalErrorScreen } from './screens/crisis/FatalErrorScreen';
import type { AppServices } from './services/appServices';
import { createStores } from './stores/createStores';

export interface AppProps {
  services: AppServices;
  /** The screens to open with. The default is Home, or the welcome on first run. */
  initialState?: InitialState;
}

export function App({ services, initialState }: AppProps): ReactElement {
  const [restartCount, restartApp] = useReducer((count: number) => count + 1, 0);
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Session
          key={restartCount}
          services={services}
          initialState={restartCount === 0 ? initialState : undefined}
          onRestart={restartApp}
        />
      </SafeAreaProvider>
    </ServicesContext>
  );
}

/** Owns the stores. "Delete all" replaces the session, and with it everything in memory. */
function Session({
  services,
  initialState,
  onRestart,
}: AppProps & { onRestart(): void }): ReactElement {
  const [stores] = useState(() => createStores(services, onRestart));

  useEffect(() => {
    void stores.session.getState().start().finally(services.launchScreen.hide);
  }, [services, stores]);

  return (
    <StoresContext value={stores}>
      <AppearanceProvider>
        <ErrorBoundary renderFallback={(retry) => <FatalErrorScreen onRetry={retry} />}>
          <RootNavigator initialState={initialState} />
        </ErrorBoundary>
      </AppearanceProvider>
    </StoresContext>
  );
}
