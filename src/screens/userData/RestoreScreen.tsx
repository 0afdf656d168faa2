import { useState, type ReactElement } from 'react';

import { RestoreResult } from '../../components/userData/RestoreResult';
import { RestoreReview } from '../../components/userData/RestoreReview';
import { RestoreStart } from '../../components/userData/RestoreStart';
import { useSessionStore } from '../../hooks/useStores';
import type { RestoreOutcome, RestorePreview } from '../../stores/userDataStore';

export function RestoreScreen(): ReactElement {
  const isFirstRun = useSessionStore((state) => state.phase === 'firstRun');
  const [step, setStep] = useState<'start' | RestorePreview | RestoreOutcome>('start');

  if (step === 'start') return <RestoreStart isFirstRun={isFirstRun} onPicked={setStep} />;
  if ('results' in step) return <RestoreResult outcome={step} isFirstRun={isFirstRun} />;
  return (
    <RestoreReview
      preview={step}
      isFirstRun={isFirstRun}
      onCancel={() => setStep('start')}
      onRestored={setStep}
    />
  );
}
