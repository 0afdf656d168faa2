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

/** An action on the row that it is in. Only for a conventional icon, such as an arrow or a cross. */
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
