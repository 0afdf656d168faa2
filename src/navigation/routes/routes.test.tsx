import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '../../../dev/scenarios';
import { createResult } from '../../../dev/seeds/sampleDiary';
import { queryLockHeading, renderLockedApp } from '../../../test/lock';
import { pressControl, renderApp } from '../../../test/renderApp';
import { stackRoutes } from '.';
import { firstRunRoutes } from './firstRunRoutes';
import { tabRoutes } from './tabRoutes';

/** For the routes that take params and that no scenario opens directly. */
const PARAMS_BY_NAME = { ScreenerResult: { screener: createResult(0, 'GAD7', '0000000') } };

function createRoute(name) {
  const scenario = SCENARIOS.find(({ route }) => route?.name === name);
  return scenario?.route ?? { name, params: PARAMS_BY_NAME[name] ?? {} };
}

const ROUTE_SETUPS = [
  ...Object.keys(tabRoutes).map((tab) => [tab, { tab }]),
  ...Object.keys(firstRunRoutes).map((name) => [
    name,
    { isFirstRun: true, route: createRoute(name) },
  ]),
  ...Object.keys(stackRoutes).map((name) => [name, { route: createRoute(name) }]),
];

/** Opens a route, and checks that it shows its own screen and not the error boundary. */
async function renderRoute(setup) {
  await renderApp(setup);
  expect(screen.queryByText('Esta tela não abriu.')).toBeNull();
}

it.each(ROUTE_SETUPS)('opens Crisis from the header of %s', async (_name, setup) => {
  await renderRoute(setup);

  await pressControl('Linha de apoio em crise, CVV 188');

  expect(screen.getByRole('button', { name: 'Ligar para 188' })).toBeOnTheScreen();
});

describe('while the app is locked', () => {
  const PUBLIC_NAMES = [
    'Ball',
    'Breathing',
    'Cards',
    'Crisis',
    'CuteAnimals',
    'Farm',
    'SafetyPlan',
    'Sos',
  ];
  const EMERGENCY_NAMES = ['AboutMeCard', 'FavoritePerson'];
  const isOpenByDefault = (name) => [...PUBLIC_NAMES, ...EMERGENCY_NAMES].includes(name);
  const fixedLevelSetups = ROUTE_SETUPS.filter(([name]) => name !== 'CardDisplay');

  it.each(fixedLevelSetups.filter(([name]) => !isOpenByDefault(name)))(
    'shows only the lock on %s',
    async (_name, setup) => {
      await renderLockedApp(setup);

      expect(queryLockHeading()).toBeOnTheScreen();
      expect(screen.getAllByRole('heading')).toHaveLength(2);
      expect(screen.getByRole('heading', { name: 'Ao Lado' })).toBeOnTheScreen();
    },
  );

  it.each(
    fixedLevelSetups
      .filter(([name]) => isOpenByDefault(name))
      .flatMap(([name, setup]) => [
        [name, true, false, setup],
        [name, false, EMERGENCY_NAMES.includes(name), setup],
      ]),
  )(
    '%s with isEmergencyDataOpen %s shows the lock: %s',
    async (_name, isEmergencyDataOpen, isLocked, setup) => {
      await renderLockedApp(setup, { isEmergencyDataOpen });

      expect(queryLockHeading() !== null).toBe(isLocked);
    },
  );

  it.each([
    [{ cardId: 'quiet' }, false, false],
    [{ text: 'Texto', isOwnCard: true }, true, false],
    [{ text: 'Texto', isOwnCard: true }, false, true],
    [{ text: 'Texto' }, true, true],
  ])(
    'CardDisplay of %j with isEmergencyDataOpen %s shows the lock: %s',
    async (params, isEmergencyDataOpen, isLocked) => {
      await renderLockedApp({ route: { name: 'CardDisplay', params } }, { isEmergencyDataOpen });

      expect(queryLockHeading() !== null).toBe(isLocked);
    },
  );
});
