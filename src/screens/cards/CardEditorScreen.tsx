import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DraftNotice } from '../../components/forms/DraftNotice';
import { FormFeedback } from '../../components/forms/FormFeedback';
import { Screen } from '../../components/layout/Screen';
import { RemoveControl } from '../../components/storage/RemoveControl';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { TextField } from '../../components/ui/TextField';
import { CARD_TEXT_MAX_LENGTH } from '../../constants/limits';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useServices } from '../../hooks/useServices';
import { useCommunicationCardStore } from '../../hooks/useStores';
import { defineTextDraft, useTextForm } from '../../hooks/useTextForm';
import { translate } from '../../i18n/translate';
import type { CommunicationCard } from '../../schemas/communicationCard';

const CARD_DRAFT = defineTextDraft();

type CardEditorParams = {
  /** Without it, the screen adds a card. */
  card?: CommunicationCard;
};

export function CardEditorScreen({ route }: StaticScreenProps<CardEditorParams>): ReactElement {
  const { card } = route.params;
  const navigation = useNavigation();
  const { closeScreen } = useRouteActions();
  const { accessibility } = useServices();
  const { saveCard, removeCard } = useCommunicationCardStore((state) => state);
  const form = useTextForm({
    draft: CARD_DRAFT,
    draftId: card?.id,
    initialValue: card?.text,
    maxLength: CARD_TEXT_MAX_LENGTH,
    keepsLines: true,
    crisisPolicy: 'save',
    async onSubmit(text, recordId) {
      await saveCard(text, card?.id ?? recordId);
      if (navigation.isFocused()) accessibility.announceMessage(translate('cards.editor.saved'));
      closeScreen();
    },
  });

  return (
    <Screen>
      <AppText variant="caption" color="textMuted">
        {translate('cards.editor.hint')}
      </AppText>
      <DraftNotice draft={form} />
      <TextField {...form.field} label={translate('cards.editor.label')} />
      <FormFeedback form={form} />
      <Button label={translate('common.save')} onPress={form.submitForm} />
      {card && (
        <RemoveControl
          label={translate('cards.editor.remove')}
          question={translate('cards.editor.removeQuestion')}
          confirmLabel={translate('cards.editor.removeConfirm')}
          failureMessage={translate('cards.editor.removeFailed')}
          onRemove={() => removeCard(card).then(form.discardDraft).then(closeScreen)}
        />
      )}
    </Screen>
  );
}
