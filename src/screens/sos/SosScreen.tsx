import { useNavigationState } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { BreathingStep } from '../../components/sos/BreathingStep';
import { OptionsStep } from '../../components/sos/OptionsStep';
import { useServices } from '../../hooks/useServices';

/** For this long after the options opened, a stray tap on another tab does not lock them again. */
const UNLOCK_DURATION_MS = 10 * 60_000;

type Step = 'firstBreathing' | 'options' | 'repeatedBreathing';

/** Another tab unmounts the steps, so SOS restarts. A screen above the tabs keeps the step. */
export function SosScreen(): ReactElement | null {
  const { clock } = useServices();
  const [unlockMs, setUnlockMs] = useState(-Infinity);
  const isSelectedTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Sos');
  if (!isSelectedTab) return null;

  const isUnlocked = clock.getNow().getTime() - unlockMs < UNLOCK_DURATION_MS;
  return (
    <SosSteps
      initialStep={isUnlocked ? 'repeatedBreathing' : 'firstBreathing'}
      onUnlock={() => setUnlockMs(clock.getNow().getTime())}
    />
  );
}

function SosSteps({
  initialStep,
  onUnlock,
}: {
  initialStep: Step;
  onUnlock(): void;
}): ReactElement {
  const [step, setStep] = useState(initialStep);

  function showOptions(): void {
    setStep('options');
    onUnlock();
  }

  if (step === 'options') return <OptionsStep onBreathe={() => setStep('repeatedBreathing')} />;
  return <BreathingStep isCycleRequired={step === 'firstBreathing'} onSkip={showOptions} />;
}
