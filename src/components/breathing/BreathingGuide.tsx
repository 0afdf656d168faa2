import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import type { BreathingProgress } from '../../hooks/useBreathing';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useCompanionStore } from '../../hooks/useStores';
import { CompanionPortrait } from '../companion/artwork/CompanionPortrait';
import { BreathingOrb } from './BreathingOrb';
import { usePhaseCues } from './usePhaseCues';

const ORB_MAX_SIZE = 320;
const ORB_MIN_SIZE = 240;
const LARGE_TEXT_ORB_MIN_SIZE = 280;
const ORB_WINDOW_HEIGHT_RATIO = 0.38;
const PORTRAIT_SIZE_RATIO = 0.25;

/** Renders the orb and the companion. Each phase is announced and, if enabled, vibrates. */
export function BreathingGuide({ state }: { state: BreathingProgress }): ReactElement {
  const { height } = useWindowDimensions();
  const { isLargeText } = useAppearance();
  const companion = useCompanionStore((store) => store.companion);
  useKeepAwake();
  usePhaseCues(state.phase);

  const minSize = isLargeText ? LARGE_TEXT_ORB_MIN_SIZE : ORB_MIN_SIZE;
  const orbSize = Math.max(minSize, Math.min(ORB_MAX_SIZE, height * ORB_WINDOW_HEIGHT_RATIO));
  return (
    <View className="grow items-center justify-center py-1">
      <View>
        <BreathingOrb state={state} size={orbSize} />
        <View className="absolute -right-3 bottom-0 rounded-full border-4 border-background">
          <CompanionPortrait appearance={companion} size={orbSize * PORTRAIT_SIZE_RATIO} />
        </View>
      </View>
    </View>
  );
}
