import type { ReactElement } from 'react';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useReminderStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';

/** Says why the reminder will not arrive, and offers the action that resolves it. */
export function ReminderProblemNotice({
  onRequestPermission,
}: {
  onRequestPermission(): void;
}): ReactElement | null {
  const { dialer } = useServices();
  const { problem, rescheduleReminder } = useReminderStore((state) => state);
  const systemSettings = useAction(() => dialer.openSystemSettings());
  if (!problem) return null;

  const actions = {
    permissionMissing: onRequestPermission,
    permissionDenied: systemSettings.runAction,
    permissionFailed: onRequestPermission,
    scheduleFailed: rescheduleReminder,
  };
  return (
    <>
      <Notice
        message={translate(`reminder.problem.${problem}.message`)}
        action={{
          label: translate(`reminder.problem.${problem}.action`),
          onPress: actions[problem],
        }}
      />
      {systemSettings.error && <Notice message={translate('reminder.systemSettingsFailed')} />}
    </>
  );
}
