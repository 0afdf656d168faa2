import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useAppearance } from '../../hooks/useAppearance';
import { useBreathing } from '../../hooks/useBreathing';
import { translate } from '../../i18n/translate';
import { BreathingGuide } from '../breathing/BreathingGuide';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CardsRow } from './CardsRow';

interface BreathingStepProps {
  canSkip: boolean;
  onCycleComplete(): void;
  onSkip(): void;
}

export function BreathingStep({
  canSkip,
  onCycleComplete,
  onSkip,
}: BreathingStepProps): ReactElement {
  const state = useBreathing();
  const { isLargeText } = useAppearance();

  const reportCompletedCycle = useEffectEvent(onCycleComplete);
  useEffect(() => {
    if (state.completedCycleCount > 0) reportCompletedCycle();
  }, [state.completedCycleCount]);

  const instruction = <AppText color="textMuted">{translate('sos.breathing.instruction')}</AppText>;
  const skipHint = (
    <AppText variant="caption" color="textMuted" className="text-center">
      {translate(canSkip ? 'sos.breathing.skipUnlocked' : 'sos.breathing.skipLocked')}
    </AppText>
  );

  // Large text would push the orb and the cards out of view, and its hint would move the button.
  return (
    <Screen>
      {!isLargeText && instruction}
      <BreathingGuide state={state} />
      {isLargeText ? <CardsRow /> : skipHint}
      <Button
        label={translate('sos.breathing.skip')}
        variant="secondary"
        isDisabled={!canSkip}
        onPress={onSkip}
      />
      {isLargeText ? skipHint : <CardsRow />}
      {isLargeText && instruction}
    </Screen>
  );
}
