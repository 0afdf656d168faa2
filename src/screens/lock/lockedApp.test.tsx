import { act, screen } from '@testing-library/react-native';

import { failReads } from '../../../dev/fakes/simulateFailures';
import { ABOUT_ME, seedAboutMe } from '../../../dev/seeds/seedConsultation';
import { SAMPLE_PIN, seedDamagedLock, seedLockReset } from '../../../dev/seeds/seedLock';
import { seedSafetyPlan } from '../../../dev/seeds/seedSafetyPlan';
import {
  enterPin,
  getMountedText,
  queryLockHeading,
  renderLockedApp,
  visitBackground,
} from '../../../test/lock';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';
import { STARTUP_TIMEOUT_MS } from '../../stores/sessionStore';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const MISSION_FIELD = 'O que você está fazendo?';
const FULL_LOCK = { isEmergencyDataOpen: false };

const seedNickname = ({ repositories }) => repositories.settings.writeFields({ nickname: 'Iara' });

async function renderUnlockedApp(setup = {}, fields = {}) {
  const app = await renderLockedApp(setup, fields);
  await enterPin(SAMPLE_PIN);
  return app;
}

describe('at launch', () => {
  it('mounts nothing of Home', async () => {
    await renderLockedApp({ setUp: seedNickname });

    expect(queryLockHeading()).toBeOnTheScreen();
    expect(getMountedText()).not.toContain('Iara');
  });

  it('opens Home with the PIN', async () => {
    await renderUnlockedApp({ setUp: seedNickname });

    expect(getMountedText()).toContain('Iara');
  });

  it.each([
    ['SOS', /Inspire/],
    ['Não consigo falar', /Não me toque/],
    [/Linha de apoio em crise/, /Ligar para 188/],
  ])('opens %s in one tap', async (buttonName, expectedText) => {
    await renderLockedApp({}, FULL_LOCK);

    await pressControl(buttonName);

    expect(getMountedText()).toMatch(expectedText);
  });

  it('stays locked after Back', async () => {
    await renderLockedApp({ route: { name: 'Settings' } });

    await pressControl('Voltar');

    expect(queryLockHeading()).toBeOnTheScreen();
  });

  it('shows the lock for a reminder tap', async () => {
    const { services } = await renderLockedApp();

    act(() => services.reminders.emitOpen());
    await advanceTime();

    expect(queryLockHeading()).toBeOnTheScreen();
    expect(getMountedText()).not.toContain('Missão');
  });
});

describe('an unreadable PIN', () => {
  const setUp = failReads(/appLock/);

  it('keeps Home closed after a failed read', async () => {
    await renderLockedApp({ setUp });

    expect(screen.getByText(/para saber se existe um PIN/)).toBeOnTheScreen();
    expect(getMountedText()).not.toContain('Olá');
  });

  it('asks for the PIN after a successful retry', async () => {
    const { services } = await renderLockedApp({ setUp });
    services.storage.failingReadKeys = null;

    await pressControl('Tentar de novo');

    expect(queryLockHeading()).toBeOnTheScreen();
  });

  it('keeps Home closed while the read is pending', async () => {
    await renderLockedApp({
      setUp({ services: { storage } }) {
        const { getItem } = storage;
        storage.getItem = (key) => (/appLock/.test(key) ? new Promise(() => {}) : getItem(key));
      },
    });

    await advanceTime(STARTUP_TIMEOUT_MS);

    expect(screen.getByText(/verificando se existe um PIN/)).toBeOnTheScreen();
    expect(getMountedText()).not.toContain('Olá');
  });

  it('offers the wait for a damaged record', async () => {
    await renderApp({ setUp: seedDamagedLock });

    await pressControl('Remover o bloqueio');
    await pressControl('Começar');

    expect(screen.getByText(/será removido em 14 de janeiro/)).toBeOnTheScreen();
    expect(getMountedText()).not.toContain('Olá');
  });
});

describe('after five wrong PINs', () => {
  beforeEach(async () => {
    await renderLockedApp({}, { failures: { count: 4, lastAt: '2027-01-01T00:00:00.000Z' } });
    await enterPin('0000');
  });

  it('replaces the keypad with the time of the next attempt', () => {
    expect(screen.getByText(/tentar de novo às 9:43/)).toBeOnTheScreen();
    expect(queryLockHeading()).toBeNull();
  });

  it('shows the keypad again after the delay', async () => {
    await advanceTime(MINUTE_MS);

    expect(queryLockHeading()).toBeOnTheScreen();
  });
});

