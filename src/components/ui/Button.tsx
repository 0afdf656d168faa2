import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorToken } from '../../constants/designTokens';
import { useAppearance } from '../../hooks/useAppearance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'bg-primary', color: 'onPrimary' },
  secondary: { background: 'bg-primaryTint', color: 'primary' },
  plain: { background: 'bg-transparent', color: 'primary' },
  destructive: { background: 'bg-crisisTint', color: 'crisis' },
  disabled: { background: 'bg-input', color: 'textMuted' },
} satisfies Record<string, { background: string; color: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  /** Distinguishes buttons that show the same `label`. It should contain `label`. */
  accessibleName?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isRepeatable,
  accessibleName = label,
  className = '',
}: ButtonProps): ReactElement {
  const { background, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  const { isLargeText } = useAppearance();
  return (
    <Touchable
      label={accessibleName}
      onPress={onPress}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      className={`min-h-14 flex-row items-center justify-center gap-2 rounded-button px-4 py-3 ${background} ${className}`}
    >
      {icon && !isLargeText && <Icon icon={icon} color={color} size={20} />}
      <AppText variant="strong" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
