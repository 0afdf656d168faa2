import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { Unsubscribe } from './subscription';

export interface Audio {
  /** Starts the bundled sound `assetId`. The returned function stops it for good. */
  play(assetId: number, options?: { isLooping: boolean }): Unsubscribe;
}

export const deviceAudio: Audio = {
  play(assetId, options) {
    void setAudioModeAsync({ interruptionMode: 'mixWithOthers', shouldPlayInBackground: false });
    const player = createAudioPlayer(assetId);
    player.loop = options?.isLooping ?? false;
    player.play();
    return () => {
      player.pause();
      player.release();
    };
  },
};
