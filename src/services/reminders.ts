import * as Notifications from 'expo-notifications';

import { createErrorLogger } from '../domain/common/logError';
import type { ReminderTime } from '../schemas/settings';
import type { Unsubscribe } from './subscription';

const REMINDER_ID = 'daily-mission';

export interface ReminderText {
  channelName: string;
  title: string;
  body: string;
}

/** One daily local notification. No push token is ever requested. */
export interface Reminders {
  hasPermission(): Promise<boolean>;
  requestPermission(text: ReminderText): Promise<boolean>;
  /** Replaces the scheduled reminder. */
  scheduleReminder(time: ReminderTime, text: ReminderText): Promise<void>;
  /** Cancels the reminder and dismisses a delivered one. */
  cancelReminder(): Promise<void>;
  /** Calls `handler` on each tap, including the tap that launched the app. */
  onOpen(handler: () => void): Unsubscribe;
}

/** Expo Go on Android can reject this call. The reminder then uses the library's default channel. */
async function createChannel({ channelName }: ReminderText): Promise<void> {
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  }).catch(createErrorLogger('Creating the notification channel'));
}

export const deviceReminders: Reminders = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  async requestPermission(text) {
    // Android 13 shows the prompt only after a channel exists.
    await createChannel(text);
    return (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } })).granted;
  },
  async scheduleReminder(time, text) {
    await createChannel(text);
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title: text.title, body: text.body, sound: false },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        ...time,
      },
    });
  },
  async cancelReminder() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onOpen(handler) {
    function handleResponse(): void {
      Notifications.clearLastNotificationResponse();
      handler();
    }
    if (Notifications.getLastNotificationResponse()) handleResponse();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
