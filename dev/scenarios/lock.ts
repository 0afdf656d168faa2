import { THEME_IDS } from '../../src/schemas/content';
import { FAKE_START_TIME } from '../fakes/fakeClock';
import { failReads } from '../fakes/simulateFailures';
import type { AppContext } from '../prepareApp';
import { createResult } from '../seeds/sampleDiary';
import { SAMPLE_PIN, seedDamagedLock, seedLock, seedLockReset } from '../seeds/seedLock';
import type { Scenario, ScenarioStep } from './scenario';

function enterPin(pin: string): ScenarioStep[] {
  return [...pin, 'OK'].map((press) => ({ press }));
}

function seedReset(elapsedHours: number): (context: AppContext) => Promise<void> {
  return async (context) => {
    await seedLock(context);
    await seedLockReset(context, elapsedHours);
  };
}

const seedFullLock = (context: AppContext): Promise<void> =>
  seedLock(context, { isEmergencyDataOpen: false, isBiometricsEnabled: true });
const route = { name: 'LockSettings' } as const;

export const lockScenarios: Scenario[] = [
  { name: 'lock', setUp: seedLock, steps: [{ press: '2' }, { press: '5' }] },
  { name: 'lock-wrong-pin', setUp: seedFullLock, steps: enterPin('1397') },
  {
    name: 'lock-delayed',
    setUp: (context) =>
      seedLock(context, {
        failures: { count: 6, lastAt: new Date(FAKE_START_TIME).toISOString() },
      }),
  },
  { name: 'lock-forgotten', setUp: seedLock, steps: [{ press: 'Esqueci o PIN' }] },
  { name: 'lock-waiting', setUp: seedReset(1) },
  { name: 'lock-removed', setUp: seedReset(73) },
  { name: 'lock-damaged', setUp: seedDamagedLock },
  { name: 'lock-read-failed', setUp: failReads(/appLock/) },
  { name: 'lock-photos', route: { name: 'CuteAnimals' }, setUp: seedLock },
  { name: 'lock-crisis', route: { name: 'Crisis', params: {} }, setUp: seedFullLock },
  { name: 'lock-introduction', route },
  { name: 'lock-new-pin', route, steps: [{ press: 'Criar PIN' }] },
  { name: 'lock-challenge', route, setUp: seedLock, steps: enterPin(SAMPLE_PIN) },
  {
    name: 'lock-options',
    route,
    steps: [{ press: 'Criar PIN' }, ...enterPin(SAMPLE_PIN), ...enterPin(SAMPLE_PIN)],
  },
  {
    name: 'lock-offer',
    route: { name: 'ScreenerResult', params: { screener: createResult(0, 'GAD7', '1111111') } },
  },
  { name: 'lock-plan', route: { name: 'SafetyPlan' }, setUp: seedFullLock },
  { name: 'lock-cards', route: { name: 'Cards' }, setUp: seedFullLock },
  {
    name: 'lock-hidden-situations',
    route: { name: 'Topic', params: { tag: 'rumination' } },
    setUp: ({ repositories }) => repositories.hiddenThemeIds.updateValue(() => [...THEME_IDS]),
  },
  {
    name: 'lock-visible-themes',
    route: { name: 'VisibleThemes' },
    setUp: ({ repositories }) => repositories.hiddenThemeIds.updateValue(() => ['work']),
  },
];
