import Building from 'lucide-react-native/icons/building';
import Hospital from 'lucide-react-native/icons/hospital';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { FactCard } from '../ui/FactCard';
import { FactRow } from '../ui/FactRow';

export function InPersonCard(): ReactElement {
  return (
    <FactCard title={translate('crisis.inPerson.title')}>
      <FactRow icon={Hospital} text={translate('crisis.inPerson.alwaysOpen')} />
      <FactRow icon={Building} text={translate('crisis.inPerson.caps')} />
      <FactRow icon={Users} text={translate('crisis.inPerson.company')} />
    </FactCard>
  );
}
