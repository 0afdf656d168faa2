import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { useBreathing } from '../../hooks/useBreathing';
import { translate } from '../../i18n/translate';
import { BreathingGuide } from '../breathing/BreathingGuide';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CardsRow } from './CardsRow';

/** In a shorter window, the instruction above the orb pushes the cards out of view. */
const FULL_LAYOUT_MIN_WINDOW_HEIGHT = 720;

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
  const { height } = useWindowDimensions();
  const isCompact = isLargeText || height < FULL_LAYOUT_MIN_WINDOW_HEIGHT;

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

  // The compact order keeps the orb and the cards row visible, and a change of hint moves no
  // control.
  return (
    <Screen>
      {!isCompact && instruction}
      <BreathingGuide state={state} />
      {isCompact ? <CardsRow /> : skipHint}
      <Button
        label={translate('sos.breathing.skip')}
        variant="secondary"
        isDisabled={!canSkip}
        onPress={onSkip}
      />
      {isCompact ? skipHint : <CardsRow />}
      {isCompact && instruction}
    </Screen>
  );
}
