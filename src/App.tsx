import type { InitialState } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from './components/layout/AppearanceProvider';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import type { Tap } from './domain/doubleTap';
import { LastTapContext } from './hooks/useDoubleTapFilter';
import { ServicesContext } from './hooks/useServices';
import { StoresContext } from './hooks/useStores';
import { RootNavigator } from './navigation/RootNavigator';
import type { EraseOutcome } from './schemas/pendingDeletion';
import { FatalErrorScreen } from './screens/crisis/FatalErrorScreen';
import type { AppServices } from './services/appServices';
import { createStores } from './stores/createStores';

export interface AppProps {
  services: AppServices;
  /** The screens to open with. The default is Home, or the welcome on first run. */
  initialState?: InitialState;
}

interface SessionProps extends AppProps {
  eraseOutcome: EraseOutcome | null;
  onRestart(eraseOutcome: EraseOutcome): void;
}

/** Reports a failed erase. The navigator drops the one of Welcome and Tabs that it does not have. */
const ERASE_FAILED_STATE: InitialState = {
  routes: [{ name: 'Welcome' }, { name: 'Tabs' }, { name: 'DeleteAll' }],
};

export function App({ services, initialState }: AppProps): ReactElement {
  const [eraseOutcomes, setEraseOutcomes] = useState<EraseOutcome[]>([]);
  const lastTapRef = useRef<Tap>(null);
  const eraseOutcome = eraseOutcomes.at(-1) ?? null;
  const restartState = eraseOutcome?.isPhoneErased ? undefined : ERASE_FAILED_STATE;
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <LastTapContext value={lastTapRef}>
          <Session
            key={eraseOutcomes.length}
            services={services}
            initialState={eraseOutcome ? restartState : initialState}
            eraseOutcome={eraseOutcome}
            onRestart={(outcome) => setEraseOutcomes((outcomes) => [...outcomes, outcome])}
          />
        </LastTapContext>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

/** Owns the stores. "Delete all" replaces the session, and with it everything in memory. */
function Session({ services, initialState, eraseOutcome, onRestart }: SessionProps): ReactElement {
  const [stores] = useState(() => createStores(services, onRestart, eraseOutcome));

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
