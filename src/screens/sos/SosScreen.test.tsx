import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { FARM_ANIMALS } from '../../constants/farm';
import { sosRoutes } from '../../navigation/routes/sosRoutes';

const SKIP = 'Ver outras opções';
const CARDS = /^Não consigo falar agora\. Mostre/;

async function openOptions() {
  await advanceTime(10_000);
  await pressControl(SKIP);
}

afterEach(() => jest.restoreAllMocks());

describe('the breathing step', () => {
  it('states in advance when it can be skipped', async () => {
    await renderApp({ tab: 'Sos' });

    expect(screen.getByText('Há outras opções depois de 10 segundos.')).toBeOnTheScreen();
  });

  it('cannot be skipped before one cycle', async () => {
    const { user } = await renderApp({ tab: 'Sos' });

    await advanceTime(9500);
    await user.press(screen.getByRole('button', { name: SKIP }));

    expect(screen.getByRole('button', { name: SKIP })).toBeDisabled();
    expect(screen.queryByText(/Passo 2 de 2/)).toBeNull();
  });

  it('can be skipped after one cycle', async () => {
    await renderApp({ tab: 'Sos' });

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: SKIP })).toBeEnabled();
  });

  it('does not advance by itself', async () => {
    await renderApp({ tab: 'Sos' });

    await advanceTime(40_000);

    expect(screen.getByText(/Passo 1 de 2/)).toBeOnTheScreen();
  });

  it.each([
    [9000, true],
    [10_000, false],
  ])(
    'after %i ms and a tap on another tab, has a skip button with disabled %s',
    async (breathingMs, disabled) => {
      await renderApp({ tab: 'Sos' });
      await advanceTime(breathingMs);

      await pressControl('Praticar', 'tab');
      await pressControl('SOS', 'tab');

      expect(screen.getByRole('button', { name: SKIP, disabled })).toBeOnTheScreen();
    },
  );

  it('can be skipped on time when the clock moves back', async () => {
    const { services } = await renderApp({ tab: 'Sos' });

    services.clock.setNow('2027-01-11T08:00:00-03:00');
    await advanceTime(11_000);

    expect(screen.getByRole('button', { name: SKIP })).toBeEnabled();
  });

  it('opens the cards at once', async () => {
    await renderApp({ tab: 'Sos' });

    await pressControl(CARDS);

    expect(screen.queryByText(/Passo 1 de 2/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Voltar' })).toBeOnTheScreen();
  });

  it('keeps its time while Crisis is open', async () => {
    await renderApp({ tab: 'Sos' });

    await pressControl(/CVV 188/);
    await advanceTime(10_000);
    await pressControl('Voltar');

    expect(screen.getByRole('button', { name: SKIP })).toBeEnabled();
  });
});

describe('the options step', () => {
  it.each([/^Fazenda/, /^Bola/, /^Animais fofos/, /^Pessoa favorita/, CARDS, /CVV 188/])(
    'remains after a return from %s',
    async (name) => {
      await renderApp({ tab: 'Sos' });
      await openOptions();

      await pressControl(name);
      await pressControl('Voltar');

      expect(screen.getByText(/Passo 2 de 2/)).toBeOnTheScreen();
    },
  );

  it('restarts at the first second of breathing after another tab', async () => {
    await renderApp({ tab: 'Sos' });
    await openOptions();

    await pressControl('Praticar', 'tab');
    await advanceTime(5000);
    await pressControl('SOS', 'tab');

    expect(screen.getByText('Inspire')).toBeOnTheScreen();
    expect(screen.getByText('4')).toBeOnTheScreen();
  });

  it.each([
    [5000, false],
    [10 * 60_000, true],
  ])(
    'after %i ms on another tab, has a skip button with disabled %s',
    async (absenceMs, disabled) => {
      await renderApp({ tab: 'Sos' });
      await openOptions();

      await pressControl('Praticar', 'tab');
      await advanceTime(absenceMs);
      await pressControl('SOS', 'tab');

      expect(screen.getByRole('button', { name: SKIP, disabled })).toBeOnTheScreen();
    },
  );

  it('stays unlocked after eleven minutes in the farm and a tap on another tab', async () => {
    await renderApp({ tab: 'Sos' });
    await openOptions();
    await pressControl(/^Fazenda/);
    await advanceTime(11 * 60_000);
    await pressControl('Voltar');

    await pressControl('Praticar', 'tab');
    await pressControl('SOS', 'tab');

    expect(screen.getByRole('button', { name: SKIP })).toBeEnabled();
  });

  it('offers breathing again, which can be skipped at once', async () => {
    await renderApp({ tab: 'Sos' });
    await openOptions();

    await pressControl('Respirar de novo');

    expect(screen.getByText('Inspire')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SKIP })).toBeEnabled();
  });

  it('ignores the second tap of a double tap on the skip button', async () => {
    const { user } = await renderApp({ tab: 'Sos' });
    await advanceTime(10_000);

    await user.press(screen.getByRole('button', { name: SKIP }));
    await user.press(screen.getByRole('button', { name: 'Respirar de novo' }));

    expect(screen.getByText(/Passo 2 de 2/)).toBeOnTheScreen();
  });

  it('states on the farm tile that sound is off', async () => {
    await renderApp({
      tab: 'Sos',
      setUp: ({ repositories }) => repositories.settings.writeFields({ isSoundEnabled: false }),
    });
    await openOptions();

    expect(screen.getByRole('button', { name: 'Fazenda. Som desligado' })).toBeOnTheScreen();
  });
});

it('makes every SOS route dark', () => {
  const headers = Object.values(sosRoutes).map((route) => route.getHeader(undefined));

  expect(headers).toMatchObject([{ isDark: true }, { isDark: true }, { isDark: true }]);
});

describe('with every network call failing', () => {
  let services;
  let fetchSpy;

  beforeEach(async () => {
    const rejectCall = () => Promise.reject(new TypeError('Network request failed'));
    fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(rejectCall);
    ({ services } = await renderApp({
      setUp({ services: { network, friendsApi } }) {
        network.setOnline(false);
        for (const [name, member] of Object.entries(friendsApi)) {
          if (typeof member === 'function') friendsApi[name] = rejectCall;
        }
      },
    }));
    await pressControl('SOS', 'tab');
  });

  afterEach(() => expect(fetchSpy).not.toHaveBeenCalled());

  it('runs breathing', () => {
    expect(screen.getByText('Inspire')).toBeOnTheScreen();
  });

  it('runs the farm', async () => {
    await openOptions();

    await pressControl(/^Fazenda/);
    await pressControl('Vaca');

    expect(services.audio.playbacks).toMatchObject([{ assetId: FARM_ANIMALS.cow.sound }]);
  });

  it('runs the ball', async () => {
    await openOptions();

    await pressControl(/^Bola/);
    await pressControl('Quicar a bola');
    await advanceTime(1500);

    expect(services.haptics.impacts).toContain('light');
  });

  it('runs the animals', async () => {
    await openOptions();

    await pressControl(/^Animais fofos/);
    await pressControl('Próxima');

    expect(screen.getByRole('img', { name: /bicho-preguiça/ })).toBeOnTheScreen();
  });
});
