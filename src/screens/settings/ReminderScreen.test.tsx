import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';

const route = { name: 'Reminder' };
const SWITCH_NAME = 'Lembrete da missão';
const reminderTime = { hour: 20, minute: 30 };

function seedEnabledReminder({ repositories }) {
  return repositories.settings.writeFields({ isReminderEnabled: true, reminderTime });
}

async function returnToForeground({ lifecycle }) {
  act(() => lifecycle.setForeground(false));
  act(() => lifecycle.setForeground(true));
  await advanceTime();
}

it('is off by default and asks for no permission', async () => {
  const { services } = await renderApp({ route });

  expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  expect(services.reminders).toMatchObject({ scheduled: null, permissionRequestCount: 0 });
});

it('asks for permission on enabling and schedules neutral text', async () => {
  const { services } = await renderApp({ route });

  await pressControl(SWITCH_NAME, 'switch');

  expect(services.reminders.permissionRequestCount).toBe(1);
  expect(services.reminders.scheduled).toMatchObject({
    time: { hour: 9, minute: 0 },
    text: { title: 'Ao Lado', body: 'Este é o seu lembrete diário.' },
  });
});

it('schedules the chosen time', async () => {
  const { services } = await renderApp({ route, setUp: seedEnabledReminder });

  await pressControl('Tarde', 'radio');
  await pressControl('Diminuir a hora');
  await pressControl('Aumentar os minutos');

  expect(screen.getByText('Todo dia, por volta das 13:05')).toBeOnTheScreen();
  expect(services.reminders.scheduled.time).toEqual({ hour: 13, minute: 5 });
});

it('cancels the reminder on disabling', async () => {
  const { services } = await renderApp({ route, setUp: seedEnabledReminder });

  await pressControl(SWITCH_NAME, 'switch');

  expect(services.reminders.scheduled).toBeNull();
});

it('schedules nothing when the setting cannot be stored', async () => {
  const { services } = await renderApp({ route });
  services.storage.isFull = true;

  await pressControl(SWITCH_NAME, 'switch');

  expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
  expect(services.reminders.scheduled).toBeNull();
});

describe('a denied permission', () => {
  async function denyPermission() {
    const { services } = await renderApp({ route });
    services.reminders.isPermissionGranted = false;
    await pressControl(SWITCH_NAME, 'switch');
    return services;
  }

  it('leaves the reminder off and leads to the system settings', async () => {
    const services = await denyPermission();
    await returnToForeground(services);

    await pressControl('Abrir os ajustes do celular');

    expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
    expect(services.dialer.requests).toEqual([{ kind: 'settings' }]);
  });

  it('is reported', async () => {
    await denyPermission();

    expect(screen.getByText(/não permitiu as notificações/)).toBeOnTheScreen();
  });

  it('is no longer reported once it is granted', async () => {
    const services = await denyPermission();

    services.reminders.isPermissionGranted = true;
    await returnToForeground(services);

    expect(screen.queryByText(/não permitiu as notificações/)).toBeNull();
  });
});

describe('a restored reminder that lacks permission', () => {
  async function openFromSettings() {
    const { services } = await renderApp({
      route: { name: 'Settings' },
      setUp(context) {
        context.services.reminders.isPermissionGranted = false;
        return seedEnabledReminder(context);
      },
    });
    await pressControl(/Ligado, mas não vai aparecer/);
    return services;
  }

  it('is reported without a permission prompt', async () => {
    const services = await openFromSettings();

    expect(services.reminders.permissionRequestCount).toBe(0);
  });

  it('is scheduled when the user grants the permission', async () => {
    const services = await openFromSettings();
    services.reminders.isPermissionGranted = true;

    await pressControl('Permitir notificações');

    expect(services.reminders.scheduled.time).toEqual(reminderTime);
  });
});

it('reports a failed schedule and retries it', async () => {
  const { services } = await renderApp({ route });
  services.reminders.isFailing = true;
  await pressControl(SWITCH_NAME, 'switch');

  services.reminders.isFailing = false;
  await pressControl('Tentar de novo');

  expect(services.reminders.scheduled).not.toBeNull();
  expect(screen.queryByText(/não conseguiu atualizar/)).toBeNull();
});

it('schedules again on each return to the foreground', async () => {
  const { services } = await renderApp({ setUp: seedEnabledReminder });
  services.reminders.scheduled = null;

  await returnToForeground(services);

  expect(services.reminders.scheduled.time).toEqual(reminderTime);
});

it('keeps the scheduled reminder when the settings cannot be read', async () => {
  const { services } = await renderApp({ setUp: seedEnabledReminder });
  screen.unmount();
  services.storage.failingReadKeys = /settings/;

  await renderApp({ services });

  expect(services.reminders.scheduled.time).toEqual(reminderTime);
});

describe('a tap on the reminder', () => {
  it('opens the mission in a running app', async () => {
    const { services } = await renderApp();

    act(() => services.reminders.emitOpen());
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Missão de hoje' })).toBeOnTheScreen();
  });

  it('opens the mission when it launches the app', async () => {
    await renderApp({ setUp: ({ services }) => services.reminders.emitOpen() });

    expect(screen.getByRole('heading', { name: 'Missão de hoje' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Voltar' })).toBeOnTheScreen();
  });
});
