import { screen } from '@testing-library/react-native';

import { SAMPLE_PIN } from '../../../dev/seeds/seedLock';
import { enterPin, queryLockHeading, renderLockedApp } from '../../../test/lock';
import { pressControl, renderApp } from '../../../test/renderApp';

const route = { name: 'LockSettings' } as const;

async function restartApp(services) {
  screen.unmount();
  await renderApp({ services });
}

async function createPin(pin = SAMPLE_PIN, repeatedPin = pin) {
  await pressControl(/Criar PIN|Trocar o PIN/);
  await enterPin(pin);
  await enterPin(repeatedPin);
}

async function openOptions() {
  const app = await renderLockedApp({ route });
  await enterPin(SAMPLE_PIN);
  await enterPin(SAMPLE_PIN);
  return app;
}

describe('without a PIN', () => {
  it('creates one from Ajustes, with biometrics off and the emergency data open', async () => {
    const { repositories } = await renderApp({ route: { name: 'Settings' } });
    await pressControl(/Bloqueio com PIN/);

    await createPin();

    expect(screen.getByText('O bloqueio está ligado.')).toBeOnTheScreen();
    expect(await repositories.appLock.readValue()).toMatchObject({
      isBiometricsEnabled: false,
      isEmergencyDataOpen: true,
    });
  });

  it('stores the choice to lock the emergency data', async () => {
    const { repositories } = await renderApp({ route });
    await pressControl('Apoio sem PIN', 'switch');

    await createPin();

    expect((await repositories.appLock.readValue()).isEmergencyDataOpen).toBe(false);
  });

  it('stores nothing when the two entries differ', async () => {
    const { repositories } = await renderApp({ route });

    await createPin('2580', '2581');

    expect(screen.getByText(/Os dois PINs são diferentes/)).toBeOnTheScreen();
    expect(await repositories.appLock.hasValue()).toBe(false);
  });

  it('refuses three digits', async () => {
    await renderApp({ route });
    await pressControl('Criar PIN');

    await enterPin('258');

    expect(screen.getByText('O PIN tem pelo menos 4 números.')).toBeOnTheScreen();
  });

  it('refuses a ninth digit', async () => {
    await renderApp({ route });
    await pressControl('Criar PIN');

    for (const digit of '123456789') await pressControl(digit);

    expect(screen.getByText('O PIN tem no máximo 8 números.')).toBeOnTheScreen();
  });

  it('reports a failed write instead of an active lock', async () => {
    const { services } = await renderApp({ route });
    services.storage.isFull = true;

    await createPin();

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.queryByText('O bloqueio está ligado.')).toBeNull();
  });
});

describe('with a PIN', () => {
  it('shows no control that changes the lock after a wrong PIN', async () => {
    await renderLockedApp({ route });
    await enterPin(SAMPLE_PIN);

    await enterPin('0000');

    expect(screen.getByText(/O PIN não está certo/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Trocar o PIN|Remover o PIN/ })).toBeNull();
  });

  it('opens with a changed PIN after a restart', async () => {
    const { services } = await openOptions();
    await createPin('13579');
    await restartApp(services);

    await enterPin('13579');

    expect(screen.getByText('Olá.')).toBeOnTheScreen();
  });

  it('opens without a removed PIN after a restart', async () => {
    const { services } = await openOptions();
    await pressControl('Remover o PIN');
    await pressControl('Remover');

    await restartApp(services);

    expect(screen.getByText('Olá.')).toBeOnTheScreen();
  });

  it('locks at once on request', async () => {
    await openOptions();

    await pressControl('Bloquear agora');

    expect(queryLockHeading()).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Início' })).toBeSelected();
  });

  it('stores the chosen timeout', async () => {
    const { repositories } = await openOptions();

    await pressControl('5 minutos', 'radio');

    expect((await repositories.appLock.readValue()).timeoutSeconds).toBe(300);
  });

  it('unlocks with biometrics once they are on', async () => {
    await openOptions();
    await pressControl('Digital ou rosto', 'switch');
    await pressControl('Bloquear agora');

    await pressControl('Usar digital ou rosto');

    expect(screen.getByText('Olá.')).toBeOnTheScreen();
  });

  it('leaves biometrics off on a phone that has none', async () => {
    const { services } = await openOptions();
    services.biometrics.isAvailable = false;

    await pressControl('Digital ou rosto', 'switch');

    expect(screen.getByText(/não tem digital nem rosto/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Digital ou rosto' })).not.toBeChecked();
  });
});
