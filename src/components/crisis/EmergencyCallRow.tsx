import Ambulance from 'lucide-react-native/icons/ambulance';
import type { ReactElement } from 'react';

import { EMERGENCY_NUMBER } from '../../constants/crisisLine';
import { translate } from '../../i18n/translate';
import { CallRow } from '../contact/CallRow';

export function EmergencyCallRow(): ReactElement {
  return (
    <CallRow
      phone={EMERGENCY_NUMBER}
      icon={Ambulance}
      tone="crisis"
      title={translate('crisis.emergency')}
      subtitle={translate('crisis.emergencyDetail')}
    />
  );
}
