import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';

// Jest gives every asset the same id.
jest.mock('../../../assets/sounds/birdsong.mp3', () => 'birdsong');
jest.mock('../../../assets/sounds/cow.mp3', () => 'cow');
jest.mock('../../../assets/sounds/duck.mp3', () => 'duck');
jest.mock('../../../assets/sounds/hen.mp3', () => 'hen');
jest.mock('../../../assets/sounds/horse.mp3', () => 'horse');
jest.mock('../../../assets/sounds/pig.mp3', () => 'pig');
jest.mock('../../../assets/sounds/sheep.mp3', () => 'sheep');

const BIRDSONG = 'Canto de pássaros';
const HIDDEN = { includeHiddenElements: true };

function renderFarm(settings = {}) {
  return renderApp({
    route: { name: 'Farm' },
    setUp: ({ repositories }) => repositories.settings.writeFields(settings),
  });
}

function getPlayingIds({ audio }) {
  return audio.playbacks.filter(({ isStopped }) => !isStopped).map(({ assetId }) => assetId);
}

async function renderFarmWithSounds() {
  const { services } = await renderFarm();
  await pressControl(BIRDSONG, 'switch');
  await pressControl('Vaca');
  expect(getPlayingIds(services)).toEqual(['birdsong', 'cow']);
  return services;
}

function getCowScale() {
  return getAnimatedStyle(screen.getByTestId('farm-cow', HIDDEN)).transform[1].scale;
}

describe('the farm', () => {
  it('plays nothing before a tap', async () => {
    const { services } = await renderFarm();

    await advanceTime(10_000);

    expect(services.audio.playbacks).toEqual([]);
  });

  it.each([
    ['Cavalo', 'horse', 'O cavalo relincha.'],
    ['Vaca', 'cow', 'A vaca muge.'],
    ['Ovelha', 'sheep', 'A ovelha bale.'],
    ['Porco', 'pig', 'O porco ronca.'],
    ['Galinha', 'hen', 'A galinha cacareja.'],
    ['Pato', 'duck', 'O pato grasna.'],
  ])('plays and captions the call of %s', async (name, assetId, caption) => {
    const { services } = await renderFarm();

    await pressControl(name);

    expect(services.audio.playbacks).toEqual([{ assetId, isLooping: false, isStopped: false }]);
    expect(screen.getByText(caption)).toBeOnTheScreen();
  });

  it('plays one call at a time', async () => {
    const services = await renderFarmWithSounds();

    await pressControl('Pato');

    expect(getPlayingIds(services)).toEqual(['birdsong', 'duck']);
  });

  it('loops the birdsong until its switch is turned off', async () => {
    const { services } = await renderFarm();

    await pressControl(BIRDSONG, 'switch');
    await pressControl(BIRDSONG, 'switch');

    expect(services.audio.playbacks).toEqual([
      { assetId: 'birdsong', isLooping: true, isStopped: true },
    ]);
  });

  it('moves a tapped animal', async () => {
    await renderFarm();

    await pressControl('Vaca');

    expect(getCowScale()).toBeGreaterThan(1.05);
  });

  it('returns a tapped animal to its size', async () => {
    await renderFarm();

    await pressControl('Vaca');
    await advanceTime(1000);

    expect(getCowScale()).toBeCloseTo(1);
  });

  it('mirrors a tapped animal without animation under reduced motion', async () => {
    await renderFarm({ isMotionEnabled: false });

    await pressControl('Vaca');

    expect(getCowScale()).toBe(1);
    expect(screen.getByTestId('farm-cow-direction', HIDDEN)).toHaveStyle({
      transform: [{ scaleX: -1 }],
    });
  });
});

describe('the end of playback', () => {
  it('follows Back', async () => {
    const services = await renderFarmWithSounds();

    await pressControl('Voltar');

    expect(getPlayingIds(services)).toEqual([]);
  });

  it('follows the sound switch', async () => {
    const services = await renderFarmWithSounds();

    await pressControl('Som', 'switch');

    expect(getPlayingIds(services)).toEqual([]);
    expect(screen.getByRole('switch', { name: 'Som' })).not.toBeChecked();
  });

  it('follows blur', async () => {
    const services = await renderFarmWithSounds();

    await pressControl(/CVV 188/);

    expect(getPlayingIds(services)).toEqual([]);
  });

  it('lasts after the return from another screen', async () => {
    const services = await renderFarmWithSounds();
    await pressControl(/CVV 188/);

    await pressControl('Voltar');

    expect(getPlayingIds(services)).toEqual([]);
    expect(screen.getByRole('switch', { name: BIRDSONG })).not.toBeChecked();
  });

  it('follows the background', async () => {
    const services = await renderFarmWithSounds();

    act(() => services.lifecycle.setForeground(false));

    expect(getPlayingIds(services)).toEqual([]);
  });

  it('lasts after the return from the background', async () => {
    const services = await renderFarmWithSounds();
    act(() => services.lifecycle.setForeground(false));

    act(() => services.lifecycle.setForeground(true));
    await advanceTime(5000);

    expect(getPlayingIds(services)).toEqual([]);
    expect(screen.getByRole('switch', { name: BIRDSONG })).not.toBeChecked();
  });
});

describe('with the sound switch off', () => {
  it('shows a notice, and responds to a tap with text', async () => {
    const { services } = await renderFarm({ isSoundEnabled: false });

    await pressControl('Vaca');

    expect(screen.getByText('O som do app está desligado.')).toBeOnTheScreen();
    expect(services.audio.playbacks).toEqual([]);
    expect(services.accessibility.announcements).toContain('A vaca muge.');
  });

  it('enables sound on request, and still waits for a tap', async () => {
    const { services, repositories } = await renderFarm({ isSoundEnabled: false });

    await pressControl('Som', 'switch');

    expect(await repositories.settings.readFields()).toMatchObject({ isSoundEnabled: true });
    expect(services.audio.playbacks).toEqual([]);
  });

  it('reports when the setting could not be saved', async () => {
    const { services } = await renderFarm({ isSoundEnabled: false });
    services.storage.isFull = true;

    await pressControl('Som', 'switch');

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
  });
});
