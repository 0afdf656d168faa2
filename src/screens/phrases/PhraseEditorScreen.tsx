import type { StaticScreenProps } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { DraftNotice } from '../../components/forms/DraftNotice';
import { FormFeedback } from '../../components/forms/FormFeedback';
import { Screen } from '../../components/layout/Screen';
import { PHRASE_DRAFT } from '../../components/phrases/phraseDraft';
import { PhraseGate } from '../../components/phrases/PhraseGate';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { TextField } from '../../components/ui/TextField';
import { TextLink } from '../../components/ui/TextLink';
import { PHRASE_TEXT_MAX_LENGTH } from '../../constants/limits';
import { useRouteActions } from '../../hooks/useRouteActions';
import { usePhraseStore } from '../../hooks/useStores';
import { useTextForm } from '../../hooks/useTextForm';
import { translate } from '../../i18n/translate';
import { getPhraseContent } from '../../content/phraseContent';
import { isSavedPhrase, type Phrase } from '../../schemas/ownPhrase';

/** Without `phraseId`, it writes a new phrase of the user's own. */
export function PhraseEditorScreen({
  route: {
    params: { phraseId },
  },
}: StaticScreenProps<{ phraseId?: string }>): ReactElement {
  if (phraseId === undefined) return <PhraseForm />;
  return (
    <PhraseGate phraseId={phraseId} renderPhrase={(phrase) => <PhraseForm phrase={phrase} />} />
  );
}

function PhraseForm({ phrase }: { phrase?: Phrase }): ReactElement {
  const { closeScreen } = useRouteActions();
  const { rewritePhrase, saveOwnPhrase } = usePhraseStore((state) => state);
  const savedPhrase = phrase && isSavedPhrase(phrase) ? phrase : undefined;
  const originalText = phrase && getPhraseContent(phrase).originalWords?.parts.join(' ');
  const form = useTextForm({
    draft: PHRASE_DRAFT,
    draftId: phrase?.id,
    initialValue: phrase?.customText ?? originalText,
    maxLength: PHRASE_TEXT_MAX_LENGTH,
    keepsLines: true,
    crisisPolicy: 'save',
    async onSubmit(text, recordId) {
      if (savedPhrase) await rewritePhrase(savedPhrase, text === originalText ? null : text);
      else await saveOwnPhrase(text, phrase?.id ?? recordId);
      closeScreen();
    },
  });

  function cancelEditing(): void {
    form.discardDraft();
    closeScreen();
  }

  return (
    <Screen
      footer={
        <ButtonRow>
          <Button variant="secondary" label={translate('common.cancel')} onPress={cancelEditing} />
          <Button label={translate('common.save')} onPress={form.submitForm} />
        </ButtonRow>
      }
    >
      <DraftNotice draft={form} />
      <TextField
        {...form.field}
        label={translate('phrases.editor.field')}
        hint={translate(savedPhrase ? 'phrases.editor.hint' : 'phrases.own.hint')}
      />
      <FormFeedback form={form} />
      {originalText && form.field.value !== originalText && (
        <TextLink
          icon={Undo2}
          label={translate('phrases.editor.restore')}
          onPress={() => form.field.onChangeText(originalText)}
        />
      )}
    </Screen>
  );
}
