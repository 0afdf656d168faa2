import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { advanceFrames, FRAME_MS, renderProfiledApp } from '../../../test/renderProfiledApp';

const route = { name: 'Breathing' };

const ORB_SIZE = 320;

const MOTION_SETUPS = {
  'full motion': () => undefined,
  'the phone reducing motion': ({ services }) => services.accessibility.setReducedMotion(true),
  'the motion switch off': ({ repositories }) =>
    repositories.settings.writeFields({ isMotionEnabled: false }),
};

function getOrbScale(orb = screen.getByTestId('breathing-orb')) {
  return getAnimatedStyle(orb).transform[0].scale;
}

/** Returns the scale of an orb that eases from 0.72 to 1 in 4 s and back in 6 s. */
function getExpectedScale(elapsedMs) {
  const cycleMs = elapsedMs % 10_000;
  const fullness = cycleMs < 4000 ? cycleMs / 4000 : (10_000 - cycleMs) / 6000;
  return 0.72 + 0.14 * (1 - Math.cos(Math.PI * fullness));
}

/** Asserts that each frame of the next `durationMs` is on the expected curve and near the last. */
async function expectEvenFrames(startMs, durationMs) {
  const orb = screen.getByTestId('breathing-orb');
  const scales = [];
  await advanceFrames(durationMs, () => scales.push(getOrbScale(orb)));

  const errors = scales.map((scale, index) =>
    Math.abs(scale - getExpectedScale(startMs + (index + 1) * FRAME_MS)),
  );
  const steps = scales.slice(1).map((scale, index) => Math.abs(scale - scales[index]));
  expect(Math.max(...errors) * ORB_SIZE).toBeLessThan(1.5);
  expect(Math.max(...steps) * ORB_SIZE).toBeLessThan(1);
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
  it.each([
    [0, 'Inspire', 4],
    [3999, 'Inspire', 1],
    [4000, 'Solte o ar', 6],
    [9999, 'Solte o ar', 1],
    [10_000, 'Inspire', 4],
  ])('at %i ms shows "%s" and %i', async (elapsedMs, phaseText, remainingSeconds) => {
    await renderApp({ route, setUp });

    await advanceTime(elapsedMs);

    expectPhase(phaseText, remainingSeconds);
  });

  it.each([
    [0, 'Solte o ar', 3],
    [3000, 'Inspire', 4],
    [7000, 'Solte o ar', 6],
  ])(
    '%i ms after 67 s in the background shows "%s" and %i',
    async (elapsedMs, phaseText, remainingSeconds) => {
      const { services } = await renderApp({ route, setUp });
      await simulateBackground(services, 67_000);

      await advanceTime(elapsedMs);

      expectPhase(phaseText, remainingSeconds);
    },
  );
});

describe('the orb', () => {
  it('grows for 4 s and shrinks for 6 s without a jump in any frame', async () => {
    await renderApp({ route });

    await expectEvenFrames(0, 11_000);
  });

  it.each([
    ['the same phase', 1500],
    ['the other phase', 25_000],
    ['the same phase of a later cycle', 31_000],
  ])('moves evenly after a return from the background in %s', async (_name, backgroundMs) => {
    const { services } = await renderApp({ route });
    await advanceFrames(480);

    await simulateBackground(services, backgroundMs);

    await expectEvenFrames(480 + backgroundMs, 5000);
  });

  it('moves evenly after a return from another screen', async () => {
    const { services } = await renderApp({ tab: 'Sos' });
    const startMs = services.clock.getNow().getTime();
    await pressControl(/CVV 188/);
    await advanceTime(11_000);

    await pressControl('Voltar');

    await expectEvenFrames(services.clock.getNow().getTime() - startMs, 5000);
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
    ['once on the inhale', 3984, { isBreathingVibrationEnabled: true }, 1],
    ['twice more on the exhale', 4500, { isBreathingVibrationEnabled: true }, 3],
    ['never by default', 4500, {}, 0],
    [
      'never with vibration off',
      4500,
      { isBreathingVibrationEnabled: true, isVibrationEnabled: false },
      0,
    ],
  ])('vibrates %s', async (_name, elapsedMs, settings, expectedCount) => {
    const { services } = await renderApp({
      route,
      setUp: ({ repositories }) => repositories.settings.writeFields(settings),
    });

    await advanceFrames(elapsedMs);

    expect(services.haptics.impacts).toHaveLength(expectedCount);
  });

  it('announces no phase behind another screen', async () => {
    const { services } = await renderApp({ tab: 'Sos' });

    await pressControl(/CVV 188/);
    await advanceTime(5000);

    expect(services.accessibility.announcements).not.toContain('Solte o ar');
  });
});

describe('the display', () => {
  it('stays awake during breathing', async () => {
    const { services } = await renderApp({ route });

    expect(services.keepAwake.activeTags.size).toBe(1);
  });

  it('can sleep after breathing stops', async () => {
    const { services } = await renderApp({ route });

    await pressControl('Parar');

    expect(services.keepAwake.activeTags.size).toBe(0);
  });

  it('can sleep in the background', async () => {
    const { services } = await renderApp({ route });

    act(() => services.lifecycle.setForeground(false));

    expect(services.keepAwake.activeTags.size).toBe(0);
  });

  it('stays awake again after a return from the background', async () => {
    const { services } = await renderApp({ route });

    await simulateBackground(services, 1000);

    expect(services.keepAwake.activeTags.size).toBe(1);
  });
});
