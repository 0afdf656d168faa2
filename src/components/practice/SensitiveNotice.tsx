import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

/** Names the subject of a sensitive situation in place of its scene. */
export function SensitiveNotice({
  title,
  notice,
}: {
  title: string;
  notice: string;
}): ReactElement {
  return (
    <Card variant="flush">
      <View className="items-center gap-2 bg-accentTint px-4 py-6">
        <View className="h-16 w-16 items-center justify-center rounded-full bg-surface">
          <Icon icon={EyeOff} color="accent" size={28} />
        </View>
        <AppText variant="label" color="accent" className="text-center">
          {translate('practice.sensitive.title')}
        </AppText>
      </View>
      <View className="gap-2 p-4 pb-5">
        <AppText hasLongWords role="heading" variant="heading">
          {title}
        </AppText>
        <AppText hasLongWords>{notice}</AppText>
        <AppText hasLongWords color="textMuted">
          {translate('practice.sensitive.choice')}
        </AppText>
      </View>
    </Card>
  );
}
