import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { BreathingPhase, BreathingState } from '../../domain/sos/breathing';
import { useAppearance } from '../../hooks/useAppearance';
import { useHaptics } from '../../hooks/useHaptics';
import { useIsActive } from '../../hooks/useIsActive';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useServices } from '../../hooks/useServices';
import { useCompanionStore, useSettingsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { CompanionPortrait } from '../companion/artwork/CompanionPortrait';
import { BreathingOrb } from './BreathingOrb';

const ORB_MAX_SIZE = 320;
const ORB_MIN_SIZE = 240;
const LARGE_TEXT_ORB_MIN_SIZE = 280;
const ORB_WINDOW_HEIGHT_RATIO = 0.38;
const PORTRAIT_SIZE_RATIO = 0.25;

/** The orb and the companion. It marks each phase by speech and, if chosen, by vibration. */
export function BreathingGuide({ state }: { state: BreathingState }): ReactElement {
  const { accessibility } = useServices();
  const { height } = useWindowDimensions();
  const { isLargeText } = useAppearance();
  const companion = useCompanionStore((store) => store.companion);
  const isVibrating = useSettingsStore(({ settings }) => settings.isBreathingVibrationEnabled);
  const playImpact = useHaptics();
  const isActive = useIsActive();
  useKeepAwake();

  const markPhase = useEffectEvent((phase: BreathingPhase) => {
    if (!isActive) return;
    accessibility.announceMessage(translate(`breathing.phase.${phase}`));
    if (isVibrating) playImpact(phase === 'inhale' ? 'medium' : 'light');
  });
  useEffect(() => markPhase(state.phase), [state.phase]);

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
