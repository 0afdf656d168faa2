import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** Renders a row that is one switch, with a text label for its state. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={`gap-3 px-4 py-3 ${isLargeText ? 'flex-col' : 'flex-row items-center'}`}
    >
      <View className={isLargeText ? 'grow-0' : 'flex-1'}>
        <AppText variant="strong">{title}</AppText>
        {subtitle && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      <View className={`items-center ${isLargeText ? 'flex-row gap-3' : 'min-w-16 gap-0.5'}`}>
        <View
          className={`h-8 w-[52px] justify-center rounded-full border-2 px-0.5 ${isOn ? 'items-end border-primary bg-primary' : 'items-start border-outline bg-input'}`}
        >
          <View className={`h-6 w-6 rounded-full ${isOn ? 'bg-onPrimary' : 'bg-outline'}`} />
        </View>
        <AppText variant="small" color={isOn ? 'primary' : 'textMuted'}>
          {translate(isOn ? 'common.switchOn' : 'common.switchOff')}
        </AppText>
      </View>
    </Touchable>
  );
}
