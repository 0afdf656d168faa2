import { useEffect, useRef, useState } from 'react';

import { FARM_ANIMALS, FARM_BIRDSONG_SOUND, type FarmAnimalId } from '../../constants/farm';
import { useIsActive } from '../../hooks/useIsActive';
import { useServices } from '../../hooks/useServices';
import { useSettingsStore } from '../../hooks/useStores';
import type { Unsubscribe } from '../../services/subscription';

interface FarmSounds {
  isSoundEnabled: boolean;
  isBirdsongOn: boolean;
  setIsBirdsongOn(isOn: boolean): void;
  /** Stops the previous call before it plays this one, so that rapid taps never overlap sounds. */
  playCall(animalId: FarmAnimalId): void;
}

/** Every sound stops when the screen is hidden or sound is disabled, and only a tap starts one. */
export function useFarmSounds(): FarmSounds {
  const { audio } = useServices();
  const isSoundEnabled = useSettingsStore(({ settings }) => settings.isSoundEnabled);
  const canPlay = useIsActive() && isSoundEnabled;
  const [isBirdsongOn, setIsBirdsongOn] = useState(false);
  const stopCall = useRef<Unsubscribe>(null);
  if (isBirdsongOn && !canPlay) setIsBirdsongOn(false);

  useEffect(() => {
    if (isBirdsongOn) return audio.playSound(FARM_BIRDSONG_SOUND, { isLooping: true });
  }, [audio, isBirdsongOn]);

  useEffect(() => () => stopCall.current?.(), [canPlay]);

  function playCall(animalId: FarmAnimalId): void {
    stopCall.current?.();
    if (canPlay) stopCall.current = audio.playSound(FARM_ANIMALS[animalId].sound);
  }

  return { isSoundEnabled, isBirdsongOn, setIsBirdsongOn, playCall };
}
