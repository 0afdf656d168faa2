import type { ReminderTime } from '../../src/schemas/settings';
import type { Reminders, ReminderText } from '../../src/services/reminders';
import { createEmitter } from './createEmitter';

export interface FakeReminders extends Reminders {
  isPermissionGranted: boolean;
  permissionRequestCount: number;
  scheduled: { time: ReminderTime; text: ReminderText } | null;
  /** When true, `scheduleReminder` and `cancelReminder` reject. */
  isFailing: boolean;
  /** Simulates a tap on the notification. Without a subscriber, it is queued for the first one. */
  emitOpen(): void;
}

export function createFakeReminders(): FakeReminders {
  const opens = createEmitter();
  let hasPendingOpen = false;

  async function setScheduled(scheduled: FakeReminders['scheduled']): Promise<void> {
    if (reminders.isFailing) throw new Error('Simulated failure of the notification scheduler');
    reminders.scheduled = scheduled;
  }

  const reminders: FakeReminders = {
    isFailing: false,
    isPermissionGranted: true,
    permissionRequestCount: 0,
    scheduled: null,
    hasPermission: async () => reminders.isPermissionGranted,
    async requestPermission() {
      reminders.permissionRequestCount += 1;
      return reminders.isPermissionGranted;
    },
    scheduleReminder: (time, text) => setScheduled({ time, text }),
    cancelReminder: () => setScheduled(null),
    onOpen(handler) {
      function handleOpen(): void {
        hasPendingOpen = false;
        handler();
      }
      if (hasPendingOpen) handleOpen();
      return opens.addListener(handleOpen);
    },
    emitOpen() {
      hasPendingOpen = true;
      opens.emitEvent();
    },
  };
  return reminders;
}
