import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The header does not scroll, so its text scale is limited to this value. */
export const HEADER_MAX_TEXT_SCALE = 1.15;

interface HeaderButtonProps {
  icon: LucideIcon;
  accessibleName: string;
  text?: string;
  isCrisis?: boolean;
  onPress(): void;
}

export function HeaderButton({
  icon,
  accessibleName,
  text,
  isCrisis = false,
  onPress,
}: HeaderButtonProps): ReactElement {
  const color = isCrisis ? 'crisis' : 'text';
  const surfaceClass = isCrisis ? 'border-crisisTint bg-crisisTint' : 'border-border bg-surface';
  return (
    <Touchable
      isRepeatable
      label={accessibleName}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-1.5 rounded-full border ${text ? 'px-3.5' : 'px-0'} ${surfaceClass}`}
    >
      <Icon icon={icon} color={color} size={text ? 18 : 22} />
      {text && (
        <AppText variant="strong" color={color} maxScale={HEADER_MAX_TEXT_SCALE}>
          {text}
        </AppText>
      )}
    </Touchable>
  );
}
