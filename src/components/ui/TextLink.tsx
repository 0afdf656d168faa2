import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  tone?: Tone;
  /** Distinguishes links that show the same `label`. It should contain `label`. */
  accessibleName?: string;
  className?: string;
}

export function TextLink({
  label,
  onPress,
  icon,
  tone = 'primary',
  accessibleName = label,
  className = '',
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      label={accessibleName}
      onPress={onPress}
      className={`max-w-full flex-row items-center gap-1.5 self-start ${className}`}
    >
      {icon && <Icon icon={icon} color={tone} size={18} />}
      <AppText variant="label" color={tone} className={icon ? 'shrink' : 'shrink underline'}>
        {label}
      </AppText>
    </Touchable>
  );
}
