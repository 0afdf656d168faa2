import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n/translate';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  /** With it the chip is a checkbox or a radio. Without it the chip is a button. */
  isSelected?: boolean;
  selectionRole?: 'checkbox' | 'radio';
  /** Distinguishes chips that show the same `label`. It should contain `label`. */
  accessibleName?: string;
}

/** A short choice. A check replaces `icon` while it is selected. */
export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  selectionRole = 'checkbox',
  accessibleName = label,
}: ChipProps): ReactElement {
  const color = isSelected ? 'primary' : 'text';
  const shownIcon = isSelected ? Check : icon;
  const stateClass = isSelected
    ? 'border-2 border-primary bg-primaryTint px-[13px] py-[7px]'
    : 'border border-border bg-surface px-3.5 py-2';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      label={accessibleName}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-card ${stateClass}`}
    >
      {shownIcon && <Icon icon={shownIcon} color={color} size={16} />}
      <AppText variant="label" color={color} className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChipGroupProps extends PropsWithChildren {
  /** The accessible name of the group. */
  label: string;
  role?: 'group' | 'radiogroup';
  /** Appends a "+ Outro" chip that calls it. */
  onAddOther?(): void;
}

/** Lays chips out in rows that wrap. */
export function ChipGroup({
  label,
  role = 'group',
  onAddOther,
  children,
}: ChipGroupProps): ReactElement {
  const otherLabel = translate('forms.other');
  return (
    <View role={role} aria-label={label} className="flex-row flex-wrap gap-2">
      {children}
      {onAddOther && (
        <Chip
          icon={Plus}
          label={otherLabel}
          accessibleName={`${otherLabel}: ${label}`}
          onPress={onAddOther}
        />
      )}
    </View>
  );
}
