import type { Audio } from '../../src/services/audio';

export interface FakeAudio extends Audio {
  playbacks: { assetId: number; isLooping: boolean; isStopped: boolean }[];
}

export function createFakeAudio(): FakeAudio {
  const playbacks: FakeAudio['playbacks'] = [];
  return {
    playbacks,
    playSound(assetId, options) {
      const playback = { assetId, isLooping: options?.isLooping ?? false, isStopped: false };
      playbacks.push(playback);
      return () => void (playback.isStopped = true);
    },
  };
}
