import { useState, type ReactElement } from 'react';

import { RestoreResult } from '../../components/userData/RestoreResult';
import { RestoreReview } from '../../components/userData/RestoreReview';
import { RestoreStart } from '../../components/userData/RestoreStart';
import { useSessionStore } from '../../hooks/useStores';
import type { RestorePreview } from '../../stores/transferActions';

export function RestoreScreen(): ReactElement {
  const isFirstRun = useSessionStore((state) => state.phase === 'firstRun');
  const [step, setStep] = useState<'start' | RestorePreview | 'restored'>('start');

  if (step === 'start') return <RestoreStart onPicked={setStep} />;
  if (step === 'restored') return <RestoreResult isFirstRun={isFirstRun} />;
  return (
    <RestoreReview
      preview={step}
      isFirstRun={isFirstRun}
      onCancel={() => setStep('start')}
      onRestored={() => setStep('restored')}
    />
  );
}
