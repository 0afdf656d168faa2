import * as Notifications from 'expo-notifications';

import { deviceReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const notifications = jest.mocked(Notifications);
const text = { channelName: 'Canal', title: 'Título', body: 'Texto' };

beforeEach(() => jest.clearAllMocks());

it('reads the permission without a prompt', async () => {
  expect(await deviceReminders.hasPermission()).toBe(false);
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('creates the Android channel before the permission prompt', async () => {
  expect(await deviceReminders.requestPermission(text)).toBe(true);

  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('schedules a silent daily notification on a silent channel', async () => {
  await deviceReminders.scheduleReminder({ hour: 19, minute: 5 }, text);

  const [channelId, channel] = notifications.setNotificationChannelAsync.mock.calls[0];
  expect(channel).toMatchObject({ sound: null, enableVibrate: false, showBadge: false });
  expect(notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    content: { title: 'Título', body: 'Texto', sound: false },
    trigger: { type: 'daily', hour: 19, minute: 5, channelId },
  });
});

it('reuses one identifier, so that a schedule replaces the previous one', async () => {
  await deviceReminders.scheduleReminder({ hour: 9, minute: 0 }, text);
  await deviceReminders.scheduleReminder({ hour: 10, minute: 0 }, text);

  const [[first], [second]] = notifications.scheduleNotificationAsync.mock.calls;
  expect(first.identifier).toEqual(expect.any(String));
  expect(second.identifier).toBe(first.identifier);
});

it('removes the scheduled and the delivered notification on cancel', async () => {
  await deviceReminders.cancelReminder();

  expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports the tap that launched the app and clears it', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce({ actionIdentifier: 'default' });
  const handler = jest.fn();

  deviceReminders.onOpen(handler);

  expect(handler).toHaveBeenCalledTimes(1);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('reports later taps until it is unsubscribed', () => {
  const handler = jest.fn();
  const unsubscribe = deviceReminders.onOpen(handler);
  const { calls, results } = notifications.addNotificationResponseReceivedListener.mock;

  calls[0][0]({ actionIdentifier: 'default' });
  unsubscribe();

  expect(handler).toHaveBeenCalledTimes(1);
  expect(results[0].value.remove).toHaveBeenCalled();
});
