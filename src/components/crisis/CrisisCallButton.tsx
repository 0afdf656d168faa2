import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CRISIS_LINE_NUMBER } from '../../constants/crisisLine';
import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The number is always visible as text, because a missing SIM cannot be detected. */
export function CrisisCallButton({ onPress }: { onPress(): void }): ReactElement {
  const { isLargeText } = useAppearance();
  const label = translate('crisis.call', { number: CRISIS_LINE_NUMBER });
  const hint = translate('crisis.callHint', { number: CRISIS_LINE_NUMBER });
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      onPress={onPress}
      className="grow items-center justify-center gap-1.5 rounded-header bg-crisisFill p-5"
    >
      {!isLargeText && (
        <View className="mb-1 h-[72px] w-[72px] items-center justify-center rounded-full bg-fillOverlay">
          <Icon icon={Phone} color="onFill" size={34} />
        </View>
      )}
      <AppText variant="title" color="onFill" className="text-center">
        {label}
      </AppText>
      <AppText variant="caption" color="onFill" className="text-center">
        {hint}
      </AppText>
    </Touchable>
  );
}
