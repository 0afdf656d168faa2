import { type ReactElement, useState } from 'react';

import { BreathingView } from '../../components/breathing/BreathingView';
import { CrisisViewWithContact } from '../../components/crisis/CrisisViewWithContact';
import { ErrorView } from '../../components/layout/ErrorView';
import { ScreenFrame } from '../../components/layout/ScreenFrame';

/**
 * Replaces the navigator after it throws, and switches to Crisis and breathing with local state.
 */
export function FatalErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const [view, setView] = useState<'error' | 'crisis' | 'breathing'>('error');
  return (
    <ScreenFrame isDark={view === 'breathing'} onOpenCrisis={() => setView('crisis')}>
      {view === 'error' && <ErrorView onRetry={onRetry} />}
      {view === 'crisis' && (
        <CrisisViewWithContact
          onBreathe={() => setView('breathing')}
          onClose={() => setView('error')}
        />
      )}
      {view === 'breathing' && <BreathingView onStop={() => setView('crisis')} />}
    </ScreenFrame>
  );
}
