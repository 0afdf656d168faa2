import { type ReactElement, useState } from 'react';

import { useAppearance } from '../../hooks/useAppearance';
import { useCompanionStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { Touchable } from '../ui/Touchable';
import { CompanionFigure } from './artwork/CompanionFigure';
import type { Pose } from './artwork/geometry';

interface InteractiveCompanionProps {
  height: number;
  pose?: Pose;
  /** Each increase plays the same reaction as a tap. */
  eventCount?: number;
}

/** Renders the user's companion, which plays a short wag and blink animation on each tap. */
export function InteractiveCompanion({
  height,
  pose,
  eventCount = 0,
}: InteractiveCompanionProps): ReactElement {
  const companion = useCompanionStore((state) => state.companion);
  const { isMotionReduced } = useAppearance();
  const [tapCount, setTapCount] = useState(0);
  return (
    <Touchable
      label={translate('companion.figureLabel', { name: companion.name })}
      onPress={() => setTapCount(tapCount + 1)}
    >
      <CompanionFigure
        key={String(isMotionReduced)}
        appearance={companion}
        height={height}
        pose={pose}
        reactionCount={isMotionReduced ? 0 : tapCount + eventCount}
      />
    </Touchable>
  );
}
