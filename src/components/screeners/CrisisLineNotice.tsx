import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';

export function CrisisLineNotice({ message }: { message: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice
      isStatic
      tone="crisis"
      icon={LifeBuoy}
      message={message}
      action={{
        label: translate('screeners.openCrisis'),
        onPress: () => navigation.navigate('Crisis', {}),
      }}
    />
  );
}
