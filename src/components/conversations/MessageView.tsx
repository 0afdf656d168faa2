import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';

import { MESSAGE_MAX_LENGTH } from '../../constants/conversationLimits';
import { canReceiveWhatsApp } from '../../domain/common/phoneNumber';
import { getMessageText } from '../../domain/conversations/script';
import { useExternalApp } from '../../hooks/useExternalApp';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useServices } from '../../hooks/useServices';
import { useConversationStore } from '../../hooks/useStores';
import { defineTextDraft, useTextForm } from '../../hooks/useTextForm';
import { translate } from '../../i18n/translate';
import type { Conversation } from '../../schemas/conversation';
import { DraftNotice } from '../forms/DraftNotice';
import { FormFeedback } from '../forms/FormFeedback';
import { Screen } from '../layout/Screen';
import { useTextSharing } from '../sharing/useTextSharing';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { StatusLine } from '../ui/StatusLine';
import { TextField } from '../ui/TextField';
import { TextLink } from '../ui/TextLink';

const MESSAGE_DRAFT = defineTextDraft();

interface MessagePreviewProps {
  text: string;
  phone: string | null;
  onEdit(): void;
}

function MessagePreview({ text, phone, onEdit }: MessagePreviewProps): ReactElement {
  const { dialer } = useServices();
  const sharing = useTextSharing();
  const whatsApp = useExternalApp((number: string) => dialer.openWhatsApp(number, text));

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Copy}
        label={translate('common.sharing.copy')}
        onPress={() => sharing.copyText(text)}
      />
      <Button
        icon={Share2}
        label={translate('common.sharing.share')}
        onPress={() => sharing.shareText(text)}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <AppText variant="caption" color="textMuted">
        {translate('conversations.message.hint')}
      </AppText>
      <Card variant="flush" className="px-4 pb-1 pt-4">
        <AppText hasLongWords selectable>
          {text}
        </AppText>
        <TextLink
          icon={Pencil}
          label={translate('conversations.message.rewrite')}
          onPress={onEdit}
        />
      </Card>
      {phone && canReceiveWhatsApp(phone) && (
        <Button
          variant="secondary"
          icon={MessageCircle}
          label={translate('conversations.message.whatsApp')}
          onPress={() => whatsApp.openApp(phone)}
        />
      )}
      {sharing.copiedText && <StatusLine message={translate('common.sharing.copied')} />}
      {(sharing.hasFailed || whatsApp.hasFailed) && (
        <Notice message={translate('common.sharing.failed')} />
      )}
    </Screen>
  );
}

/**
 * Shows the conversation as a message. It starts in edit mode if a draft exists or the text is
 * empty.
 */
export function MessageView({ conversation }: { conversation: Conversation }): ReactElement {
  const updateConversation = useConversationStore((state) => state.updateConversation);
  const { closeScreen } = useRouteActions();
  const text = getMessageText(conversation);
  const form = useTextForm({
    draft: MESSAGE_DRAFT,
    draftId: conversation.id,
    initialValue: text,
    maxLength: MESSAGE_MAX_LENGTH,
    keepsLines: true,
    crisisPolicy: 'save',
    isPrefilled: true,
    async onSubmit(message) {
      await updateConversation(conversation.id, { message });
      setIsEditing(false);
    },
  });
  const [isEditing, setIsEditing] = useState(form.isChanged);

  function cancelEditing(): void {
    form.discardDraft();
    if (text) setIsEditing(false);
    else closeScreen();
  }

  if (text && !isEditing) {
    return (
      <MessagePreview text={text} phone={conversation.phone} onEdit={() => setIsEditing(true)} />
    );
  }
  return (
    <Screen>
      <DraftNotice draft={form} />
      <TextField {...form.field} label={translate('conversations.message.field')} />
      <FormFeedback form={form} />
      <ButtonRow>
        <Button variant="plain" label={translate('common.cancel')} onPress={cancelEditing} />
        <Button label={translate('common.save')} onPress={form.submitForm} />
      </ButtonRow>
    </Screen>
  );
}
