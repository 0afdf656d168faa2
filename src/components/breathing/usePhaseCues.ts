import { useEffect, useEffectEvent } from 'react';

import type { BreathingPhase } from '../../domain/sos/breathing';
import { useHaptics } from '../../hooks/useHaptics';
import { useIsActive } from '../../hooks/useIsActive';
import { useServices } from '../../hooks/useServices';
import { useSettingsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

/** The interval between the two vibrations of an exhale. A shorter one is felt as one vibration. */
const SECOND_VIBRATION_DELAY_MS = 200;

/** Announces the start of each phase. If enabled, an inhale vibrates once and an exhale twice. */
export function usePhaseCues(phase: BreathingPhase): void {
  const { accessibility } = useServices();
  const isVibrating = useSettingsStore(({ settings }) => settings.isBreathingVibrationEnabled);
  const playImpact = useHaptics();
  const isActive = useIsActive();

  const announcePhase = useEffectEvent(() => {
    if (isActive) accessibility.announceMessage(translate(`breathing.phase.${phase}`));
  });
  const playVibration = useEffectEvent(() => {
    if (isActive && isVibrating) playImpact('medium');
  });

  useEffect(() => {
    announcePhase();
    playVibration();
    if (phase === 'inhale') return;
    const timeoutId = setTimeout(() => playVibration(), SECOND_VIBRATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [phase]);
}
