import { useNavigationState } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { BreathingStep } from '../../components/sos/BreathingStep';
import { OptionsStep } from '../../components/sos/OptionsStep';
import { useTapGuard } from '../../hooks/useTapGuard';

type Step = 'firstBreathing' | 'options' | 'repeatedBreathing';

/** Another tab unmounts the steps, so SOS restarts. A screen above the tabs keeps the step. */
export function SosScreen(): ReactElement | null {
  const isSelectedTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Sos');
  return isSelectedTab ? <SosSteps /> : null;
}

function SosSteps(): ReactElement {
  const [step, setStep] = useState<Step>('firstBreathing');
  const guardTap = useTapGuard();

  if (step === 'options') {
    return <OptionsStep onBreathe={() => guardTap(() => setStep('repeatedBreathing'))} />;
  }
  return (
    <BreathingStep
      isCycleRequired={step === 'firstBreathing'}
      onSkip={() => guardTap(() => setStep('options'))}
    />
  );
}
