import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Maximize from 'lucide-react-native/icons/maximize';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { formatPhoneNumber } from '../../domain/common/phoneNumber';
import { getTurns } from '../../domain/conversations/script';
import { useCall } from '../../hooks/useCall';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { translate } from '../../i18n/translate';
import type { Conversation } from '../../schemas/conversation';
import { CallFailureNotice } from '../contact/CallFailureNotice';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FactRow } from '../ui/FactRow';
import { Notice } from '../ui/Notice';
import { DetailsCard } from './DetailsCard';
import { LinesCard } from './LinesCard';
import { PageActions } from './PageActions';
import { ReplyRows } from './ReplyRows';

export function ConversationPage({ conversation }: { conversation: Conversation }): ReactElement {
  const { id: conversationId, title, phone, details } = conversation;
  const navigation = useNavigation();
  const call = useCall(phone);
  const number = phone ? formatPhoneNumber(phone) : '';
  useKeepAwake();

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Copy}
        label={translate('conversations.page.asMessage')}
        onPress={() => navigation.navigate('ConversationMessage', { conversationId })}
      />
      {phone && (
        <Button
          icon={Phone}
          label={translate('conversations.page.call')}
          accessibleName={translate('conversations.page.callName', { number })}
          onPress={call.startCall}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <PageActions conversation={conversation} />
      {phone && call.hasFailed && <CallFailureNotice phone={phone} />}
      {getTurns(conversation).length === 0 && (
        <Notice
          isStatic
          tone="primary"
          message={translate('conversations.page.empty')}
          action={{
            label: translate('conversations.page.write'),
            onPress: () => navigation.navigate('ConversationEditor', { conversationId }),
          }}
        />
      )}
      <LinesCard
        isHero
        heading={translate('conversations.parts.openingLines')}
        lines={conversation.openingLines}
      />
      <DetailsCard
        details={phone ? [...details, translate('conversations.page.phone', { number })] : details}
      />
      <ReplyRows exchanges={conversation.exchanges} />
      <LinesCard
        heading={translate('conversations.parts.closingLines')}
        lines={conversation.closingLines}
      />
      <FactRow icon={Maximize} text={translate('conversations.page.displayHint')} />
      {phone && <FactRow icon={Phone} text={translate('conversations.page.callHint')} />}
    </Screen>
  );
}
