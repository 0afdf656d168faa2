import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createDeviceAudio } from './audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const ASSET_ID = 7;
let deviceAudio;
let player;

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

function emitStatus(status) {
  player.addListener.mock.calls[0][1](status);
}

beforeEach(() => {
  deviceAudio = createDeviceAudio();
  player = {
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(),
  };
  createAudioPlayer.mockReset().mockReturnValue(player);
  setAudioModeAsync.mockReset().mockResolvedValue(undefined);
});

describe('deviceAudio', () => {
  it('obeys the iOS silent switch, and plays in vibrate mode on Android', () => {
    deviceAudio.playSound(ASSET_ID);

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: { ios: false, android: true }[Platform.OS],
      interruptionMode: 'mixWithOthers',
      shouldPlayInBackground: false,
    });
  });

  it('does not play before the audio mode is set', () => {
    deviceAudio.playSound(ASSET_ID);

    expect(player.play).not.toHaveBeenCalled();
  });

  it('plays after the audio mode is set', async () => {
    deviceAudio.playSound(ASSET_ID);
    await flushPromises();

    expect(createAudioPlayer).toHaveBeenCalledWith(ASSET_ID, expect.anything());
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it('sets the audio mode once', async () => {
    deviceAudio.playSound(ASSET_ID);
    await flushPromises();
    deviceAudio.playSound(ASSET_ID);

    expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
  });

  it('plays nothing when the audio mode is rejected', async () => {
    setAudioModeAsync.mockRejectedValue(new Error('Audio session is unavailable'));

    deviceAudio.playSound(ASSET_ID);
    await flushPromises();

    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  it('plays nothing when stopped before the audio mode is set', async () => {
    deviceAudio.playSound(ASSET_ID)();
    await flushPromises();

    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  it.each([
    [false, false, 0],
    [false, true, 1],
    [true, true, 0],
  ])(
    'with isLooping %s and didJustFinish %s releases the player %i times',
    async (isLooping, didJustFinish, expectedCount) => {
      deviceAudio.playSound(ASSET_ID, { isLooping });
      await flushPromises();

      emitStatus({ didJustFinish });

      expect(player.loop).toBe(isLooping);
      expect(player.release).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('does not release a finished player again when it is stopped', async () => {
    const stopPlayback = deviceAudio.playSound(ASSET_ID);
    await flushPromises();
    emitStatus({ didJustFinish: true });

    stopPlayback();

    expect(player.release).toHaveBeenCalledTimes(1);
  });

  it('pauses and releases a looping player when it is stopped', async () => {
    const stopPlayback = deviceAudio.playSound(ASSET_ID, { isLooping: true });
    await flushPromises();

    stopPlayback();

    expect(player.pause).toHaveBeenCalledTimes(1);
    expect(player.release).toHaveBeenCalledTimes(1);
  });

  it('releases a player that fails to start', async () => {
    player.play.mockImplementation(() => {
      throw new Error('Audio session is unavailable');
    });

    deviceAudio.playSound(ASSET_ID);
    await flushPromises();

    expect(player.release).toHaveBeenCalledTimes(1);
  });
});
