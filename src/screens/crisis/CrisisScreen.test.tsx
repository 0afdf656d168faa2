import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/renderApp';

const CRISIS_BUTTON = 'Linha de apoio em crise, CVV 188';
const route = { name: 'Crisis', params: {} };

afterEach(() => jest.restoreAllMocks());

it('opens from the header without dialling', async () => {
  const { services } = await renderApp();

  await pressControl(CRISIS_BUTTON);

  expect(screen.getByRole('button', { name: 'Ligar para 188' })).toBeOnTheScreen();
  expect(services.dialer.requests).toEqual([]);
});

it.each([
  ['Ligar para 188', { kind: 'call', target: '188' }],
  [/^Ligar para 192/, { kind: 'call', target: '192' }],
  [/^Prefiro escrever/, { kind: 'webPage', target: 'https://cvv.org.br/chat/' }],
])('handles %s', async (buttonName, expectedRequest) => {
  const { services } = await renderApp({ route });

  await pressControl(buttonName);

  expect(services.dialer.requests).toEqual([expectedRequest]);
});

it.each(['Ligar para 188', /^Ligar para 192/, /^Prefiro escrever/, 'Agora não', 'Respirar'])(
  'ignores the second tap of a double tap that lands on %s',
  async (buttonName) => {
    const { services, user } = await renderApp();
    await user.press(screen.getByRole('button', { name: CRISIS_BUTTON }));

    await pressControl(buttonName);

    expect(services.dialer.requests).toEqual([]);
    expect(screen.getByRole('button', { name: 'Ligar para 188' })).toBeOnTheScreen();
  },
);

it('dials again while the system leaves the first request pending', async () => {
  const { services } = await renderApp({ route });
  services.dialer.openCall = jest.fn(() => new Promise(() => undefined));

  await pressControl('Ligar para 188');
  await pressControl('Ligar para 188');

  expect(services.dialer.openCall).toHaveBeenCalledTimes(2);
});

it('leaves 188 on screen when the dialer rejects', async () => {
  const { services } = await renderApp({ route });
  services.dialer.isFailing = true;

  await pressControl('Ligar para 188');

  expect(
    screen.getByText('A ligação não começou. Para ligar, abra o app de telefone e disque 188.'),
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

  await pressControl('Ligar para 188');

  expect(services.dialer.requests).toHaveLength(1);
});

it('returns to the previous screen on "Agora não", also after breathing', async () => {
  await renderApp({ route });
  await pressControl('Respirar');
  await pressControl(CRISIS_BUTTON);

  await pressControl('Agora não');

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

    await pressControl(CRISIS_BUTTON);
    await pressControl('Ligar para 188');

    expect(services.dialer.requests).toEqual([{ kind: 'call', target: '188' }]);
  });
});
