import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { canReceiveWhatsApp, formatPhoneNumber } from '../../domain/common/phoneNumber';
import type { PlanContact } from '../../domain/safetyPlan/safetyPlan';
import { useAppearance } from '../../hooks/useAppearance';
import { useCall } from '../../hooks/useCall';
import { translate } from '../../i18n/translate';
import { CallFailureNotice } from '../contact/CallFailureNotice';
import { ReadyMessage } from '../contact/ReadyMessage';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { ScrollTarget } from '../ui/ScrollTarget';

/** The number is always visible as text, because a missing SIM cannot be detected. */
export function PlanContactCard({ contact }: { contact: PlanContact }): ReactElement {
  const { stepId, name, phone, note, photoUri } = contact;
  const { isLargeText } = useAppearance();
  const [isMessageShown, setIsMessageShown] = useState(false);
  const call = useCall(phone);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <Avatar name={name} photoUri={photoUri} size={48} />}
        <View className="flex-1">
          <AppText variant="strong">{name}</AppText>
          {note && <AppText variant="caption">{note}</AppText>}
          <AppText selectable variant="caption" color="textMuted">
            {formatPhoneNumber(phone)}
          </AppText>
        </View>
      </View>
      <ButtonRow>
        {canReceiveWhatsApp(phone) && (
          <Button
            variant="secondary"
            icon={MessageSquareText}
            label={translate('contact.write')}
            accessibleName={translate('contact.writeLabel', { name })}
            onPress={() => setIsMessageShown(!isMessageShown)}
          />
        )}
        <Button
          variant="secondary"
          icon={Phone}
          label={translate('contact.call')}
          accessibleName={translate('contact.callLabel', { name })}
          onPress={call.startCall}
        />
      </ButtonRow>
      {call.hasFailed && <CallFailureNotice phone={phone} />}
      {isMessageShown && (
        <ScrollTarget className="border-t border-border pt-3">
          <ReadyMessage phone={phone} purpose={stepId === 'distractions' ? 'company' : 'support'} />
        </ScrollTarget>
      )}
    </Card>
  );
}
