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
import type { SavedPhrase } from '../../schemas/savedPhrase';

export function PhraseEditorScreen({
  route,
}: StaticScreenProps<{ phraseId: string }>): ReactElement {
  return (
    <PhraseGate
      phraseId={route.params.phraseId}
      renderPhrase={(phrase) => <PhraseForm phrase={phrase} />}
    />
  );
}

function PhraseForm({ phrase }: { phrase: SavedPhrase }): ReactElement {
  const { closeScreen } = useRouteActions();
  const rewrite = usePhraseStore((state) => state.rewritePhrase);
  const originalText = getPhraseContent(phrase).originalWords?.parts.join(' ');
  const form = useTextForm({
    draft: PHRASE_DRAFT,
    draftId: phrase.id,
    initialValue: phrase.customText ?? originalText,
    maxLength: PHRASE_TEXT_MAX_LENGTH,
    crisisPolicy: 'save',
    async onSubmit(text) {
      await rewrite(phrase, text === originalText ? null : text);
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
        multiline
        label={translate('phrases.editor.field')}
        hint={translate('phrases.editor.hint')}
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
