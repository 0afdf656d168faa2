import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NICKNAME_MAX_LENGTH } from '../../../contract/limits';
import { FirstRunStep } from '../../components/firstRun/FirstRunStep';
import { FormFeedback } from '../../components/forms/FormFeedback';
import { Button } from '../../components/ui/Button';
import { TextField } from '../../components/ui/TextField';
import { defineDraft, useDraft } from '../../hooks/useDraft';
import { defineTextDraft, useTextForm } from '../../hooks/useTextForm';
import { translate } from '../../i18n/translate';

const NICKNAME_DRAFT = defineTextDraft();
const ACCEPTED_NICKNAME_DRAFT = defineDraft<string>();

export function FirstRunNicknameScreen(): ReactElement {
  const navigation = useNavigation();
  const acceptedNickname = useDraft(ACCEPTED_NICKNAME_DRAFT, '');
  const form = useTextForm({
    draft: NICKNAME_DRAFT,
    initialValue: acceptedNickname.value,
    maxLength: NICKNAME_MAX_LENGTH,
    isOptional: true,
    async onSubmit(nickname) {
      acceptedNickname.setValue(nickname);
      navigation.navigate('FirstRunSpecies', { nickname });
    },
  });

  return (
    <FirstRunStep
      step={2}
      title={translate('firstRun.nickname.title')}
      body={translate('firstRun.nickname.body')}
      footer={<Button label={translate('common.continue')} onPress={form.submitForm} />}
    >
      <TextField
        {...form.field}
        label={translate('firstRun.nickname.label')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormFeedback form={form} />
    </FirstRunStep>
  );
}
