import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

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
  it('plays only after the audio mode is set', async () => {
    deviceAudio.playSound(ASSET_ID);

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: false,
      interruptionMode: 'mixWithOthers',
      shouldPlayInBackground: false,
    });
    expect(player.play).not.toHaveBeenCalled();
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

  it('releases a finished player once, even when it is stopped later', async () => {
    const stopPlayback = deviceAudio.playSound(ASSET_ID);
    await flushPromises();

    emitStatus({ didJustFinish: false });
    expect(player.release).not.toHaveBeenCalled();
    emitStatus({ didJustFinish: true });
    expect(player.release).toHaveBeenCalledTimes(1);
    stopPlayback();

    expect(player.release).toHaveBeenCalledTimes(1);
  });

  it('keeps a looping player until it is stopped', async () => {
    const stopPlayback = deviceAudio.playSound(ASSET_ID, { isLooping: true });
    await flushPromises();

    emitStatus({ didJustFinish: true });
    expect(player.loop).toBe(true);
    expect(player.release).not.toHaveBeenCalled();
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
