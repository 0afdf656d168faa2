import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';
import { TextLink } from '../ui/TextLink';

export function CrisisLineNotice({ message }: { message: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice isStatic tone="crisis" icon={LifeBuoy} message={message}>
      <TextLink
        tone="crisis"
        label={translate('screeners.openCrisis')}
        onPress={() => navigation.navigate('Crisis', {})}
      />
    </Notice>
  );
}
