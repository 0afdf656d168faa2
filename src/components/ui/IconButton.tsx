import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. It names the action and the item. */
  label: string;
  onPress(): void;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

/**
 * Renders a button without a visible label. Use it only with a conventional icon, such as an arrow.
 */
export function IconButton({
  icon,
  label,
  onPress,
  isDisabled = false,
  isRepeatable,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      className={`items-center justify-center ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <Icon icon={icon} color={isDisabled ? 'textMuted' : 'primary'} size={20} />
    </Touchable>
  );
}
