import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { advanceTime, pressControl } from '../../test/renderApp';
import { renderWithDeviceServices } from '../../test/renderWithDeviceServices';
import { deviceReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const SWITCH_NAME = 'Lembrete da missão';
const DENIED_NOTICE = /^O celular não permitiu as notificações/;
const TAP_RESPONSE = { actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' };

let phone;

function renderWithReminders(setup = { route: { name: 'Reminder' } }) {
  return renderWithDeviceServices({ reminders: deviceReminders }, setup);
}

const pressSwitch = () => pressControl(SWITCH_NAME, 'switch');
const getSwitch = () => screen.getByRole('switch', { name: SWITCH_NAME });
const listTriggers = () => [...phone.requests.values()].map(({ trigger }) => trigger);

beforeEach(() => {
  phone = { isGranted: false, promptAnswer: true, requests: new Map(), lastResponse: null };
  const native = jest.mocked(Notifications);
  native.setNotificationChannelAsync.mockResolvedValue(null);
  native.getPermissionsAsync.mockImplementation(async () => ({ granted: phone.isGranted }));
  native.requestPermissionsAsync.mockImplementation(async () => {
    phone.isGranted = phone.promptAnswer;
    return { granted: phone.isGranted };
  });
  // A request replaces the one that has its identifier.
  native.scheduleNotificationAsync.mockImplementation(async (request) => {
    phone.requests.set(request.identifier, request);
  });
  native.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    phone.requests.clear(),
  );
  native.getLastNotificationResponse.mockImplementation(() => phone.lastResponse);
  native.clearLastNotificationResponse.mockImplementation(() => (phone.lastResponse = null));
  native.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    phone.responseListener = listener;
    return { remove: jest.fn() };
  });
});

it('schedules one daily notification when the prompt is accepted', async () => {
  await renderWithReminders();

  await pressSwitch();

  expect(listTriggers()).toMatchObject([{ type: 'daily', hour: 9, minute: 0 }]);
  expect(getSwitch()).toBeChecked();
});

it('replaces the notification when the time changes', async () => {
  await renderWithReminders();
  await pressSwitch();

  await pressControl('Aumentar a hora');

  expect(listTriggers()).toMatchObject([{ hour: 10 }]);
});

it('removes the notification when the reminder is turned off', async () => {
  await renderWithReminders();
  await pressSwitch();

  await pressSwitch();

  expect(listTriggers()).toEqual([]);
});

it('stays off, with a notice, when the prompt is refused', async () => {
  phone.promptAnswer = false;
  await renderWithReminders();

  await pressSwitch();

  expect(listTriggers()).toEqual([]);
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(DENIED_NOTICE)).toBeOnTheScreen();
});

it('schedules the notification when the channel is rejected, as in Expo Go', async () => {
  Notifications.setNotificationChannelAsync.mockRejectedValue(new Error('NullPointerException'));
  await renderWithReminders();

  await pressSwitch();

  expect(listTriggers()).toHaveLength(1);
  expect(screen.queryByText(DENIED_NOTICE)).toBeNull();
});

it('does not report a failed prompt as a refusal', async () => {
  Notifications.requestPermissionsAsync.mockRejectedValue(new Error('No current activity'));
  await renderWithReminders();

  await pressSwitch();

  expect(screen.getByText(/^O celular não conseguiu pedir a permissão/)).toBeOnTheScreen();
});

it('shows a notice when scheduling fails', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule'));
  await renderWithReminders();

  await pressSwitch();

  expect(screen.getByText(/^O celular não conseguiu atualizar o lembrete/)).toBeOnTheScreen();
});

it('opens the mission from the tap that launched the app', async () => {
  phone.lastResponse = TAP_RESPONSE;

  await renderWithReminders({});

  expect(screen.getByRole('heading', { name: /^Missão/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Voltar' })).toBeOnTheScreen();
});

it('opens the mission from a tap while the app runs', async () => {
  await renderWithReminders();

  act(() => phone.responseListener(TAP_RESPONSE));
  await advanceTime();

  expect(screen.getByRole('heading', { name: /^Missão/ })).toBeOnTheScreen();
});
