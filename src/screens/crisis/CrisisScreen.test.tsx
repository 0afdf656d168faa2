import { screen } from '@testing-library/react-native';

import { advanceTime, press, renderApp } from '../../../test/renderApp';
import { DOUBLE_TAP_MS } from '../../hooks/useTapGuard';

const CRISIS_BUTTON = 'Linha de apoio em crise, CVV 188';
const route = { name: 'Crisis', params: {} };

afterEach(() => jest.restoreAllMocks());

it('opens from the header without dialling', async () => {
  const { services } = await renderApp();

  await press(CRISIS_BUTTON);

  expect(screen.getByRole('button', { name: 'Ligar para 188' })).toBeOnTheScreen();
  expect(services.dialer.requests).toEqual([]);
});

it.each([
  ['Ligar para 188', { kind: 'call', target: '188' }],
  [/^Ligar para 192/, { kind: 'call', target: '192' }],
  [/^Prefiro escrever/, { kind: 'webPage', target: 'https://cvv.org.br/chat/' }],
])('handles %s', async (buttonName, expectedRequest) => {
  const { services } = await renderApp({ route });

  await press(buttonName);

  expect(services.dialer.requests).toEqual([expectedRequest]);
});

describe('when the app opened it', () => {
  const routeWithReason = { name: 'Crisis', params: { reason: 'answer' } };

  it.each(['Ligar para 188', /^Ligar para 192/, /^Prefiro escrever/, 'Agora não', 'Respirar'])(
    'ignores the second tap of a double tap on %s',
    async (buttonName) => {
      const { services } = await renderApp({ route: routeWithReason });

      await press(buttonName);

      expect(services.dialer.requests).toEqual([]);
      expect(screen.getByRole('button', { name: 'Ligar para 188' })).toBeOnTheScreen();
    },
  );

  it('dials on a later tap', async () => {
    const { services } = await renderApp({ route: routeWithReason });
    await advanceTime(DOUBLE_TAP_MS);

    await press('Ligar para 188');

    expect(services.dialer.requests).toEqual([{ kind: 'call', target: '188' }]);
  });
});

it('leaves 188 on screen when the dialer rejects', async () => {
  const { services } = await renderApp({ route });
  services.dialer.isFailing = true;

  await press('Ligar para 188');

  expect(
    screen.getByText('O telefone não abriu. Abra o app de telefone e disque 188.'),
  ).toBeOnTheScreen();
});

it('dials with no storage and no network', async () => {
  const { services } = await renderApp({
    route,
    setUp({ services }) {
      services.storage.failingReadKeys = /./;
      services.network.setOnline(false);
    },
  });

  await press('Ligar para 188');

  expect(services.dialer.requests).toHaveLength(1);
});

it('returns to the previous screen on "Agora não", also after breathing', async () => {
  await renderApp({ route });
  await press('Respirar');
  await press(CRISIS_BUTTON);

  await press('Agora não');

  expect(screen.getByText('Olá.')).toBeOnTheScreen();
});

describe('the error screen', () => {
  function throwError() {
    throw new Error('Simulated failure');
  }

  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

  it.each([
    [
      'a screen',
      {
        route: { name: 'Breathing' },
        setUp: ({ services }) => (services.keepAwake.activate = throwError),
      },
    ],
    ['the navigator', { setUp: ({ services }) => (services.reminders.onOpen = throwError) }],
  ])('reaches the crisis line when %s throws', async (_source, setup) => {
    const { services } = await renderApp(setup);
    expect(screen.getByText('Esta tela não abriu.')).toBeOnTheScreen();

    await press(CRISIS_BUTTON);
    await press('Ligar para 188');

    expect(services.dialer.requests).toEqual([{ kind: 'call', target: '188' }]);
  });
});
