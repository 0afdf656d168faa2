import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CRISIS_LINE_NUMBER } from '../../constants/crisisLine';
import { useAppearance } from '../../hooks/useAppearance';
import { useCall } from '../../hooks/useCall';
import { translate } from '../../i18n/translate';
import { CallFailureNotice } from '../contact/CallFailureNotice';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface CrisisCallButtonProps {
  /** Omits the icon, so that extra text on the screen does not push the 192 row out of view. */
  isCompact: boolean;
}

/** The number is always visible as text, because a missing SIM cannot be detected. */
export function CrisisCallButton({ isCompact }: CrisisCallButtonProps): ReactElement {
  const { isLargeText } = useAppearance();
  const call = useCall(CRISIS_LINE_NUMBER);
  const label = translate('crisis.call', { number: CRISIS_LINE_NUMBER });
  const hint = translate('crisis.callHint', { number: CRISIS_LINE_NUMBER });
  return (
    <>
      <Touchable
        label={label}
        accessibilityHint={hint}
        onPress={call.startCall}
        className="grow items-center justify-center gap-0.5 rounded-card bg-crisisFill px-3 py-3.5"
      >
        {!isLargeText && !isCompact && (
          <View className="h-12 w-12 items-center justify-center rounded-full bg-fillOverlay">
            <Icon icon={Phone} color="onFill" size={24} />
          </View>
        )}
        <AppText variant="title" color="onFill" className="text-center">
          {label}
        </AppText>
        <AppText variant="caption" color="onFill" className="text-center">
          {hint}
        </AppText>
      </Touchable>
      {call.hasFailed && <CallFailureNotice phone={CRISIS_LINE_NUMBER} />}
    </>
  );
}
