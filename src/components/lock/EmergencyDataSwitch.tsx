import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { SwitchRow } from '../ui/SwitchRow';

interface EmergencyDataSwitchProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function EmergencyDataSwitch(props: EmergencyDataSwitchProps): ReactElement {
  return (
    <SwitchRow
      title={translate('lock.options.emergencyTitle')}
      subtitle={translate('lock.options.emergencySubtitle')}
      {...props}
    />
  );
}
