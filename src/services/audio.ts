import { createAudioPlayer, setAudioModeAsync, type AudioMode, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { logError } from '../domain/common/logError';
import type { Unsubscribe } from './subscription';

const AUDIO_MODE: Partial<AudioMode> = {
  // The iOS silent switch mutes the sounds. On Android, false would also mute them in vibrate
  // mode, so there they follow the media volume.
  playsInSilentMode: Platform.OS === 'android',
  interruptionMode: 'mixWithOthers',
  shouldPlayInBackground: false,
};

export interface Audio {
  /** Starts the bundled sound `assetId`. The returned function stops and releases it. */
  playSound(assetId: number, options?: { isLooping: boolean }): Unsubscribe;
}

export function createDeviceAudio(): Audio {
  // Android also changes the speakerphone when the mode is set, so that happens only once.
  let isModeSet = false;

  function playSound(assetId: number, { isLooping } = { isLooping: false }): Unsubscribe {
    let isStopped = false;
    let player: AudioPlayer | undefined;

    // A player that is only paused can resume when the app returns to the foreground.
    function stopPlayback(): void {
      if (isStopped) return;
      isStopped = true;
      player?.pause();
      player?.remove();
      player?.release();
    }

    async function startPlayback(): Promise<void> {
      if (!isModeSet) await setAudioModeAsync(AUDIO_MODE);
      isModeSet = true;
      if (isStopped) return;
      // By default iOS deactivates the session 100 ms after a pause, which can cut the next sound.
      player = createAudioPlayer(assetId, { keepAudioSessionActive: true });
      player.loop = isLooping;
      player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
        if (didJustFinish && !isLooping) stopPlayback();
      });
      player.play();
    }

    // Without `AUDIO_MODE` a sound could ignore silent mode, so any failure plays nothing.
    startPlayback().catch((error: unknown) => {
      logError('Playing a sound', error);
      stopPlayback();
    });
    return stopPlayback;
  }

  return { playSound };
}
