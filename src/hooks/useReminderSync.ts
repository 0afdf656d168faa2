import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsForeground } from './useIsActive';
import { useServices } from './useServices';
import { useReminderStore, useSettingsStore } from './useStores';

/**
 * Schedules the reminder again when its settings change and on each return to the foreground,
 * because Android does not follow a time-zone change. A tap on the reminder opens the mission.
 */
export function useReminderSync(): void {
  const navigation = useNavigation();
  const { reminders } = useServices();
  const isForeground = useIsForeground();
  const rescheduleReminder = useReminderStore((state) => state.rescheduleReminder);
  const isEnabled = useSettingsStore(({ settings }) => settings.isReminderEnabled);
  const time = useSettingsStore(({ settings }) => settings.reminderTime);

  useEffect(() => {
    if (isForeground) void rescheduleReminder();
  }, [isForeground, isEnabled, time.hour, time.minute, rescheduleReminder]);

  useEffect(() => reminders.onOpen(() => navigation.navigate('Mission')), [navigation, reminders]);
}
