import { useNavigationState } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { BreathingStep } from '../../components/sos/BreathingStep';
import { OptionsStep } from '../../components/sos/OptionsStep';
import { useServices } from '../../hooks/useServices';

/** The options stay unlocked for this long after the user selects another tab. */
const UNLOCK_DURATION_MS = 10 * 60_000;

/**
 * Selecting another tab unmounts `SosSteps`, which restarts SOS. A stack screen above the tabs does
 * not.
 */
export function SosScreen(): ReactElement | null {
  const { clock } = useServices();
  const [unlockExpiryMs, setUnlockExpiryMs] = useState(-Infinity);
  const isSelectedTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Sos');
  if (!isSelectedTab) return null;

  return (
    <SosSteps
      isInitiallyUnlocked={clock.getNow().getTime() < unlockExpiryMs}
      onLeaveUnlocked={() => setUnlockExpiryMs(clock.getNow().getTime() + UNLOCK_DURATION_MS)}
    />
  );
}

interface SosStepsProps {
  isInitiallyUnlocked: boolean;
  /** Called on unmount when the options were unlocked. */
  onLeaveUnlocked(): void;
}

function SosSteps({ isInitiallyUnlocked, onLeaveUnlocked }: SosStepsProps): ReactElement {
  const [step, setStep] = useState<'breathing' | 'options'>('breathing');
  const [isUnlocked, setIsUnlocked] = useState(isInitiallyUnlocked);

  const handleUnmount = useEffectEvent(() => {
    if (isUnlocked) onLeaveUnlocked();
  });
  useEffect(() => () => handleUnmount(), []);

  if (step === 'options') return <OptionsStep onBreathe={() => setStep('breathing')} />;
  return (
    <BreathingStep
      canSkip={isUnlocked}
      onCycleComplete={() => setIsUnlocked(true)}
      onSkip={() => setStep('options')}
    />
  );
}
