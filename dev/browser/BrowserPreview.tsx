import { type ReactElement, useEffect, useState } from 'react';

import { App, type AppProps } from '../../src/App';
import { createScenarioProps } from './createBrowserAppProps';

/** What the preview defines on `globalThis` for e2e/scenarioRunner.ts. */
export interface PreviewGlobals {
  /** Replaces the running app with a scenario, and resolves when the new app has mounted. */
  showScenario?(name: string, textScale: number): Promise<void>;
}

interface Launch {
  key: number;
  appProps: AppProps;
  onMount?(): void;
}

/** Runs the app in the browser. A script can change the scenario without a page load. */
export function BrowserPreview(initialProps: AppProps): ReactElement {
  const [launch, setLaunch] = useState<Launch>({ key: 0, appProps: initialProps });

  useEffect(() => {
    const globals = globalThis as PreviewGlobals;
    globals.showScenario = async (name, textScale) => {
      const appProps = await createScenarioProps(name, textScale);
      await new Promise<void>((onMount) => setLaunch({ key: launch.key + 1, appProps, onMount }));
    };
    launch.onMount?.();
    return () => void delete globals.showScenario;
  }, [launch]);

  return <App key={launch.key} {...launch.appProps} />;
}