describe('in the background', () => {
  it('hides the screen before the app returns', async () => {
    const { services } = await renderUnlockedApp();

    act(() => services.lifecycle.setForeground(false));

    expect(screen.queryByText('Olá.')).toBeNull();
    expect(screen.getByText('Olá.', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('stays unlocked within the timeout, as after a picker or a call', async () => {
    const { services } = await renderUnlockedApp();

    await visitBackground(services, MINUTE_MS - 1000);

    expect(screen.getByText('Olá.')).toBeVisible();
  });

  it('unmounts the covered screens and the other tabs after the timeout', async () => {
    const { services } = await renderUnlockedApp({ setUp: seedNickname });
    await pressControl('Diário', 'tab');
    await pressControl(/Questionários/);

    await visitBackground(services, MINUTE_MS);

    expect(getMountedText()).not.toMatch(/Iara|Questionários|PHQ/);
  });

  it('keeps a draft across the lock', async () => {
    const { services } = await renderUnlockedApp({ route: { name: 'CustomMission' } });
    await fillField(MISSION_FIELD, 'Regar as plantas');
    await visitBackground(services, MINUTE_MS);

    await enterPin(SAMPLE_PIN);

    expect(screen.getByLabelText(MISSION_FIELD)).toHaveDisplayValue('Regar as plantas');
  });
});

describe('"Esqueci o PIN"', () => {
  it('shows the end of the wait on the lock screen', async () => {
    await renderLockedApp();

    await pressControl('Esqueci o PIN');
    await pressControl('Começar');

    expect(screen.getByText(/será removido em 14 de janeiro, às 9:42/)).toBeOnTheScreen();
  });

  it('removes the lock when the wait ends, keeps the data and says when', async () => {
    await renderLockedApp({
      setUp: (context) => Promise.all([seedNickname(context), seedLockReset(context, 71)]),
    });

    await advanceTime(HOUR_MS);

    expect(screen.getByText(/foi removido em 11 de janeiro, às 10:41/)).toBeOnTheScreen();
    expect(screen.getByText('Olá, Iara.')).toBeOnTheScreen();
  });

  it('keeps the removal in the lock settings after the notice on Home is closed', async () => {
    const { services } = await renderLockedApp({ setUp: (context) => seedLockReset(context, 73) });
    await pressControl('Fechar aviso');
    screen.unmount();

    await renderApp({ services, route: { name: 'LockSettings' } });

    expect(screen.getAllByText(/foi removido/, { includeHiddenElements: true })).toHaveLength(1);
  });
});

describe('an open route', () => {
  async function seedUserData(context) {
    await seedSafetyPlan(context);
    await context.repositories.communicationCards.saveRecord({ id: 'own', text: 'Moro na Lapa' });
    await context.repositories.galleryPhotos.saveRecord({ id: 'photo' });
  }
  const EMERGENCY_CASES = [
    ['Crisis', {}, /Mari/],
    ['FavoritePerson', undefined, /Mari/],
    ['CardDisplay', { cardId: 'callPerson' }, /Mari/],
    ['SafetyPlan', undefined, /Perco a fala/],
    ['Cards', undefined, /Lapa/],
  ];

  it.each(EMERGENCY_CASES)('%s shows emergency data by default', async (name, params, text) => {
    await renderLockedApp({ route: { name, params }, setUp: seedUserData });

    expect(getMountedText()).toMatch(text);
  });

  it.each(EMERGENCY_CASES)('%s hides emergency data on request', async (name, params, text) => {
    await renderLockedApp({ route: { name, params }, setUp: seedUserData }, FULL_LOCK);

    expect(getMountedText()).not.toMatch(text);
  });

  it('displays an own card by default', async () => {
    await renderLockedApp({ route: { name: 'Cards' }, setUp: seedUserData });

    await pressControl(/^(?!Editar).*Moro na Lapa/);

    expect(screen.getByRole('button', { name: 'Sim' })).toBeOnTheScreen();
  });

  it('hides the own photos', async () => {
    await renderLockedApp({ route: { name: 'CuteAnimals' }, setUp: seedUserData });

    expect(getMountedText()).not.toMatch(/Sua foto/);
  });

  it('returns to the own photos after the PIN', async () => {
    await renderLockedApp({ route: { name: 'CuteAnimals' }, setUp: seedUserData });

    await pressControl('Desbloquear');
    await enterPin(SAMPLE_PIN);

    expect(screen.getByLabelText(/Sua foto 1/)).toBeOnTheScreen();
  });
});

describe.each([true, false])(
  'a card answer, with isEmergencyDataOpen %s,',
  (isEmergencyDataOpen) => {
    async function typeAnswerBeforeLock() {
      const { services } = await renderUnlockedApp({}, { isEmergencyDataOpen });
      await pressControl('Não consigo falar');
      await pressControl(/Não me toque/);
      await pressControl('Escrever');
      await fillField('Sua resposta', 'Moro na Lapa');
      await pressControl('Mostrar');
      await visitBackground(services, MINUTE_MS);
    }

    it('leaves the display when the app locks', async () => {
      await typeAnswerBeforeLock();

      expect(getMountedText()).not.toContain('Lapa');
    });

    it('is not restored in the field while the app is locked', async () => {
      await typeAnswerBeforeLock();

      await pressControl('Escrever');

      expect(screen.getByLabelText('Sua resposta')).toHaveDisplayValue('');
    });
  },
);

it('removes an answer from Sobre mim when the app locks', async () => {
  const { services } = await renderUnlockedApp({ setUp: seedAboutMe(ABOUT_ME) });
  await pressControl('Não consigo falar');
  await pressControl(/^Sobre mim/);
  await pressControl('Escrever');
  await fillField('Sua resposta', 'Moro na Lapa');
  await pressControl('Mostrar');

  await visitBackground(services, MINUTE_MS);

  expect(getMountedText()).not.toContain('Lapa');
});

describe('Crisis', () => {
  const route = { name: 'Crisis', params: { reason: 'answer' } };

  it('hides why it opened while the app is locked', async () => {
    await renderLockedApp({ route });

    expect(screen.getByRole('button', { name: 'Ligar para 188' })).toBeOnTheScreen();
    expect(getMountedText()).not.toContain('questionário');
  });

  it('does not announce why it opened while the app is locked', async () => {
    const { services } = await renderLockedApp({ route });

    expect(services.accessibility.announcements.join()).not.toContain('questionário');
  });
});

describe('the safety plan', () => {
  const setup = { route: { name: 'SafetyPlan' }, setUp: seedSafetyPlan };

  it('shows the general items while its own items are locked', async () => {
    await renderLockedApp(setup, FULL_LOCK);

    expect(screen.getByText('Ideias gerais')).toBeOnTheScreen();
    expect(screen.getByText('Seu plano e seus contatos só aparecem com o PIN.')).toBeOnTheScreen();
  });

  it('shows its own items after the PIN', async () => {
    await renderLockedApp(setup, FULL_LOCK);

    await pressControl('Desbloquear');
    await enterPin(SAMPLE_PIN);

    expect(screen.getByText(/Perco a fala/)).toBeOnTheScreen();
  });

  it('shows the general items when every read fails', async () => {
    await renderApp({ ...setup, setUp: failReads(/./) });

    expect(screen.getByText('Ideias gerais')).toBeOnTheScreen();
  });

  it('opens from SOS without the PIN when it is empty', async () => {
    await renderLockedApp({ tab: 'Sos' });
    await advanceTime(10_000);
    await pressControl('Ver outras opções');

    await pressControl(/Meu plano de segurança/);

    expect(screen.getByText('Ideias gerais')).toBeOnTheScreen();
  });
});

it.each(['SafetyPlan', 'Cards', 'CuteAnimals'])(
  '%s offers one retry and names no PIN when every read fails',
  async (name) => {
    await renderApp({ route: { name }, setUp: failReads(/./) });

    expect(screen.getByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
    expect(screen.queryByText(/com o PIN/)).toBeNull();
  },
);

it('removes the PIN with delete all', async () => {
  const { repositories } = await renderUnlockedApp({ route: { name: 'DeleteAll' } });

  await pressControl('Apagar tudo');
  await pressControl('Sim, apagar tudo');

  expect(screen.getByRole('button', { name: 'Começar' })).toBeOnTheScreen();
  expect(await repositories.appLock.hasValue()).toBe(false);
});
