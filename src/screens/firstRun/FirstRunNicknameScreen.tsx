import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NICKNAME_MAX_LENGTH } from '../../../contract/limits';
import { FirstRunStep } from '../../components/firstRun/FirstRunStep';
import { Button } from '../../components/ui/Button';
import { TextField } from '../../components/ui/TextField';
import { useDraft } from '../../hooks/useDraft';
import { useTextForm } from '../../hooks/useTextForm';
import { translate } from '../../i18n/translate';

export function FirstRunNicknameScreen(): ReactElement {
  const navigation = useNavigation();
  const acceptedNickname = useDraft('firstRun.acceptedNickname', '');
  const form = useTextForm({
    draftKey: 'firstRun.nickname',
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
    </FirstRunStep>
  );
}
