import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { TINT_CLASSES, type Tone } from './tones';

export function IconTile({
  icon,
  tone = 'primary',
}: {
  icon: LucideIcon;
  tone?: Tone;
}): ReactElement {
  return (
    <View className={`h-12 w-12 items-center justify-center rounded-tile ${TINT_CLASSES[tone]}`}>
      <Icon icon={icon} color={tone} />
    </View>
  );
}
