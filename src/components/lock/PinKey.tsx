import type { ReactElement } from 'react';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** Three keys share one row, so their text scale is limited to this value. */
const KEY_MAX_TEXT_SCALE = 1.3;

const VARIANTS = {
  digit: { className: 'border-border bg-surface', text: 'title', color: 'text' },
  erase: { className: 'border-transparent bg-transparent', text: 'label', color: 'primary' },
  submit: { className: 'border-primary bg-primary', text: 'strong', color: 'onPrimary' },
} as const;

interface PinKeyProps {
  label: string;
  accessibleName?: string;
  variant?: keyof typeof VARIANTS;
  onPress(): void;
}

export function PinKey({
  label,
  accessibleName = label,
  variant = 'digit',
  onPress,
}: PinKeyProps): ReactElement {
  const { className, text, color } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibleName}
      isRepeatable={variant !== 'submit'}
      onPress={onPress}
      className={`h-14 flex-1 items-center justify-center rounded-button border ${className}`}
    >
      <AppText variant={text} color={color} maxScale={KEY_MAX_TEXT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}
