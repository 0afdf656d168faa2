import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { TextForm } from '../../hooks/useTextForm';
import { translate } from '../../i18n/translate';
import { DraftNotice } from '../forms/DraftNotice';
import { FormFeedback } from '../forms/FormFeedback';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface SingleFieldFormProps {
  form: TextForm;
  label: string;
  body: string;
  picture: ReactNode;
}

/** The content of a screen that edits one name. */
export function SingleFieldForm({
  form,
  label,
  body,
  picture,
}: SingleFieldFormProps): ReactElement {
  return (
    <Screen footer={<Button label={translate('common.save')} onPress={form.submitForm} />}>
      <View className="items-center py-2">{picture}</View>
      <AppText color="textMuted">{body}</AppText>
      <DraftNotice draft={form} />
      <TextField {...form.field} label={label} autoCapitalize="words" autoCorrect={false} />
      <FormFeedback form={form} />
    </Screen>
  );
}
