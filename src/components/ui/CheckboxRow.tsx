import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** A row of a `RowGroup`. The whole row is the checkbox. */
export function CheckboxRow({
  title,
  subtitle,
  isChecked,
  onChange,
}: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-md border-2 ${isChecked ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
      >
        {isChecked && <Icon icon={Check} color="onPrimary" size={16} />}
      </View>
      <View className="flex-1">
        <AppText hasLongWords>{title}</AppText>
        {subtitle && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
