import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppearance } from '../../hooks/useAppearance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TINT_CLASSES, type Tone } from './tones';

interface NoticeProps extends PropsWithChildren {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A static notice is part of the screen's text, so it is not announced. */
  isStatic?: boolean;
}

/** An inline message that stays until its cause ends. `children` are its actions. */
export function Notice({
  message,
  tone = 'accent',
  icon = Info,
  isStatic = false,
  children,
}: NoticeProps): ReactElement {
  const { isLargeText } = useAppearance();
  useAnnouncement(isStatic ? null : message);
  return (
    <View
      className={`flex-row gap-3 rounded-option px-4 pt-3.5 ${children ? 'pb-1' : 'pb-3.5'} ${TINT_CLASSES[tone]}`}
    >
      {!isLargeText && <Icon icon={icon} color={tone} size={20} />}
      <View className="flex-1">
        <AppText variant="caption">{message}</AppText>
        {children}
      </View>
    </View>
  );
}
