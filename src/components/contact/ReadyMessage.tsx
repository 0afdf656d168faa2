import MessageCircle from 'lucide-react-native/icons/message-circle';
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
import { ButtonRow } from '../ui/ButtonRow';
import { Notice } from '../ui/Notice';
import { TextLink } from '../ui/TextLink';

interface ReadyMessageProps {
  /** The recipient's number, in E.164. Without it, only the share sheet is offered. */
  phone?: string;
  /** `company` asks for a conversation and does not mention a crisis. */
  purpose?: 'support' | 'company';
}

function DirectButtons({ phone, text }: { phone: string; text: string }): ReactElement {
  const { dialer } = useServices();
  const whatsApp = useExternalApp(() => dialer.openWhatsApp(phone, text));
  const sms = useExternalApp(() => dialer.openSms(phone, text));
  const number = formatPhoneNumber(phone);
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={MessageCircle}
          label={translate('contact.message.whatsApp')}
          accessibleName={translate('contact.message.whatsAppLabel')}
          onPress={whatsApp.openApp}
        />
        {canReceiveSms(phone) && (
          <Button
            variant="secondary"
            icon={MessageSquareText}
            label={translate('contact.message.sms')}
            accessibleName={translate('contact.message.smsLabel')}
            onPress={sms.openApp}
          />
        )}
      </ButtonRow>
      {whatsApp.hasFailed && (
        <Notice message={translate('contact.message.whatsAppFailed', { number })} />
      )}
      {sms.hasFailed && <Notice message={translate('contact.message.smsFailed', { number })} />}
    </>
  );
}

/** Shows a predefined message with buttons that send it by WhatsApp, SMS or the share sheet. */
export function ReadyMessage({ phone, purpose = 'support' }: ReadyMessageProps): ReactElement {
  const { textSharing } = useServices();
  const text = translate(`contact.message.${purpose}`);
  const share = useExternalApp(() => textSharing.shareText(text));

  return (
    <View className="gap-2">
      <AppText selectable>{`“${text}”`}</AppText>
      <AppText variant="caption" color="textMuted">
        {translate('contact.message.hint')}
      </AppText>
      {phone ? (
        <>
          <DirectButtons phone={phone} text={text} />
          <TextLink
            icon={Share2}
            label={translate('contact.message.shareOther')}
            onPress={share.openApp}
          />
        </>
      ) : (
        <Button
          variant="secondary"
          icon={Share2}
          label={translate('contact.message.share')}
          onPress={share.openApp}
        />
      )}
      {share.hasFailed && <Notice message={translate('contact.message.shareFailed')} />}
    </View>
  );
}
