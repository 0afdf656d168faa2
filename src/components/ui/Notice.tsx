import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppearance } from '../../hooks/useAppearance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScrollTarget } from './ScrollTarget';
import { TextLink } from './TextLink';
import { TINT_CLASSES, type Tone } from './tones';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A static notice is part of the screen's text, so it is neither announced nor scrolled to. */
  isStatic?: boolean;
  /** A link below the message. */
  action?: { label: string; onPress(): void };
  /** A second link, beside `action`. */
  secondaryAction?: NoticeProps['action'];
}

/** Shows `message` inline. Unless `isStatic` is true, it is announced and scrolled into view. */
export function Notice({
  message,
  tone = 'accent',
  icon = Info,
  isStatic = false,
  action,
  secondaryAction,
}: NoticeProps): ReactElement {
  const { isLargeText } = useAppearance();
  useAnnouncement(isStatic ? null : message);
  return (
    <ScrollTarget
      isDisabled={isStatic}
      revealKey={message}
      className={`flex-row gap-3 rounded-option px-4 pt-3.5 ${action ? 'pb-1' : 'pb-3.5'} ${TINT_CLASSES[tone]}`}
    >
      {!isLargeText && <Icon icon={icon} color={tone} size={20} />}
      <View className="flex-1">
        <AppText variant="caption">{message}</AppText>
        <View className="flex-row flex-wrap gap-x-5">
          {action && <TextLink {...action} tone={tone} className="py-2.5" />}
          {secondaryAction && <TextLink {...secondaryAction} tone={tone} className="py-2.5" />}
        </View>
      </View>
    </ScrollTarget>
  );
}
