import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { advanceFrames, renderProfiledApp } from '../../../test/renderProfiledApp';
import { CompanionFigure } from '../../components/companion/artwork/CompanionFigure';

const route = { name: 'Ball' };
const BOUNCE = 'Quicar a bola';
const FLIGHT_MAX_MS = 5000;

function renderBall(settings = {}) {
  return renderApp({
    route,
    setUp: ({ repositories }) => repositories.settings.writeFields(settings),
  });
}

function getBallHeight() {
  return -getAnimatedStyle(screen.getByTestId('ball')).transform[1].translateY;
}

function getGaze() {
  return screen.UNSAFE_getAllByType(CompanionFigure.type).at(-1).props.gaze;
}

describe('the ball', () => {
  it('is still until a tap', async () => {
    const { services } = await renderBall();

    await advanceTime(3000);

    expect(getBallHeight()).toBeCloseTo(0);
    expect(services.haptics.impacts).toEqual([]);
  });

  it('rises on a tap, watched by the companion, with no impact yet', async () => {
    const { services } = await renderBall();

    await pressControl(BOUNCE);

    expect(getBallHeight()).toBeGreaterThan(200);
    expect(getGaze()).toBe('up');
    expect(services.haptics.impacts).toEqual([]);
  });

  it('rests, watched by the companion, after a light impact for each landing', async () => {
    const { services } = await renderBall();

    await pressControl(BOUNCE);
    await advanceTime(FLIGHT_MAX_MS);

    expect(getBallHeight()).toBeCloseTo(0);
    expect(getGaze()).toBe('right');
    expect(services.haptics.impacts).toEqual(Array(6).fill('light'));
  });

  it('does not vibrate with the vibration switch off', async () => {
    const { services } = await renderBall({ isVibrationEnabled: false });

    await pressControl(BOUNCE);
    await advanceTime(FLIGHT_MAX_MS);

    expect(services.haptics.impacts).toEqual([]);
  });

  it.each([
    ['blur', () => pressControl(/CVV 188/)],
    ['background', ({ lifecycle }) => act(() => lifecycle.setForeground(false))],
  ])('does not vibrate after %s', async (_name, hideScreen) => {
    const { services } = await renderBall();
    await pressControl(BOUNCE);

    await hideScreen(services);
    await advanceTime(FLIGHT_MAX_MS);

    expect(services.haptics.impacts).toEqual([]);
  });

  it('stays raised and still after a tap under reduced motion', async () => {
    await renderBall({ isMotionEnabled: false });
    const heights = new Set();

    await pressControl('Subir a bola');
    await advanceFrames(1000, () => heights.add(getBallHeight()));

    expect(heights.size).toBe(1);
    expect(getBallHeight()).toBeGreaterThan(200);
  });

  it('returns to the lawn on the second tap under reduced motion', async () => {
    await renderBall({ isMotionEnabled: false });
    await pressControl('Subir a bola');

    await pressControl('Descer a bola');

    expect(getBallHeight()).toBeCloseTo(0);
  });

  it('moves on every frame, with a React commit only when the gaze changes', async () => {
    const { onCommit } = await renderProfiledApp({ route });
    const heights = new Set();

    fireEvent.press(screen.getByRole('button', { name: BOUNCE }));
    await advanceFrames(FLIGHT_MAX_MS, () => heights.add(getBallHeight()));

    expect(heights.size).toBeGreaterThan(200);
    expect(onCommit).toHaveBeenCalledTimes(4);
  });
});
