import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatPhoneNumber } from '../../domain/common/phoneNumber';
import type { PlanContact } from '../../domain/safetyPlan/safetyPlan';
import type { ScreenerCrisisReason } from '../../domain/screeners/screeners';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMountDelay } from '../../hooks/useMountDelay';
import { translate } from '../../i18n/translate';
import { CallRow } from '../contact/CallRow';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FactCard } from '../ui/FactCard';
import { FactRow } from '../ui/FactRow';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { CrisisCallButton } from './CrisisCallButton';
import { CrisisChatRow } from './CrisisChatRow';
import { EmergencyCallRow } from './EmergencyCallRow';
import { InPersonCard } from './InPersonCard';
import { ShowCardRow } from './ShowCardRow';
import { WriteToContactRow } from './WriteToContactRow';

/** Identifies what opened Crisis automatically: a PHQ-9 answer, a PHQ-9 total or typed text. */
export type CrisisReason = ScreenerCrisisReason | 'text' | 'unsavedText';

export interface CrisisViewProps {
  reason?: CrisisReason;
  /** The recipient of the message and the call. Without it, the message goes to the share sheet. */
  contact?: PlanContact;
  /** Is undefined outside the navigator, where neither the plan nor the cards can open. */
  onOpenPlan?(): void;
  onBreathe(): void;
  onClose(): void;
}

/** Renders Crisis without depending on storage, the network or the navigator. */
export function CrisisView({
  reason,
  contact,
  onOpenPlan,
  onBreathe,
  onClose,
}: CrisisViewProps): ReactElement {
  // With a `reason`, Crisis opened automatically, so a tap meant for the previous screen must not
  // close it.
  const closeAfterMountDelay = useMountDelay(onClose);
  const explanation = reason && translate(`crisis.reason.${reason}`);
  useAnnouncement(explanation);

  return (
    <Screen
      footer={
        <ButtonRow>
          <Button
            variant="plain"
            label={translate('crisis.notNow')}
            onPress={reason ? closeAfterMountDelay : onClose}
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
      <View className="grow gap-2">
        <AppText role="heading" variant="headline">
          {translate('crisis.title')}
        </AppText>
        <CrisisCallButton isCompact={reason !== undefined} />
        {explanation && <AppText variant="caption">{explanation}</AppText>}
        <AppText role="heading" variant="strong">
          {translate('crisis.withoutSpeech')}
        </AppText>
        <RowGroup>
          <WriteToContactRow contact={contact} />
          {onOpenPlan && (
            <ListRow
              variant="grouped"
              isCompact
              icon={ListChecks}
              title={translate('safetyPlan.title')}
              subtitle={translate('safetyPlan.entry.written')}
              onPress={onOpenPlan}
            />
          )}
          {onOpenPlan && <ShowCardRow />}
          <CrisisChatRow />
        </RowGroup>
        <RowGroup>
          <EmergencyCallRow />
          {contact && (
            <CallRow
              phone={contact.phone}
              icon={Phone}
              title={translate('contact.callLabel', { name: contact.name })}
              subtitle={formatPhoneNumber(contact.phone)}
            />
          )}
        </RowGroup>
      </View>
      <FactCard title={translate('crisis.firstSentenceLabel')}>
        <AppText>{translate('crisis.firstSentence')}</AppText>
        <AppText variant="caption" color="textMuted">
          {translate('crisis.body')}
        </AppText>
      </FactCard>
      <FactCard title={translate('crisis.chatClosed.title')}>
        <FactRow icon={MessageSquareText} text={translate('crisis.chatClosed.write')} />
        <FactRow icon={Clock} text={translate('crisis.chatClosed.call')} />
      </FactCard>
      <InPersonCard />
    </Screen>
  );
}
