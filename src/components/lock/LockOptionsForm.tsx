import { type ReactElement, useState } from 'react';

import { TIMEOUT_CHOICES_SECONDS } from '../../domain/lock/lockRules';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useLockStore } from '../../hooks/useStores';
import { formatTimeout } from '../../i18n/formatLock';
import { translate } from '../../i18n/translate';
import type { LockOptions } from '../../schemas/appLock';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { ChoiceList } from '../ui/ChoiceList';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeading } from '../ui/SectionHeading';
import { SwitchRow } from '../ui/SwitchRow';
import { EmergencyDataSwitch } from './EmergencyDataSwitch';

export function LockOptionsForm({ options }: { options: LockOptions }): ReactElement {
  const { biometrics } = useServices();
  const save = useAction(useLockStore((state) => state.updateOptions));
  const [problem, setProblem] = useState<'unavailable' | 'failed' | null>(null);
  // Biometrics turn on only after one accepted prompt, which also asks for the iOS permission.
  const switchBiometrics = useAction(async (isBiometricsEnabled: boolean) => {
    setProblem(null);
    if (isBiometricsEnabled) {
      if (!(await biometrics.checkAvailability())) return setProblem('unavailable');
      const result = await biometrics.authenticateUser();
      if (result !== 'accepted') return setProblem(result === 'failed' ? result : null);
    }
    await save.runAction({ isBiometricsEnabled });
  });
  const biometricProblem = switchBiometrics.error ? 'failed' : problem;

  return (
    <>
      <RowGroup>
        <EmergencyDataSwitch
          isOn={options.isEmergencyDataOpen}
          onChange={(isEmergencyDataOpen) => save.runAction({ isEmergencyDataOpen })}
        />
        <SwitchRow
          title={translate('lock.biometrics.title')}
          subtitle={translate('lock.biometrics.subtitle')}
          isOn={options.isBiometricsEnabled}
          onChange={switchBiometrics.runAction}
        />
      </RowGroup>
      {biometricProblem && <Notice message={translate(`lock.biometrics.${biometricProblem}`)} />}
      <SaveErrorNotice error={save.error} />
      <SectionHeading title={translate('lock.options.timeout')} />
      <ChoiceList<number>
        isCompact
        label={translate('lock.options.timeout')}
        choices={TIMEOUT_CHOICES_SECONDS.map((value) => ({ value, label: formatTimeout(value) }))}
        value={options.timeoutSeconds}
        onChange={(timeoutSeconds) => save.runAction({ timeoutSeconds })}
      />
    </>
  );
}
