import { screen } from '@testing-library/react-native';

import { seedFavoritePerson } from '../../../dev/seeds/seedFavoritePerson';
import { SAMPLE_PLAN } from '../../../dev/seeds/seedSafetyPlan';
import { pressControl, renderApp } from '../../../test/renderApp';
import { designTokens } from '../../constants/designTokens';
import { contact } from '../../i18n/ptBR/contact';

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
  [/^Chat do CVV/, { kind: 'webPage', target: 'https://cvv.org.br/chat/' }],
])('handles %s', async (buttonName, expectedRequest) => {
  const { services } = await renderApp({ route });

  await pressControl(buttonName);

  expect(services.dialer.requests).toEqual([expectedRequest]);
});

it.each(['Ligar para 188', /^Ligar para 192/, /^Chat do CVV/, 'Agora não', 'Respirar'])(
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

it('lists 188 first, then the message, the plan and the cards', async () => {
  await renderApp({ route, setUp: seedFavoritePerson });

  const names = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

  expect(names.slice(2, 6).map((name) => name.split('.')[0])).toEqual([
    'Ligar para 188',
    'Escrever para Mari Costa',
    'Meu plano de segurança',
    'Mostrar um cartão',
  ]);
});

it.each([
  [/^Ligar para 192/, /disque 192\.$/],
  [/^Chat do CVV/, /^O chat não abriu/],
  [/^Ligar para Mari/, /disque \(11\) 91234-5678\.$/],
])('states what to do when %s does not open', async (buttonName, expectedNotice) => {
  const { services } = await renderApp({ route, setUp: seedFavoritePerson });
  services.dialer.isFailing = true;

  await pressControl(buttonName);

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});

it('offers alternatives on the return from the chat', async () => {
  await renderApp({ route });

  await pressControl(/^Chat do CVV/);

  expect(screen.getByText(/^Se o chat estava fechado/)).toBeOnTheScreen();
});

it('reaches the suicide card', async () => {
  await renderApp({ route });

  await pressControl(/^Mostrar um cartão/);
  await pressControl(/^Estou pensando em suicídio/);

  expect(screen.getByText(/Por favor, fique comigo/)).toBeOnTheScreen();
});

it.each([
  ['light', {}],
  ['dark', { isDark: true }],
])('keeps the %s scheme when the header reopens it from breathing', async (scheme, params) => {
  await renderApp({ route: { name: 'Crisis', params } });

  await pressControl('Respirar');
  await pressControl(CRISIS_BUTTON);

  expect(screen.getByText('Sem precisar falar')).toHaveStyle({ color: designTokens[scheme].text });
});

describe('the contact', () => {
  const message = contact.message.support;

  it.each([
    ['Enviar pelo WhatsApp', 'whatsApp'],
    ['Enviar por SMS', 'sms'],
  ])('receives the ready message through %s', async (buttonName, kind) => {
    const { services } = await renderApp({ route, setUp: seedFavoritePerson });

    await pressControl(/^Escrever para Mari Costa/);
    await pressControl(buttonName);

    expect(services.dialer.requests).toEqual([{ kind, target: '+5511912345678', message }]);
  });

  it('is called in one tap', async () => {
    const { services } = await renderApp({ route, setUp: seedFavoritePerson });

    await pressControl(/^Ligar para Mari Costa/);

    expect(services.dialer.requests).toEqual([{ kind: 'call', target: '+5511912345678' }]);
  });

  it("is the plan's first person to ask when there is no favourite person", async () => {
    await renderApp({
      route,
      setUp: ({ repositories }) => repositories.safetyPlan.updateValue(() => SAMPLE_PLAN),
    });

    expect(screen.getByRole('button', { name: /^Escrever para Rafa/ })).toBeOnTheScreen();
  });

  it('is anyone in the share sheet when nobody is set', async () => {
    const { services } = await renderApp({ route });
    const shareText = jest.spyOn(services.textSharing, 'shareText');

    await pressControl(/^Escrever para alguém/);
    await pressControl('WhatsApp ou outro app');

    expect(shareText.mock.calls).toEqual([[message]]);
    expect(screen.queryByRole('button', { name: 'Enviar por SMS' })).toBeNull();
  });

  it.each([
    ['fails', () => Promise.reject(new Error('Simulated read failure'))],
    ['never settles', () => new Promise(() => undefined)],
  ])('leaves the crisis line usable when its read %s', async (_description, readItem) => {
    const { services } = await renderApp();
    services.storage.getItem = readItem;

    await pressControl(CRISIS_BUTTON);
    await pressControl('Ligar para 188');

    expect(services.dialer.requests).toEqual([{ kind: 'call', target: '188' }]);
  });
});

describe('the error screen', () => {
  function throwError() {
    throw new Error('Simulated failure');
  }

  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

  describe.each([
    [
      'a screen',
      {
        route: { name: 'Breathing' },
        setUp: ({ services }) => (services.keepAwake.keepScreenAwake = throwError),
      },
    ],
    ['the tab navigator', { setUp: ({ services }) => (services.reminders.onOpen = throwError) }],
    [
      'the root navigator',
      { setUp: ({ services }) => (services.screenPrivacy.coverAppSwitcher = throwError) },
    ],
  ])('when %s throws', (_source, setup) => {
    it('is shown', async () => {
      await renderApp(setup);

      expect(screen.getByText('Esta tela não abriu.')).toBeOnTheScreen();
    });

    it('reaches the crisis line', async () => {
      const { services } = await renderApp(setup);

      await pressControl(CRISIS_BUTTON);
      await pressControl('Ligar para 188');

      expect(services.dialer.requests).toEqual([{ kind: 'call', target: '188' }]);
    });
  });

  it.each([
    [/^Meu plano de segurança/, 'Ideias gerais'],
    [/^Mostrar um cartão/, 'Não me toque'],
  ])('opens %s when the tab navigator throws', async (buttonName, expectedText) => {
    await renderApp({ setUp: ({ services }) => (services.reminders.onOpen = throwError) });

    await pressControl(CRISIS_BUTTON);
    await pressControl(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is not covered by the splash screen', async () => {
    const hideSplash = jest.fn();

    await renderApp({
      setUp({ services }) {
        services.screenPrivacy.coverAppSwitcher = throwError;
        services.launchScreen.hideSplash = hideSplash;
      },
    });

    expect(hideSplash).toHaveBeenCalledTimes(1);
  });

  it('offers the favourite person without a navigator', async () => {
    await renderApp({
      setUp(context) {
        context.services.screenPrivacy.coverAppSwitcher = throwError;
        return seedFavoritePerson(context);
      },
    });

    await pressControl(CRISIS_BUTTON);

    expect(screen.getByRole('button', { name: /^Escrever para Mari/ })).toBeOnTheScreen();
  });
});
