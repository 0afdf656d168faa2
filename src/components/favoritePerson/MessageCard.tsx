import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { canReceiveSms, formatPhoneNumber } from '../../domain/common/phoneNumber';
import { useExternalApp } from '../../hooks/useExternalApp';
import { useServices } from '../../hooks/useServices';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

interface MessageCardProps {
  title: string;
  /** E.164. Without it, only the share sheet is offered. */
  phoneNumber: string | undefined;
}

/** The ready request for support, and the ways to send it. */
export function MessageCard({ title, phoneNumber }: MessageCardProps): ReactElement {
  const { dialer, textSharing } = useServices();
  const text = translate('favoritePerson.message.text');
  const sms = useExternalApp((recipient: string) => dialer.openSms(recipient, text));
  const share = useExternalApp(() => textSharing.shareText(text));

  return (
    <Card className="gap-2">
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      <AppText>{`“${text}”`}</AppText>
      <View className="gap-2 py-1">
        <Button
          variant="secondary"
          icon={Share2}
          label={translate('favoritePerson.message.share')}
          onPress={share.openApp}
        />
        {share.hasFailed && <Notice message={translate('favoritePerson.message.shareFailed')} />}
        {phoneNumber && canReceiveSms(phoneNumber) && (
          <Button
            variant="secondary"
            icon={MessageSquareText}
            label={translate('favoritePerson.message.sms')}
            onPress={() => sms.openApp(phoneNumber)}
          />
        )}
        {phoneNumber && sms.hasFailed && (
          <Notice
            message={translate('favoritePerson.message.smsFailed', {
              number: formatPhoneNumber(phoneNumber),
            })}
          />
        )}
      </View>
      <AppText variant="caption" color="textMuted">
        {translate('favoritePerson.message.hint')}
      </AppText>
    </Card>
  );
}
