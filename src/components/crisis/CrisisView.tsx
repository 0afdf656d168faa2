import Ambulance from 'lucide-react-native/icons/ambulance';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Wind from 'lucide-react-native/icons/wind';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { CRISIS_CHAT_URL, CRISIS_LINE_NUMBER, EMERGENCY_NUMBER } from '../../constants/crisisLine';
import type { ScreenerCrisisReason } from '../../domain/screeners/screeners';
import { useExternalApp } from '../../hooks/useExternalApp';
import { useAppearance } from '../../hooks/useAppearance';
import { useMountDelay } from '../../hooks/useMountDelay';
import { useServices } from '../../hooks/useServices';
import { translate } from '../../i18n/translate';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { CrisisCallButton } from './CrisisCallButton';

/** Why the app, and not the user, opened Crisis: a PHQ-9 answer, a PHQ-9 total or typed text. */
export type CrisisReason = ScreenerCrisisReason | 'text' | 'unsavedText';

interface CrisisViewProps extends PropsWithChildren {
  reason?: CrisisReason;
  onBreathe(): void;
  onClose(): void;
}

/** Needs no storage, network or navigator. `children` follow the other ways to get help. */
export function CrisisView({
  reason,
  onBreathe,
  onClose,
  children,
}: CrisisViewProps): ReactElement {
  const { dialer } = useServices();
  const { isLargeText } = useAppearance();
  const crisisCall = useExternalApp(() => dialer.openCall(CRISIS_LINE_NUMBER));
  const emergencyCall = useExternalApp(() => dialer.openCall(EMERGENCY_NUMBER));
  const chat = useExternalApp(() => dialer.openWebPage(CRISIS_CHAT_URL));
  // With a `reason`, the user did not expect this screen and can still be tapping the previous one.
  const closeDeliberately = useMountDelay(onClose);

  const explanation = (
    <>
      {reason && <Notice message={translate(`crisis.reason.${reason}`)} />}
      <AppText>{translate('crisis.body')}</AppText>
    </>
  );

  return (
    <Screen
      footer={
        <ButtonRow>
          <Button
            variant="plain"
            label={translate('crisis.notNow')}
            onPress={reason ? closeDeliberately : onClose}
          />
          <Button
            variant="secondary"
            icon={Wind}
            label={translate('crisis.breathe')}
            onPress={onBreathe}
          />
        </ButtonRow>
      }
    >
      <AppText role="heading" variant="title">
        {translate('crisis.title')}
      </AppText>
      {/* Under large text the explanation would push the call button off the screen. */}
      {!isLargeText && explanation}
      <CrisisCallButton onPress={crisisCall.openApp} />
      {crisisCall.hasFailed && (
        <Notice message={translate('crisis.callFailed', { number: CRISIS_LINE_NUMBER })} />
      )}
      {isLargeText && explanation}
      <View className="px-1">
        <AppText variant="label" color="textMuted">
          {translate('crisis.firstSentenceLabel')}
        </AppText>
        <AppText>{translate('crisis.firstSentence')}</AppText>
      </View>
      <RowGroup>
        <ListRow
          variant="grouped"
          icon={MessageCircle}
          title={translate('crisis.chat')}
          subtitle={translate('crisis.chatDetail')}
          onPress={chat.openApp}
        />
        <ListRow
          variant="grouped"
          icon={Ambulance}
          tone="crisis"
          title={translate('crisis.emergency')}
          subtitle={translate('crisis.emergencyDetail')}
          onPress={emergencyCall.openApp}
        />
      </RowGroup>
      {chat.hasFailed && <Notice message={translate('crisis.chatFailed')} />}
      {emergencyCall.hasFailed && (
        <Notice message={translate('crisis.callFailed', { number: EMERGENCY_NUMBER })} />
      )}
      {children}
    </Screen>
  );
}
