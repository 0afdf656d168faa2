import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { TINT_CLASSES, type Tone } from './tones';

export function IconTile({
  icon,
  tone = 'primary',
  isCompact = false,
}: {
  icon: LucideIcon;
  tone?: Tone;
  isCompact?: boolean;
}): ReactElement {
  return (
    <View
      className={`${isCompact ? 'h-10 w-10' : 'h-12 w-12'} items-center justify-center rounded-tile ${TINT_CLASSES[tone]}`}
    >
      <Icon icon={icon} color={tone} />
    </View>
  );
}
