import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { BallScene } from '../../components/sos/BallScene';
import { AppText } from '../../components/ui/AppText';
import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';

export function BallScreen(): ReactElement {
  const { isMotionReduced, isLargeText } = useAppearance();
  const instruction = (
    <AppText color="textMuted">
      {translate(isMotionReduced ? 'sos.ball.stillInstruction' : 'sos.ball.instruction')}
    </AppText>
  );
  // Large text above the scene would push the ball out of view.
  return (
    <Screen>
      {!isLargeText && instruction}
      <BallScene />
      {isLargeText && instruction}
    </Screen>
  );
}
