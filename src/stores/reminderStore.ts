import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { createErrorLogger, logError } from '../domain/common/logError';
import { translate } from '../i18n/translate';
import { DEFAULT_SETTINGS } from '../schemas/settings';
import type { ReminderText } from '../services/reminders';
import { createSettingsStore } from './settingsStore';
import type { Stores } from './storeContext';

/**
 * Why no reminder will arrive. `permissionMissing` precedes any request, as after a restore;
 * `permissionDenied` follows a refused one, and `permissionFailed` one that the phone could not show.
 */
type ReminderProblem =
  'permissionMissing' | 'permissionDenied' | 'permissionFailed' | 'scheduleFailed';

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
  const scheduleMutex = new Mutex();

  async function requestPermission(): Promise<ReminderProblem | null> {
    try {
      return (await reminders.requestPermission(getReminderText())) ? null : 'permissionDenied';
    } catch (error) {
      logError('Requesting the notification permission', error);
      return 'permissionFailed';
    }
  }

  return createStore((set, get) => {
    async function applyStoredSettings(): Promise<void> {
      // After a failed read the settings store holds defaults, which would cancel the reminder.
      const stored = await repositories.settings
        .readFields()
        .catch(createErrorLogger('Reading the reminder settings'));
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
        const problem = isEnabled ? await requestPermission() : null;
        if (problem) return set({ problem });
        await settings.getState().updateSettings({ isReminderEnabled: isEnabled });
        set({ problem: null });
        await get().rescheduleReminder();
      },
      rescheduleReminder: () =>
        scheduleMutex.runExclusive(applyStoredSettings).catch((error: unknown) => {
          logError('Scheduling the reminder', error);
          set({ problem: 'scheduleFailed' });
        }),
    };
  });
}
