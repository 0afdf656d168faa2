import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { advanceFrames, renderProfiledApp } from '../../../test/renderProfiledApp';

const route = { name: 'Breathing' };

const MOTION_SETUPS = {
  'full motion': () => undefined,
  'the phone reducing motion': ({ services }) => services.accessibility.setReducedMotion(true),
  'the motion switch off': ({ repositories }) =>
    repositories.settings.writeFields({ isMotionEnabled: false }),
};

function getOrbScale() {
  return getAnimatedStyle(screen.getByTestId('breathing-orb')).transform[0].scale;
}

function expectPhase(phaseText, remainingSeconds) {
  expect(screen.getByText(phaseText)).toBeOnTheScreen();
  expect(screen.getByText(String(remainingSeconds))).toBeOnTheScreen();
}

/** No timer fires in the background: only the clock moves. */
async function simulateBackground({ lifecycle, clock }, durationMs) {
  act(() => lifecycle.setForeground(false));
  clock.setNow(new Date(clock.getNow().getTime() + durationMs));
  act(() => lifecycle.setForeground(true));
  await advanceTime();
}

describe.each(Object.entries(MOTION_SETUPS))('breathing with %s', (_name, setUp) => {
  it('inhales for 4 s and exhales for 6 s', async () => {
    await renderApp({ route, setUp });

    expectPhase('Inspire', 4);
    await advanceTime(3999);
    expectPhase('Inspire', 1);
    await advanceTime(1);
    expectPhase('Solte o ar', 6);
    await advanceTime(5999);
    expectPhase('Solte o ar', 1);
    await advanceTime(1);
    expectPhase('Inspire', 4);
  });

  it('follows the clock after a return from the background', async () => {
    const { services } = await renderApp({ route, setUp });

    await simulateBackground(services, 67_000);

    expectPhase('Solte o ar', 3);
    await advanceTime(3000);
    expectPhase('Inspire', 4);
    await advanceTime(4000);
    expectPhase('Solte o ar', 6);
  });
});

describe('the orb', () => {
  it('grows on the inhale and shrinks on the exhale', async () => {
    await renderApp({ route });
    const emptyScale = getOrbScale();

    await advanceTime(4000);
    expect(emptyScale).toBeLessThan(0.8);
    expect(getOrbScale()).toBeCloseTo(1);

    await advanceTime(6000);
    expect(getOrbScale()).toBeCloseTo(emptyScale);
  });

  it('is full when the app returns at the start of an exhale', async () => {
    const { services } = await renderApp({ route });

    await simulateBackground(services, 24_000);
    await advanceFrames(50);

    expect(getOrbScale()).toBeCloseTo(1);
  });

  it.each(['the phone reducing motion', 'the motion switch off'])(
    'is still with %s',
    async (name) => {
      await renderApp({ route, setUp: MOTION_SETUPS[name] });
      const scales = new Set();

      for (let seconds = 0; seconds < 10; seconds++) {
        await advanceTime(1000);
        scales.add(getOrbScale());
      }

      expect(scales.size).toBe(1);
    },
  );

  it('moves on every frame with one React commit a second', async () => {
    const { onCommit } = await renderProfiledApp({ tab: 'Sos' });
    const scales = new Set();

    await advanceFrames(5000, () => scales.add(getOrbScale()));

    expect(scales.size).toBeGreaterThan(250);
    expect(onCommit).toHaveBeenCalledTimes(5);
  });
});

describe('phase cues', () => {
  it('announces each phase', async () => {
    const { services } = await renderApp({ route });

    await advanceTime(4000);
    await advanceTime(6000);

    expect(services.accessibility.announcements).toEqual(['Inspire', 'Solte o ar', 'Inspire']);
  });

  it.each([
    [{}, []],
    [{ isBreathingVibrationEnabled: true }, ['medium', 'light']],
    [{ isBreathingVibrationEnabled: true, isVibrationEnabled: false }, []],
  ])('with the settings %j plays the impacts %j', async (settings, expectedImpacts) => {
    const { services } = await renderApp({
      route,
      setUp: ({ repositories }) => repositories.settings.writeFields(settings),
    });

    await advanceTime(4000);

    expect(services.haptics.impacts).toEqual(expectedImpacts);
  });

  it('announces no phase behind another screen', async () => {
    const { services } = await renderApp({ tab: 'Sos' });

    await pressControl(/CVV 188/);
    await advanceTime(5000);

    expect(services.accessibility.announcements).not.toContain('Solte o ar');
  });
});

describe('the display', () => {
  it('stays awake until breathing stops', async () => {
    const { services } = await renderApp({ route });
    expect(services.keepAwake.activeTags.size).toBe(1);

    await pressControl('Parar');

    expect(services.keepAwake.activeTags.size).toBe(0);
  });

  it('stays awake again after a return from the background', async () => {
    const { services } = await renderApp({ route });

    act(() => services.lifecycle.setForeground(false));
    expect(services.keepAwake.activeTags.size).toBe(0);
    act(() => services.lifecycle.setForeground(true));

    expect(services.keepAwake.activeTags.size).toBe(1);
  });
});
