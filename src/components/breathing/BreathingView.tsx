import type { ReactElement } from 'react';

import { useAppearance } from '../../hooks/useAppearance';
import { useBreathing } from '../../hooks/useBreathing';
import { translate } from '../../i18n/translate';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { BreathingGuide } from './BreathingGuide';

/** Renders the breathing exercise for routes other than SOS, with a stop button. */
export function BreathingView({ onStop }: { onStop(): void }): ReactElement {
  const state = useBreathing();
  const { isLargeText } = useAppearance();
  const instruction = <AppText color="textMuted">{translate('breathing.instruction')}</AppText>;
  return (
    <Screen
      footer={<Button variant="secondary" label={translate('breathing.stop')} onPress={onStop} />}
    >
      {!isLargeText && instruction}
      <BreathingGuide state={state} />
      {isLargeText && instruction}
    </Screen>
  );
}
