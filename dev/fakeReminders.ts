import type { ReminderTime } from '../src/schemas/settings';
import type { Reminders, ReminderText } from '../src/services/reminders';
import { createEmitter } from './createEmitter';

export interface FakeReminders extends Reminders {
  isPermissionGranted: boolean;
  permissionRequestCount: number;
  scheduled: { time: ReminderTime; text: ReminderText } | null;
  emitOpen(): void;
}

export function createFakeReminders(): FakeReminders {
  const opens = createEmitter();
  const reminders: FakeReminders = {
    isPermissionGranted: true,
    permissionRequestCount: 0,
    scheduled: null,
    hasPermission: async () => reminders.isPermissionGranted,
    async requestPermission() {
      reminders.permissionRequestCount += 1;
      return reminders.isPermissionGranted;
    },
    schedule: async (time, text) => void (reminders.scheduled = { time, text }),
    cancel: async () => void (reminders.scheduled = null),
    onOpen: opens.subscribe,
    emitOpen: opens.emit,
  };
  return reminders;
}
