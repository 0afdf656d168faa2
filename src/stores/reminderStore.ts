import { createStore, type StoreApi } from 'zustand';

import { translate } from '../i18n/translate';
import { DEFAULT_SETTINGS } from '../schemas/settings';
import type { ReminderText } from '../services/reminders';
import { createSettingsStore } from './settingsStore';
import type { Stores } from './storeContext';

/**
 * Why no reminder will arrive. `permissionMissing` precedes any request, as after a restore;
 * `permissionDenied` follows a refused one.
 */
type ReminderProblem = 'permissionMissing' | 'permissionDenied' | 'scheduleFailed';

export interface ReminderState {
  problem: ReminderProblem | null;
  /** Enabling asks for permission, and stores nothing when it is denied. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Makes the phone's schedule match the stored settings. It never prompts and never rejects. */
  rescheduleReminder(): Promise<void>;
}

export function getReminderText(): ReminderText {
  return {
    channelName: translate('reminder.notification.channelName'),
    title: translate('common.appName'),
    body: translate('reminder.notification.body'),
  };
}

export function createReminderStore({
  services: { reminders },
  repositories,
  getStore,
}: Stores): StoreApi<ReminderState> {
  const settings = getStore(createSettingsStore);
  let syncQueue = Promise.resolve();

  return createStore((set, get) => {
    async function applyStoredSettings(): Promise<void> {
      // After a failed read the settings store holds defaults, which would cancel the reminder.
      const stored = await repositories.settings.readFields().catch(() => null);
      if (!stored) return;

      const { isReminderEnabled, reminderTime } = { ...DEFAULT_SETTINGS, ...stored };
      const hasPermission = await reminders.hasPermission();
      if (!isReminderEnabled) await reminders.cancelReminder();
      else if (hasPermission) await reminders.scheduleReminder(reminderTime, getReminderText());

      if (hasPermission) set({ problem: null });
      else if (get().problem !== 'permissionDenied') {
        set({ problem: isReminderEnabled ? 'permissionMissing' : null });
      }
    }

    return {
      problem: null,
      async setEnabled(isEnabled) {
        if (isEnabled) {
          const isGranted = await reminders.requestPermission(getReminderText()).catch(() => false);
          if (!isGranted) return set({ problem: 'permissionDenied' });
        }
        await settings.getState().updateSettings({ isReminderEnabled: isEnabled });
        set({ problem: null });
        await get().rescheduleReminder();
      },
      rescheduleReminder() {
        syncQueue = syncQueue
          .then(applyStoredSettings)
          .catch(() => set({ problem: 'scheduleFailed' }));
        return syncQueue;
      },
    };
  });
}
