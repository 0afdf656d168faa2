import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RESET_WAIT_HOURS } from '../../domain/lock/lockRules';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { IconHeading } from '../ui/IconHeading';

export function LockIntroduction(): ReactElement {
  return (
    <Card>
      <View className="gap-3">
        <IconHeading icon={LockKeyhole} title={translate('lock.introduction.title')} />
        <AppText>{translate('lock.introduction.body')}</AppText>
        <FactRow icon={LifeBuoy} text={translate('lock.introduction.alwaysOpen')} />
        <FactRow
          icon={Clock}
          text={translate('lock.introduction.forgotten', { hours: RESET_WAIT_HOURS })}
        />
        <FactRow icon={Info} text={translate('lock.introduction.limits')} />
      </View>
    </Card>
  );
}
