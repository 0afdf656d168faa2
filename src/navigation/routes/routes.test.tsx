import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '../../../dev/scenarios';
import { createResult } from '../../../dev/seeds/sampleDiary';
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

it.each([
  ...Object.keys(tabRoutes).map((tab) => [tab, { tab }]),
  ...Object.keys(firstRunRoutes).map((name) => [
    name,
    { isFirstRun: true, route: createRoute(name) },
  ]),
  ...Object.keys(stackRoutes).map((name) => [name, { route: createRoute(name) }]),
])('opens Crisis from the header of %s', async (_name, setup) => {
  await renderApp(setup);
  expect(screen.queryByText('Esta tela não abriu.')).toBeNull();

  await pressControl('Linha de apoio em crise, CVV 188');

  expect(screen.getByRole('button', { name: 'Ligar para 188' })).toBeOnTheScreen();
});
